import { afterEach, expect, test, vi } from 'vitest';
import { HOUR } from '../../contract/time';
import { suspendUser } from '../../server/accounts/sessions';
import { HeadlessPhone } from '../support/headlessPhone';
import { serverForFile } from '../support/serverForFile';
import { TestSocket } from '../support/socket';
import { phoneInGroup } from '../support/socketPhone';

const server = serverForFile();
afterEach(HeadlessPhone.closeAll);
afterEach(TestSocket.closeAll);

test('A socket that drops after its token has expired comes back with a new one', async () => {
  const { id, phone, issasLine, shown } = await phoneInGroup(server);
  server.skip(2 * HOUR);
  phone.network.cut();
  await issasLine.send(id, 'Tu es là ?');
  await expect.poll(shown).toEqual(['Tu es là ?']);
  expect(phone.requestsTo('/auth/refresh')).toHaveLength(1);
});

test('Reconnecting during a slow renewal of the token signs the socket in once', async () => {
  const { phone, socket } = await phoneInGroup(server);
  let release;
  const slow = new Promise(resolve => (release = resolve));
  phone.network.fault = line => line.includes('/auth/refresh') && slow;
  phone.clockOffset = 2 * HOUR;
  const reopened = () => new Promise(resolve => socket.io.once('open', resolve));
  phone.network.cut();
  await reopened();
  phone.app.wake();
  await reopened();

  const sent = [];
  socket.io.engine.on('packetCreate', ({ data }) => sent.push(data));
  release();
  await expect.poll(() => socket.connected).toBe(true);
  expect(sent.filter(packet => packet?.includes('token'))).toHaveLength(1);
});

test('A line that has gone silent is replaced, and its message goes once', async () => {
  const { id, chat, socket, shown, state } = await phoneInGroup(server);
  socket.io.engine.off('data');
  const timeout = socket.timeout.bind(socket);
  vi.spyOn(socket, 'timeout').mockImplementationOnce(() => timeout(1));
  await chat.send(id, 'Allô ?', 1);
  await expect.poll(() => state().outgoing).toEqual([]);
  await expect.poll(shown).toEqual(['Allô ?']);
});

test('A suspended user’s phone signs out by itself, and stops calling', async () => {
  const { awa, phone, socket } = await phoneInGroup(server);
  await suspendUser(server.ctx, awa.id);
  await expect.poll(() => phone.account?.id).toBeUndefined();
  await expect.poll(() => socket.active).toBe(false);
});
