import fc from 'fast-check';
import { afterEach, expect, test } from 'vitest';
import { MINUTE } from '../../contract/time';
import { serverForFile } from '../support/serverForFile';
import { TestSocket } from '../support/socket';
import { bodiesIn, numbered, supportThread } from '../support/socketThreads';

const server = serverForFile();
afterEach(TestSocket.closeAll);

async function inSupport() {
  const user = await server.signUp();
  return { user, threadId: await supportThread(user), line: await TestSocket.open(user) };
}

test.each([
  ['nothing', '', 'text_empty'],
  ['blanks', ' \n\t\u00a0', 'text_empty'],
  ['4,001 characters', 'é'.repeat(4001), 'text_too_long'],
  ['a NUL', 'a\0b', 'invalid_request'],
  ['half an emoji', 'a\ud83d', 'invalid_request'],
  ['a number', 12, 'invalid_request'],
])('A message of %s is refused, and the next one goes', async (_, body, code) => {
  const { user, threadId, line } = await inSupport();
  expect((await line.send(threadId, body)).code).toBe(code);
  await line.send(threadId, ' <b>Salut</b>\n**ça va** 😀 ');
  expect(await bodiesIn(user, threadId)).toEqual(['<b>Salut</b>\n**ça va** 😀']);
});

test('Malformed payloads get an error, or nothing if they ask for no answer', async () => {
  const { threadId, line } = await inSupport();
  const payloads = [
    [],
    [Buffer.from('abc')],
    [{ threadId }],
    ...fc.sample(fc.array(fc.jsonValue(), { maxLength: 2 }), 20),
  ];
  for (const event of ['message:send', 'message:report', 'thread:read']) {
    for (const payload of payloads) {
      line.socket.emit(event, ...payload);
      expect((await line.emit(event, ...payload)).code).toBe('invalid_request');
    }
  }
  line.socket.emit('error', 'unknown events are ignored');
  expect((await line.send(threadId, 'Bonjour')).message.seq).toBe(1);
});

test('Sixty messages go in a minute, and the next one waits for the minute after', async () => {
  const { threadId, line } = await inSupport();
  const sent = [];
  for (const body of numbered(61)) sent.push((await line.send(threadId, body)).code);
  expect(sent).toEqual([...Array(60).fill(undefined), 'too_many_messages']);
  server.skip(MINUTE);
  expect((await line.send(threadId, 'n° 61')).message.seq).toBe(61);
});

test('A stranger can neither write in a thread, nor read, hear or report it', async () => {
  const [owner, stranger] = [await inSupport(), await inSupport()];
  const { message } = await owner.line.send(owner.threadId, 'Confidentiel');
  expect((await stranger.line.send(owner.threadId, 'Coucou')).code).toBe('not_found');
  expect((await stranger.line.report(message)).code).toBe('not_found');
  expect(await stranger.user.refusal(`GET /threads/${owner.threadId}/messages`)).toBe('not_found');
  await stranger.line.send(stranger.threadId, 'Le mien');
  await expect.poll(() => stranger.line.bodies).toEqual(['Le mien']);
});
