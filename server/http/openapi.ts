import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import type { Route } from '../../contract/api/route';
import { version } from '../../package.json';

const refusal = z.object({ error: z.object({ code: z.string(), message: z.string() }) });

function describe(name: string, route: Route): RouteConfig {
  const [method = '', path = ''] = name.split(' ');
  return {
    method: method.toLowerCase() as RouteConfig['method'],
    path: path.replace(/:(\w+)/g, '{$1}'),
    summary: route.summary,
    security: route.access === 'public' ? [] : [{ bearer: [] }],
    request: {
      params: route.params,
      query: route.query,
      body: route.body && {
        required: true,
        content: { 'application/json': { schema: route.body } },
      },
    },
    responses: {
      200: {
        description: 'Done',
        content: { [route.produces ?? 'application/json']: { schema: route.reply } },
      },
      default: { description: 'Refused', content: { 'application/json': { schema: refusal } } },
    },
  };
}

export function openApiDocument(routes: Record<string, Route>): object {
  return new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'bearer',
      component: { type: 'http', scheme: 'bearer' },
    },
    ...Object.entries(routes).map(([name, route]) => ({
      type: 'route' as const,
      route: describe(name, route),
    })),
  ]).generateDocument({ openapi: '3.1.0', info: { title: 'Lonsira', version } });
}
