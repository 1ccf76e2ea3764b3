import { afterEach, expect, test } from 'vitest';
import { serverForFile } from '../support/serverForFile';
import { TestSocket } from '../support/socket';
import { bodiesIn, newGroup, threadsOf } from '../support/socketThreads';
import { Staff } from '../support/staff';

const server = serverForFile();
afterEach(TestSocket.closeAll);
const INSULT = '<i>Nulle</i>';

async function quarrel() {
  const { id, code, people } = await newGroup(server, 'Awa', 'Issa Kaboré', 'Fanta');
  const [awa, issa, fanta] = people;
  const awasTablet = await server.signIn(awa.user.phone);
  for (const person of [...people, awasTablet]) person.line = await TestSocket.open(person);
  await awa.line.send(id, 'Qui a compris ?');
  const { message } = await issa.line.send(id, INSULT);

  async function report() {
    await awa.line.report(message);
    const [queued] = await server.sql('select id from reports where thread_id = $1', id);
    return { path: `/moderation/${queued.id}`, agent: await Staff.enrol(server, 'agent') };
  }
  return { id, code, awa, issa, fanta, awasTablet, message, report };
}

test('A report hides the message on all the reporter’s devices, and queues it with its context', async () => {
  const { id, awa, fanta, awasTablet, message, report } = await quarrel();
  expect((await awa.line.report(message, 'boring')).code).toBe('invalid_request');
  expect((await awa.line.report({ ...message, id: 'none' })).code).toBe('not_found');
  const { path, agent } = await report();
  await expect.poll(() => awasTablet.line.heard('threads:changed')).toHaveLength(1);
  expect(await bodiesIn(awasTablet, id)).toEqual(['Qui a compris ?']);
  expect(await bodiesIn(awasTablet, id, '?after=1')).toEqual([]);
  expect(JSON.stringify(await threadsOf(awasTablet))).not.toContain(INSULT);
  expect((await agent.get('/moderation')).text).toMatch(/Qui a compris.*&lt;i&gt;Nulle/s);

  await agent.submit(`${path}/dismiss`);
  expect((await agent.get('/moderation')).text).not.toContain(path);
  expect(await bodiesIn(awa, id)).not.toContain(INSULT);
  expect(await bodiesIn(fanta, id)).toContain(INSULT);
});

test('A message that staff remove goes for everyone, with its unread count', async () => {
  const { id, issa, fanta, report } = await quarrel();
  const line = await TestSocket.open(fanta);
  await expect.poll(() => line.unread).toBe(2);
  const { path, agent } = await report();
  await agent.submit(`${path}/remove`);
  await expect.poll(() => line.unread).toBe(1);
  for (const person of [issa, fanta])
    expect(await bodiesIn(person, id)).toEqual(['Qui a compris ?']);
});

test('Suspending the author removes the message and closes their socket', async () => {
  const { id, issa, fanta, report } = await quarrel();
  const { path, agent } = await report();
  await agent.submit(`${path}/suspend`);
  await expect.poll(() => issa.line.socket.connected).toBe(false);
  expect(await issa.refusal('GET /threads')).toBe('unauthorized');
  expect(await bodiesIn(fanta, id)).not.toContain(INSULT);
});

test('A report outlives a group that everyone has left', async () => {
  const { id, code, awa, issa, fanta, report } = await quarrel();
  const { path, agent } = await report();
  for (const person of [awa, fanta, issa])
    await person.call(`DELETE /groups/${id}/members/${person.id}`);
  expect((await agent.get('/moderation')).text).toContain(`${path}/suspend`);
  expect(await fanta.refusal('POST /groups/join', { code })).toBe('group_not_found');
});

test('A block hides past and new messages on every device, until it is lifted', async () => {
  const { id, awa, issa, fanta, awasTablet } = await quarrel();
  await awa.call(`PUT /blocks/${issa.id}`);
  await issa.line.send(id, 'Réponds !');
  await fanta.line.send(id, 'Du calme');
  for (const device of [awa, awasTablet]) {
    await expect.poll(() => device.line.bodies).toContain('Du calme');
    await expect.poll(() => device.line.heard('threads:changed')).toHaveLength(1);
    expect(device.line.bodies).not.toContain('Réponds !');
    expect(await bodiesIn(device, id)).toEqual(['Qui a compris ?', 'Du calme']);
    expect((await device.call('GET /blocks')).items).toEqual([{ id: issa.id, name: 'Issa' }]);
  }
  await awasTablet.call(`DELETE /blocks/${issa.id}`);
  expect(await bodiesIn(awa, id)).toHaveLength(4);
});

test('Nobody can block themselves, or learn a stranger’s name by blocking them', async () => {
  const { awa } = await quarrel();
  expect(await awa.refusal(`PUT /blocks/${awa.id}`)).toBe('not_found');
  expect(await (await server.signUp()).refusal(`PUT /blocks/${awa.id}`)).toBe('not_found');
});
