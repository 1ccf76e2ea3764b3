import { HeadlessPhone } from './headlessPhone';
import { TestSocket } from './socket';
import { newGroup } from './socketThreads';

/** Awa's phone, connected and showing a group in which Issa can write. */
export async function phoneInGroup(server) {
  const {
    id,
    people: [awa, issa],
  } = await newGroup(server, 'Awa', 'Issa');
  const phone = await HeadlessPhone.of(server, awa);
  const { chat } = phone.account;
  const { socket } = chat.line;
  if (!socket.connected) await new Promise(resolve => socket.once('connect', resolve));
  chat.conversations.open(id);
  await chat.conversations.reload(id);
  return {
    id,
    awa,
    issa,
    phone,
    chat,
    socket,
    issasLine: await TestSocket.open(issa),
    shown: () => chat.conversations.state.getState()[id].messages?.map(({ body }) => body),
    state: () => phone.account.chat.state.getState(),
  };
}
