import { expect, test } from 'vitest';
import { createUser } from '../../server/accounts/users';
import { serverForFile } from '../support/serverForFile';
import { newGroup, numbered, threadsOf } from '../support/socketThreads';

const server = serverForFile();

test('A group’s name has 1 to 80 characters, on one line', async () => {
  const awa = await server.signUp();
  const refusal = name => awa.refusal('POST /groups', { name });
  expect(await refusal('  ')).toBe('name_missing');
  expect(await refusal('a'.repeat(81))).toBe('name_too_long');
  expect(await refusal('a'.repeat(80))).toBeUndefined();
  const { id } = await awa.call('POST /groups', { name: ' Les \n <b>forts</b> ' });
  expect((await awa.call(`GET /groups/${id}`)).name).toBe('Les <b>forts</b>');
});

test('Of three who want the 300th place, one gets it', async () => {
  const { id, code } = await newGroup(server, 'Awa');
  const others = await Promise.all(
    numbered(298).map(name => createUser(server.ctx, { name, language: 'fr' })),
  );
  await server.sql(
    'insert into thread_members (thread_id, user_id) select $1, unnest($2::uuid[])',
    id,
    others.map(user => user.id),
  );
  const late = await Promise.all(numbered(3).map(() => server.signUp()));
  const refusals = await Promise.all(late.map(user => user.refusal('POST /groups/join', { code })));
  expect(refusals.sort()).toEqual(['group_full', 'group_full', undefined]);
});

test('A user has 100 threads at most, even when asking for several at once', async () => {
  const awa = await server.signUp();
  await threadsOf(awa);
  for (const name of numbered(98)) await awa.call('POST /groups', { name });
  const { code } = await newGroup(server, 'Issa');
  const refusals = await Promise.all([
    awa.refusal('POST /groups/join', { code }),
    ...numbered(3).map(name => awa.refusal('POST /groups', { name })),
  ]);
  expect(refusals.filter(Boolean)).toEqual(Array(3).fill('too_many_groups'));
  expect(await threadsOf(awa)).toHaveLength(100);
});

test('After ten wrong codes in an hour, even the right one waits', async () => {
  const { code } = await newGroup(server, 'Awa');
  const issa = await server.signUp();
  const join = typed => issa.refusal('POST /groups/join', { code: typed });
  for (const wrong of numbered(9)) expect(await join(wrong)).toBe('group_not_found');
  expect(await join(code)).toBeUndefined();
  expect(await join('---')).toBe('group_not_found');
  expect(await join(code)).toBe('too_many_guesses');
});
