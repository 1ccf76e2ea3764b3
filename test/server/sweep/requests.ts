import { createApp } from '../../../server/app';
import { formOf } from '../../support/school';
import { apiRequests } from './apiRequests';
import { pageRequests } from './pageRequests';

export const isPage = route => /^\w+ \/(console|delete-account)/.test(route);

/** What the production app answers, leaving out its middleware. */
export function mountedRoutes({ ctx }) {
  const routes = createApp(ctx).routes.map(({ method, path }) => `${method} ${path}`);
  return [...new Set(routes)].filter(route => !/^ALL .*\*$/.test(route));
}

/** A request has its path's parameters, and maybe `query`, `body`, `form` and SQL that is `given`. */
export function validRequests(world, caller, route) {
  return [(isPage(route) ? pageRequests : apiRequests)(world, caller)[route] ?? {}].flat();
}

/** Text that is sent as it stands, where JSON or an address would escape it. */
export const raw = text => `raw:${text}`;

function encode(value = '') {
  const text = String(value);
  return text.startsWith('raw:') ? text.slice(4) : encodeURIComponent(text.toWellFormed());
}

const present = fields => Object.entries(fields).filter(([, value]) => value !== undefined);
const encodeAll = fields =>
  present(fields)
    .map(([name, value]) => `${name}=${encode(value)}`)
    .join('&');

function payloadOf(route, { body, form }) {
  if (isPage(route)) return ['application/x-www-form-urlencoded', form && encodeAll(form)];
  if (form) return [undefined, formOf(Object.fromEntries(present(form)))];
  return ['application/json', JSON.stringify(body)?.replace(/"raw:(.*?)"/, '$1')];
}

/** Puts the world back as it was, and makes it ready for this request. */
export async function prepare({ server, snapshot }, { given }) {
  await snapshot.restore();
  if (given) await server.sql(given);
}

/** Callers show their credential both as the API and as the console would read it. */
export async function send({ server }, caller, route, request) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_, name) => encode(request[name]));
  const credential = caller.accessToken ?? caller.cookie?.split('=')[1];
  const [type, body] = request.payload ?? payloadOf(route, request);
  const reply = await fetch(`${server.url}${path}?${encodeAll(request.query ?? {})}`, {
    method,
    body,
    redirect: 'manual',
    headers: {
      origin: server.url,
      ...(type && { 'content-type': type }),
      ...(credential && {
        authorization: `Bearer ${credential}`,
        cookie: `lonsira_staff=${credential}`,
      }),
      ...request.headers,
    },
  });
  return { status: reply.status, text: `${[...reply.headers].join('\n')}\n${await reply.text()}` };
}
