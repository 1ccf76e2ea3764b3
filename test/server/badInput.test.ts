import { inspect } from 'node:util';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { beforeAll, expect, test, vi } from 'vitest';
import { StandInStore } from '../../dev/server/standIns/store';
import { serverForFile } from '../support/serverForFile';
import { accessTable } from './sweep/accessTable';
import { mutationsOf, unionTags } from './sweep/mutations';
import { isPage, prepare, send, validRequests } from './sweep/requests';
import { worldForFile } from './sweep/world';

const store = new StandInStore();
const server = serverForFile({ gateways: { stores: { google: store, apple: store } } });
const world = worldForFile(server);
let paths;

beforeAll(async () => {
  ({ paths } = await server.anyone.call('GET /openapi.json'));
  // Or the general limit would refuse most of these requests before they were read.
  const pace = vi.spyOn(RateLimiterMemory.prototype, 'consume').mockResolvedValue();
  return () => pace.mockRestore();
});

const brokenPayloads = [
  ['application/json', '{"a":'],
  ['multipart/form-data', 'no boundary'],
  ['multipart/form-data; boundary=x', '--x\r\ncut short'],
  ['application/x-www-form-urlencoded', Buffer.from([0xff, 0, 0x3d, 0x25])],
];
const oddHeaders = Object.fromEntries(
  ['accept-language', 'if-none-match', 'range', 'referer', 'x-forwarded-for'].map(name => [
    name,
    '/console/%ÿ";q=,=-',
  ]),
);

/** The schema of a whole request: from OpenAPI, or for a page from the fields of its valid request. */
function schemaOf(route, request) {
  const [method, path] = route.replace(/:(\w+)/g, '{$1}').split(' ');
  const operation = paths[path]?.[method.toLowerCase()];
  if (!operation) {
    const texts = names => Object.fromEntries(names.map(name => [name, { type: 'string' }]));
    const part = fields => ({ properties: texts(Object.keys(fields ?? {})) });
    const params = texts(route.match(/(?<=:)\w+/g) ?? []);
    return { properties: { ...params, query: part(request.query), form: part(request.form) } };
  }
  const fieldsIn = place =>
    Object.fromEntries(
      operation.parameters
        .filter(field => field.in === place)
        .map(field => [field.name, field.schema]),
    );
  const [sent] = Object.values(operation.requestBody?.content ?? {});
  return {
    properties: {
      ...fieldsIn('path'),
      query: { properties: fieldsIn('query') },
      ...(sent && { [request.form ? 'form' : 'body']: sent.schema }),
    },
  };
}

function* badRequests(route, request, swept) {
  // Ids of the wrong kind of thing, and one of nothing.
  const { account, profile, support, group, photo, contentReport } = world.owned;
  const ids = [account, profile, support, group, photo, contentReport, account.replace(/\w/g, '0')];
  yield* mutationsOf(schemaOf(route, request), { query: {}, ...request }, { ids, swept });
  yield { changed: { ...request, headers: oddHeaders }, path: ['headers'] };
  for (const value of route.startsWith('GET') ? [] : brokenPayloads)
    yield { changed: { ...request, payload: value }, path: ['payload'], value };
}

const isAccepted = outcome => /^(200|303)/.test(outcome);
// A stream has already said 200 when it fails.
const isFailure = ({ status, text }) => status >= 500 || text.includes('event: error');

async function failuresOf(route, caller, request, swept) {
  await prepare(world, request);
  const accepted = await send(world, caller, route, request);
  expect(accepted.status, accepted.text).toSatisfy(isAccepted);
  expect(accepted.text).not.toMatch(/"refusal":"|"rejected":\[{|event: error/);

  const failures = [];
  let reply = accepted;
  for (const { changed, path, value } of badRequests(route, request, swept)) {
    const leftNoTrace =
      route.startsWith('GET') || /"(invalid_request|work_malformed)"|"saved":0/.test(reply.text);
    if (!leftNoTrace) await prepare(world, request);
    reply = await send(world, caller, route, changed);
    // A limit that refused it would have kept it from the handler.
    if (isFailure(reply) || reply.status === 429)
      failures.push(`${reply.status} with ${path.join('.')} = ${inspect(value).slice(0, 60)}`);
  }
  return failures;
}

const openRoutes = Object.keys(accessTable).filter(route =>
  accessTable[route].flatMap(Object.values).some(isAccepted),
);

test.each(openRoutes)('No bad input makes %s fail', { timeout: 180_000 }, async route => {
  const rows = accessTable[route];
  const swept = new Set();
  for (const form of validRequests(world, {}, route).keys()) {
    const row = rows[form] ?? rows[0];
    const caller = world.callers[Object.keys(row).find(name => isAccepted(row[name]))];
    if (!caller) continue;
    const request = validRequests(world, caller, route)[form];
    expect.soft(await failuresOf(route, caller, request, swept)).toEqual([]);
  }
});

test('The valid requests take every documented form, such as each kind of sync work', () => {
  const forms = openRoutes
    .filter(route => !isPage(route))
    .flatMap(route => {
      const requests = validRequests(world, {}, route);
      return unionTags(schemaOf(route, requests[0])).map(tag => ({
        tag,
        sent: JSON.stringify(requests),
      }));
    });
  expect(forms.map(({ tag }) => tag)).toEqual(expect.arrayContaining(['attempt', 'drill']));
  for (const { tag, sent } of forms) expect(sent).toContain(`"${tag}"`);
});
