import { randomUUID } from 'node:crypto';
import { afterEach, expect, test } from 'vitest';
import { SECOND } from '../../contract/time';
import { serverForFile } from '../support/serverForFile';
import { TestSocket } from '../support/socket';
import { bodiesIn, supportThread } from '../support/socketThreads';
import { Staff } from '../support/staff';

const server = serverForFile();
afterEach(TestSocket.closeAll);

async function asking(profile, question = 'Bonjour') {
  const user = await server.signUp(profile);
  const [id, line] = [await supportThread(user), await TestSocket.open(user)];
  await line.send(id, question);
  server.skip(SECOND);
  return { user, id, line };
}

const reply = (agent, { id }, body, messageId = randomUUID()) =>
  agent.post(`/inbox/${id}/reply`, { messageId, body });

test('The longest wait comes first, and a closed thread returns when its user writes', async () => {
  const agent = await Staff.enrol(server, 'agent');
  const [first, second] = [await asking(), await asking()];
  const listed = async () =>
    (await agent.get('/inbox')).text.match(new RegExp(`${first.id}|${second.id}`, 'g'));
  await first.line.send(first.id, 'Il y a quelqu’un ?');
  expect(await listed()).toEqual([first.id, second.id]);
  await reply(agent, first, 'Oui');
  expect(await listed()).toEqual([second.id, first.id]);
  await agent.submit(`/inbox/${second.id}/close`);
  expect(await listed()).toEqual([first.id]);
  await second.line.send(second.id, 'Et moi ?');
  expect(await listed()).toEqual([second.id, first.id]);
});

test('A thread shows the user’s role, class and country, and markup as typed', async () => {
  const { id } = await asking({ name: '<u>Awa</u>' }, '<script>alert(1)</script>');
  const { text } = await (await Staff.enrol(server, 'agent')).get(`/inbox/${id}`);
  expect(text).toMatch(/pupil.*3e.*Burkina Faso/is);
  expect(text).toMatch(/&lt;u&gt;Awa.*&lt;script&gt;alert/s);
  expect(text).not.toMatch(/<u>|<script>alert/);
});

test('A reply has 1 to 4,000 characters, and goes once however often it is sent', async () => {
  const [agent, thread] = [await Staff.enrol(server, 'agent'), await asking()];
  expect((await reply(agent, thread, ' ')).text).toBe('Write something first.');
  expect((await reply(agent, thread, 'a'.repeat(4001))).text).toContain('4,000');
  const [body, id] = ['a'.repeat(4000), randomUUID()];
  await Promise.all([reply(agent, thread, body, id), reply(agent, thread, body, id)]);
  expect((await reply(agent, thread, 'Corrigé', id)).status).toBe(409);
  expect(await bodiesIn(thread.user, thread.id)).toEqual(['Bonjour', body]);
  await expect
    .poll(() => thread.line.heard('message:new').at(-1))
    .toMatchObject({ senderId: null, senderName: 'Salif' });
});

test('Agents’ consoles hear of each change without its text, and no other console does', async () => {
  const members = await Promise.all(
    ['agent', 'tutor', 'agent'].map(role => Staff.enrol(server, role)),
  );
  const [agent, tutor, gone] = await Promise.all(
    members.map(member => TestSocket.open(member, server.url)),
  );
  await members[2].submit('/sign-out');
  const { id } = await asking();
  const colleague = await Staff.enrol(server, 'agent', { name: 'Mariam Sanou' });
  await colleague.submit(`/inbox/${id}/assign`);
  expect((await members[0].get('/inbox')).text).toContain('Mariam Sanou');
  await colleague.submit(`/inbox/${id}/close`);
  await expect.poll(() => agent.events).toEqual(Array(3).fill({ name: 'threads:changed' }));
  expect([...tutor.events, ...gone.events]).toEqual([]);
});
