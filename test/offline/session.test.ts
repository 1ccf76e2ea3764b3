import { afterEach, expect, test } from 'vitest';
import { DAY, HOUR } from '../../contract/time';
import { openQuiz } from '../../src/services/learning';
import { HeadlessPhone } from '../support/headlessPhone';
import { serverForFile } from '../support/serverForFile';

const QUIZ = 'maths-3e.racines-carrees.quiz';
const server = serverForFile();
const newPhone = async () => HeadlessPhone.of(server, await server.signUp());
const whoAmI = phone => phone.account.api.call('GET /me', {});
afterEach(HeadlessPhone.closeAll);

test('Five calls that get 401 together cause one refresh and five retries', async () => {
  const phone = await newPhone();
  server.skip(2 * HOUR);
  const users = await Promise.all(Array.from({ length: 5 }, () => whoAmI(phone)));
  expect(users.map(user => user.id)).toEqual(Array(5).fill(phone.account.id));
  expect(phone.requestsTo('POST /auth/refresh')).toHaveLength(1);
  expect(phone.requestsTo('GET /me')).toHaveLength(10);
});

test('A cold start in flight mode with an expired token stays signed in and opens downloads', async () => {
  const phone = await newPhone();
  await phone.account.downloader.download('maths-3e');
  phone.goOffline();
  server.skip(30 * DAY);
  phone.clockOffset = 30 * DAY;
  await phone.restart();

  await expect(phone.sync()).rejects.toThrow('offline');
  expect(phone.account.user().name).toBe('Awa Traoré');
  expect((await openQuiz(phone.account, QUIZ)).quiz.id).toBe(QUIZ);
  phone.goOnline();
  expect((await whoAmI(phone)).name).toBe('Awa Traoré');
});

test.each(['drop', 'loseReply', 'topUpPage'])(
  'A refresh that meets the fault %s signs nobody out',
  async fault => {
    const phone = await newPhone();
    server.skip(2 * HOUR);
    phone.network.fault = line => (line.includes('/auth/refresh') ? fault : undefined);
    await expect(whoAmI(phone)).rejects.toThrow('offline');
    phone.network.comeBack();
    await phone.restart();
    expect((await whoAmI(phone)).name).toBe('Awa Traoré');
  },
);

test('A sign-in that the server has ended leaves the phone, but its unsent work stays', async () => {
  const awa = await server.signUp();
  const phone = await HeadlessPhone.of(server, awa);
  await phone.account.downloader.download('maths-3e');
  await server.sql('delete from sessions where user_id = $1', awa.id);
  const { id } = await phone.takeQuiz(QUIZ);
  await expect.poll(() => [phone.account, phone.device.secrets.size]).toEqual([undefined, 0]);

  await phone.signIn(awa);
  expect(await server.sql('select id from attempts where user_id = $1', awa.id)).toEqual([{ id }]);
});

test('Tokens are in the keychain alone, and private rows are under a format and their user', async () => {
  const { account, device } = await newPhone();
  const [[key, tokens]] = device.secrets;
  const keysHolding = text =>
    [...device.disk.rows].filter(([, row]) => row.includes(text)).map(([name]) => name);
  expect(key).toBe(`v1.tokens.${account.id}`);
  expect(keysHolding(JSON.parse(tokens).refreshToken)).toEqual([]);
  expect(keysHolding('Traoré')).toEqual([expect.stringContaining(`v1/users/${account.id}/`)]);
});

test('Signing out clears tokens and private data, and keeps free downloads', async () => {
  const phone = await newPhone();
  await phone.account.downloader.download('maths-3e');
  const { id } = await phone.takeQuiz(QUIZ);
  await phone.sync();
  const number = phone.account.user().phone;
  await phone.signOut();
  await phone.restart();

  const rows = [...phone.device.disk.rows.values()];
  expect([phone.account, phone.device.secrets.size]).toEqual([undefined, 0]);
  expect(rows.filter(row => row.includes(id) || row.includes(number))).toEqual([]);
  expect(Object.keys(phone.app.library.state.getState())).toEqual(['maths-3e']);
});

test('Signing out holds after a restart, even offline with a full disk', async () => {
  const phone = await newPhone();
  phone.goOffline();
  phone.device.disk.fill();
  await phone.signOut().catch(() => {});
  await phone.restart();
  expect([phone.account?.id, phone.device.secrets.size]).toEqual([undefined, 0]);
});

test('Signing out does not wait for a line that has gone silent', async () => {
  const phone = await newPhone();
  phone.network.fault = () => new Promise(() => {});
  void phone.signOut();
  await expect.poll(() => [phone.account?.id, phone.device.secrets.size]).toEqual([undefined, 0]);
});
