import { afterEach, beforeEach, expect, test } from 'vitest';
import { HeadlessPhone } from '../support/headlessPhone';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();
const queryKey = ['GET /modules/:id', { params: { id: 'essai' } }];
let awa, phone;

beforeEach(async () => {
  await server.sql(`
    insert into modules (id, version, credit_cost, listing, outline, fingerprint)
    select 'essai', 1, 0, listing, outline, '' from modules where id = 'maths-3e'
    on conflict (id) do update set version = 1`);
  awa = await server.signUp();
  phone = await HeadlessPhone.of(server, awa);
});
afterEach(HeadlessPhone.closeAll);

const shown = () => phone.account.queries.getQueryData(queryKey);

function load({ keep = true } = {}) {
  const { api, queries } = phone.account;
  const queryFn = () => api.revalidate(...queryKey, shown());
  return queries.fetchQuery({ queryKey, queryFn, staleTime: 0, meta: { keep } });
}

test.each(['drop', 'topUpPage'])(
  'A kept reply stands in after a restart when the connection meets the fault %s',
  async fault => {
    const reply = await load();
    phone.network.fault = () => fault;
    await phone.restart();
    await expect(load()).rejects.toThrow('offline');
    expect(shown()).toEqual(reply);
  },
);

test('A refusal removes the kept reply, from the screen and from the phone', async () => {
  await load();
  await server.sql("delete from modules where id = 'essai'");
  await expect(load()).rejects.toThrow('not_found');
  expect(shown()).toBeUndefined();
  await phone.restart();
  expect(shown()).toBeUndefined();
});

test('A reply is not kept unless its query asks', async () => {
  await load({ keep: false });
  await phone.restart();
  expect(shown()).toBeUndefined();
});

test('A reply is downloaded again only once it has changed', async () => {
  const statuses = [];
  phone.app.server.http.interceptors.response.use(reply => {
    if (reply.config.url === '/modules/essai') statuses.push(reply.status);
    return reply;
  });
  expect(await load()).toEqual(await load());
  await server.sql("update modules set version = 2 where id = 'essai'");
  expect((await load()).module.version).toBe(2);
  expect(statuses).toEqual([200, 304, 200]);
});

test('Kept replies leave the phone at sign-out', async () => {
  await load();
  await phone.signOut();
  await phone.signIn(awa);
  expect(shown()).toBeUndefined();
});

test('A reply that arrives after sign-out is given to nobody', async () => {
  phone.app.server.http.interceptors.response.use(async reply => {
    if (reply.config.url === '/me') await phone.signOut();
    return reply;
  });
  await expect(phone.account.api.call('GET /me', {})).rejects.toThrow('session_ended');
});
