import { afterEach, expect, test } from 'vitest';
import { HeadlessPhone } from '../support/headlessPhone';
import { serverForFile } from '../support/serverForFile';
import { TestSocket } from '../support/socket';
import { phoneInGroup } from '../support/socketPhone';
import { bodiesIn, fillThread, numbered, threadsOf } from '../support/socketThreads';

const server = serverForFile();
afterEach(HeadlessPhone.closeAll);
afterEach(TestSocket.closeAll);

test('An acknowledgement is lost and 60 messages arrive in the gap: each shows once, in order', async () => {
  const { id, issa, phone, chat, socket, issasLine, shown, state } = await phoneInGroup(server);
  // The phone still sends, but hears nothing more.
  socket.io.engine.off('data');
  await chat.send(id, 'Bonjour', 1);
  await expect.poll(() => issasLine.bodies).toEqual(['Bonjour']);
  phone.network.goDown();
  await expect.poll(() => state().outgoing).toMatchObject([{ failure: 'offline' }]);
  for (const body of numbered(60)) await issasLine.send(id, body);

  phone.goOnline();
  phone.app.wake();
  await expect.poll(() => state().outgoing).toEqual([]);
  await expect.poll(shown).toEqual(['Bonjour', ...numbered(60)]);
  expect(await bodiesIn(issa, id, '?after=0')).toEqual(shown());
});

test('A late acknowledgement of an old message leaves no hole in what is shown', async () => {
  const { id, awa, issa, chat, shown } = await phoneInGroup(server);
  await (await TestSocket.open(awa)).send(id, 'Hier', 'old');
  await expect.poll(shown).toEqual(['Hier']);
  await fillThread(server, id, issa, 40);
  await chat.conversations.reload(id);
  await chat.deliver({ threadId: id, id: 'old', body: 'Hier' });
  expect(shown()).toEqual(numbered(40).slice(10));
  await chat.conversations.loadOlder(id);
  expect(shown()).toEqual(['Hier', ...numbered(40)]);
});

test('Unsent messages survive a restart, and go in the order written', async () => {
  const { id, issa, phone, chat } = await phoneInGroup(server);
  phone.network.goDown();
  for (const [time, body] of numbered(5).entries()) await chat.send(id, body, time);
  phone.kill();
  phone.network.comeBack();
  await phone.launch();
  await expect.poll(() => bodiesIn(issa, id)).toEqual(numbered(5));
});

test('A gap of several pages is filled once, however many messages reveal it', async () => {
  const { id, issa, phone, chat, issasLine, shown } = await phoneInGroup(server);
  await fillThread(server, id, issa, 250);
  phone.network.requests.length = 0;
  let release;
  const held = new Promise(resolve => (release = resolve));
  phone.network.fault = () => held;
  for (const body of numbered(10)) await issasLine.send(id, body);
  await expect.poll(shown).toHaveLength(10);
  release();
  // This takes its turn after every fetch that is waiting.
  await chat.conversations.loadOlder(id);
  expect(shown()).toEqual([...numbered(250), ...numbered(10)]);
  expect(phone.requestsTo('/messages')).toHaveLength(2);
});

test('A catch-up that fails while the socket stays up is tried again', async () => {
  const { id, issa, phone, chat, shown } = await phoneInGroup(server);
  await fillThread(server, id, issa, 2);
  phone.network.fault = line => line.includes('/messages') && 'drop';
  await chat.conversations.catchUp(id);
  phone.network.comeBack();
  await expect.poll(shown).toEqual(numbered(2));
});

test('What was reported elsewhere during a drop goes, and older pages stay', async () => {
  const { id, awa, issa, phone, chat, shown } = await phoneInGroup(server);
  await fillThread(server, id, issa, 70);
  await chat.conversations.reload(id);
  await Promise.all([chat.conversations.loadOlder(id), chat.conversations.loadOlder(id)]);
  expect(shown()).toEqual(numbered(70).slice(10));

  phone.network.goDown();
  const { messages } = chat.conversations.state.getState()[id];
  const tablet = await TestSocket.open(awa);
  for (const message of [messages[0], messages.at(-1)]) await tablet.report(message);
  phone.goOnline();
  await expect.poll(shown).toEqual(numbered(70).slice(11, -1));
});

test('What is read while the socket is down counts as read once it is back', async () => {
  const { id, awa, phone, chat, issasLine, state } = await phoneInGroup(server);
  await issasLine.send(id, 'Salut');
  await expect.poll(() => state().unread).toBe(1);
  phone.network.goDown();
  chat.markRead(id, 1);
  phone.goOnline();
  await expect.poll(() => state().unread).toBe(0);
  expect(await threadsOf(awa)).toMatchObject([{ unread: 0 }, { unread: 0 }]);
});

test('Leaving a group on another phone clears its messages, its badge and what was unsent', async () => {
  const { id, awa, chat, issasLine, shown, state } = await phoneInGroup(server);
  await issasLine.send(id, 'Salut');
  await expect.poll(shown).toEqual(['Salut']);
  await awa.call(`DELETE /groups/${id}/members/${awa.id}`);
  await chat.send(id, 'Trop tard', 1);
  await expect.poll(shown).toBeUndefined();
  await expect.poll(state).toEqual({ unread: 0, outgoing: [] });
});
