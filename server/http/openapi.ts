import { z } from 'zod';
import type { Route } from '../../contract/api/route';
import { version } from '../../package.json';

const refusal = z.object({ error: z.object({ code: z.string(), message: z.string() }) });

function jsonSchema(schema: z.ZodType, io: 'input' | 'output'): z.core.JSONSchema.BaseSchema {
  return { ...z.toJSONSchema(schema, { io }), $schema: undefined };
}

function parameters(place: 'path' | 'query', fields?: z.ZodObject): object[] {
  const { properties = {}, required = [] } = fields ? jsonSchema(fields, 'input') : {};
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema,
  }));
}

function operation(route: Route): object {
  const json = 'application/json';
  const sent = route.form ?? route.body;
  return {
    summary: route.summary,
    security: route.access === 'public' ? [] : [{ bearer: [] }],
    parameters: [...parameters('path', route.params), ...parameters('query', route.query)],
    requestBody: sent && {
      required: true,
      content: {
        [route.form ? 'multipart/form-data' : json]: { schema: jsonSchema(sent, 'input') },
      },
    },
    responses: {
      200: {
        description: 'Done',
        content: { [route.produces ?? json]: { schema: jsonSchema(route.reply, 'output') } },
      },
      default: { $ref: '#/components/responses/refusal' },
    },
  };
}

export function openApiDocument(routes: Record<string, Route>): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, route] of Object.entries(routes)) {
    const [method = '', path = ''] = name.replace(/:(\w+)/g, '{$1}').split(' ');
    (paths[path] ??= {})[method.toLowerCase()] = operation(route);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Lonsira', version },
    paths,
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      responses: {
        refusal: {
          description: 'Refused',
          content: { 'application/json': { schema: jsonSchema(refusal, 'input') } },
        },
      },
    },
  };
}
