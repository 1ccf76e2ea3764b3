import { afterEach, expect, test } from 'vitest';
import { HOUR } from '../../contract/time';
import { postAsUser } from '../../server/chat/messages';
import { inTransaction } from '../../server/context';
import { serverForFile } from '../support/serverForFile';
import { TestSocket } from '../support/socket';
import {
  bodiesIn,
  fillThread,
  lockWaits,
  newGroup,
  numbered,
  supportThread,
  threadsOf,
} from '../support/socketThreads';

const server = serverForFile();
afterEach(TestSocket.closeAll);

test('Every user has one support thread, however many ask for it at once', async () => {
  const awa = await server.signUp();
  const ids = await Promise.all(numbered(5).map(() => supportThread(awa)));
  expect(new Set(ids).size).toBe(1);
  expect(await threadsOf(awa)).toMatchObject([{ unread: 0, lastMessage: null }]);
});

test('Messages sent together are numbered without a gap, and each is heard once', async () => {
  const { id, people } = await newGroup(server, 'Awa', 'Issa', 'Fanta');
  const lines = await Promise.all(people.map(person => TestSocket.open(person)));
  const sent = await Promise.all(
    numbered(30).map((body, index) => lines[index % 3].send(id, body)),
  );
  const inOrder = sent.map(({ message }) => message).sort((a, b) => a.seq - b.seq);
  expect(inOrder.map(({ seq }) => `n° ${seq}`)).toEqual(numbered(30));
  expect(await bodiesIn(people[0], id)).toEqual(inOrder.map(({ body }) => body));
  for (const line of lines)
    await expect.poll(() => line.bodies.sort()).toEqual(numbered(30).sort());
});

test('A message sent again is stored once, and its id serves no other text or sender', async () => {
  const { id, people } = await newGroup(server, 'Awa', 'Issa');
  const [awa, issa] = await Promise.all(people.map(person => TestSocket.open(person)));
  const [first, again] = await Promise.all([
    awa.send(id, 'Salut', 'a'),
    awa.send(id, 'Salut', 'a'),
  ]);
  expect(again).toEqual(first);
  expect((await awa.send(id, 'Autre chose', 'a')).code).toBe('request_id_taken');
  expect((await issa.send(id, 'Salut', 'a')).code).toBe('request_id_taken');
  expect(await bodiesIn(people[1], id)).toEqual(['Salut']);
  await expect.poll(() => issa.bodies).toEqual(['Salut']);
});

test('A later message cannot commit before an earlier one, so catching up skips neither', async () => {
  const {
    id,
    people: [awa, issa],
  } = await newGroup(server, 'Awa', 'Issa');
  const line = await TestSocket.open(issa);
  let later;
  await inTransaction(server.ctx, async tx => {
    await postAsUser(tx, awa.user, { threadId: id, id: 'slow', body: 'Premier' });
    later = line.send(id, 'Second');
    await expect.poll(() => lockWaits(server)).toBe(1);
    expect(await bodiesIn(issa, id, '?after=0')).toEqual([]);
    expect(line.bodies).toEqual([]);
  });
  await later;
  expect(await bodiesIn(issa, id, '?after=0')).toEqual(['Premier', 'Second']);
});

test('History pages backwards and catching up pages forwards, with nothing left out', async () => {
  const {
    id,
    people: [awa],
  } = await newGroup(server, 'Awa');
  await fillThread(server, id, awa, 201);
  const all = numbered(201);
  const cursorOf = async query =>
    (await awa.call(`GET /threads/${id}/messages${query}`)).nextCursor;
  expect(await bodiesIn(awa, id)).toEqual(all.slice(-30));
  expect(await bodiesIn(awa, id, `?cursor=${await cursorOf('')}`)).toEqual(all.slice(-60, -30));
  expect(await bodiesIn(awa, id, '?after=0')).toEqual(all.slice(0, 200));
  expect(await bodiesIn(awa, id, `?after=${await cursorOf('?after=0')}`)).toEqual(['n° 201']);
  expect(await cursorOf('?after=1')).toBeUndefined();
});

test('Unread counts leave out one’s own messages, and reading goes neither back nor ahead', async () => {
  const { id, people } = await newGroup(server, 'Awa', 'Issa');
  const [awa, issa] = await Promise.all(people.map(person => TestSocket.open(person)));
  const listed = async person => (await threadsOf(person)).find(thread => thread.id === id);
  for (const body of numbered(3)) await issa.send(id, body);
  expect(await listed(people[0])).toMatchObject({ unread: 3, lastMessage: { body: 'n° 3' } });
  expect((await listed(people[1])).unread).toBe(0);

  for (const seq of [2, 1]) await awa.emit('thread:read', { threadId: id, seq });
  expect(awa.unread).toBe(1);
  await awa.emit('thread:read', { threadId: id, seq: 1000 });
  await issa.send(id, 'Encore');
  expect((await listed(people[0])).unread).toBe(1);
});

test('An open socket outlives its token, but an expired, false or missing one opens none', async () => {
  const awa = await server.signUp();
  const [threadId, line] = await Promise.all([supportThread(awa), TestSocket.open(awa)]);
  server.skip(2 * HOUR);
  expect((await line.send(threadId, 'Toujours là')).message.seq).toBe(1);
  for (const accessToken of [awa.accessToken, awa.refreshToken, 'abc', { a: 1 }, undefined])
    await expect(TestSocket.open({ accessToken }, server.url)).rejects.toThrow('unauthorized');
});
