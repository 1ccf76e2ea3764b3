import { afterEach, expect, test } from 'vitest';
import { removeMember } from '../../server/chat/groups';
import { inTransaction } from '../../server/context';
import { serverForFile } from '../support/serverForFile';
import { TestSocket } from '../support/socket';
import { lockWaits, newGroup, supportThread } from '../support/socketThreads';

const server = serverForFile();
afterEach(TestSocket.closeAll);

test('A code works however it is typed, and members see first names but no code', async () => {
  const {
    id,
    code,
    people: [awa],
  } = await newGroup(server, 'Awa Traoré');
  const issa = await server.signUp({ name: 'Issa Ouédraogo' });
  for (const typed of [` ${code.toLowerCase()} `, `${code.slice(0, 4)} - ${code.slice(4)}`])
    expect(await issa.call('POST /groups/join', { code: typed })).toEqual({ id });
  expect(await issa.call(`GET /groups/${id}`)).toEqual({
    name: 'Maths 3e',
    code: null,
    creatorId: awa.id,
    members: [
      { id: awa.id, name: 'Awa' },
      { id: issa.id, name: 'Issa' },
    ],
  });
});

test('Only the creator renews the code or removes a member', async () => {
  const {
    id,
    code,
    people: [awa, issa],
  } = await newGroup(server, 'Awa', 'Issa');
  expect(await issa.refusal(`POST /groups/${id}/code`)).toBe('not_found');
  expect(await issa.refusal(`DELETE /groups/${id}/members/${awa.id}`)).toBe('not_found');
  await awa.call(`POST /groups/${id}/code`);
  expect(await (await server.signUp()).refusal('POST /groups/join', { code })).toBe(
    'group_not_found',
  );
});

test('A removed member loses the unread count, and can neither send, hear nor come back', async () => {
  const {
    id,
    code,
    people: [awa, issa],
  } = await newGroup(server, 'Awa', 'Issa');
  const [creator, removed] = [await TestSocket.open(awa), await TestSocket.open(issa)];
  await creator.send(id, 'Avant');
  await removed.emit('thread:read', { threadId: id, seq: 0 });
  expect(removed.unread).toBe(1);
  await awa.call(`DELETE /groups/${id}/members/${issa.id}`);
  await expect.poll(() => removed.unread).toBe(0);

  await creator.send(id, 'Après');
  expect((await removed.send(id, 'Et moi ?')).code).toBe('not_found');
  expect(await issa.refusal(`GET /threads/${id}/messages`)).toBe('not_found');
  expect(await issa.refusal(`GET /groups/${id}`)).toBe('not_found');
  expect(await issa.refusal('POST /groups/join', { code })).toBe('group_not_found');
  await removed.send(await supportThread(issa), 'Aide');
  await expect.poll(() => removed.bodies).toEqual(['Avant', 'Aide']);
});

test('A message that was waiting while its sender was removed is refused', async () => {
  const {
    id,
    people: [awa, issa],
  } = await newGroup(server, 'Awa', 'Issa');
  const line = await TestSocket.open(issa);
  let sending;
  await inTransaction(server.ctx, async tx => {
    await removeMember(tx, awa.id, id, issa.id);
    sending = line.send(id, 'Un dernier mot');
    await expect.poll(() => lockWaits(server)).toBe(1);
  });
  expect((await sending).code).toBe('not_found');
});

test('A group passes to its oldest member, and ends with its last', async () => {
  const {
    id,
    people: [awa, issa, fanta],
  } = await newGroup(server, 'Awa', 'Issa', 'Fanta');
  const leave = person => person.call(`DELETE /groups/${id}/members/${person.id}`);
  await leave(awa);
  expect((await fanta.call(`GET /groups/${id}`)).creatorId).toBe(issa.id);
  await Promise.all([leave(issa), leave(fanta)]);
  expect(await server.sql('select from threads where id = $1', id)).toEqual([]);
});
