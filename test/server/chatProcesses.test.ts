import { afterEach, beforeAll, describe, expect, test } from 'vitest';
import { suspendUser } from '../../server/accounts/sessions';
import { serverForFile } from '../support/serverForFile';
import { startServerProcess } from '../support/serverProcess';
import { TestSocket } from '../support/socket';
import { newGroup, numbered } from '../support/socketThreads';

const server = serverForFile();
afterEach(TestSocket.closeAll);

describe('With two server processes', () => {
  let second;
  beforeAll(async () => {
    second = await startServerProcess(server);
    return () => second.stop();
  });

  async function apart() {
    const {
      id,
      people: [awa, issa],
    } = await newGroup(server, 'Awa', 'Issa');
    return {
      id,
      awa,
      issa,
      here: await TestSocket.open(awa),
      there: await TestSocket.open(issa, second.url),
    };
  }

  test('A message of 4,000 characters crosses whole, both ways', async () => {
    const { id, here, there } = await apart();
    const bodies = ['é'.repeat(4000), '€'.repeat(4000)];
    await here.send(id, bodies[0]);
    await there.send(id, bodies[1]);
    for (const line of [here, there]) await expect.poll(() => line.bodies.sort()).toEqual(bodies);
  });

  test('The limit on messages is shared', async () => {
    const { id, awa, here } = await apart();
    for (const body of numbered(59)) await here.send(id, body);
    const elsewhere = await TestSocket.open(awa, second.url);
    expect((await elsewhere.send(id, 'n° 60')).message.seq).toBe(60);
    expect((await elsewhere.send(id, 'n° 61')).code).toBe('too_many_messages');
  });

  test('Signing out closes that phone’s socket on the other process, and no other', async () => {
    const { id, issa, here, there } = await apart();
    const otherPhone = await TestSocket.open(await server.signIn(issa.user.phone), second.url);
    await issa.call('POST /auth/sign-out');
    await here.send(id, 'Tu es là ?');
    await expect.poll(() => there.socket.connected).toBe(false);
    await expect.poll(() => otherPhone.bodies).toEqual(['Tu es là ?']);
    expect(there.bodies).toEqual([]);
  });

  test('Suspension closes a user’s sockets everywhere, for good', async () => {
    const { issa, there } = await apart();
    const lines = [there, await TestSocket.open(await server.signIn(issa.user.phone))];
    await suspendUser(server.ctx, issa.id);
    await expect.poll(() => lines.map(line => line.socket.connected)).toEqual([false, false]);
    await expect(TestSocket.open(issa, second.url)).rejects.toThrow('unauthorized');
  });

  test('After each cut of the fan-out’s connection, phones are told to catch up', async () => {
    const { id, here, there } = await apart();
    const listeners = `from pg_stat_activity where datname = current_database() and query like 'LISTEN%'`;
    // As many cuts as the fan-out has connections, since each could leak one.
    for (const [index, body] of numbered(4).entries()) {
      there.events.length = 0;
      await server.sql(`select pg_terminate_backend(pid, 5000) ${listeners}`);
      await here.send(id, body);
      await expect.poll(() => there.heard('threads:changed')).not.toEqual([]);
      await expect.poll(() => there.unread).toBe(index + 1);
      await expect.poll(() => server.sql(`select ${listeners} and state = 'idle'`)).toHaveLength(2);
    }
    await here.send(id, 'En direct');
    await expect.poll(() => there.bodies).toContain('En direct');
  });
});
