import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { chatCompletions } from '../../../server/gateways/model';
import { listen } from '../../support/listen';
import { collectGarbage } from './support';

const request = { messages: [{ role: 'user', content: 'Salut' }], maxTokens: 50, temperature: 0 };

const event = data => `data: ${JSON.stringify(data)}\n\n`;
const says = content => event({ choices: [{ index: 0, delta: { content }, finish_reason: null }] });
const ends = reason => event({ choices: [{ index: 0, delta: {}, finish_reason: reason }] });
const DONE = 'data: [DONE]\n\n';

async function modelServer(answer) {
  const calls = [];
  const server = await listen(
    createServer(async (call, response) => {
      calls.push({ url: call.url, headers: call.headers, body: await json(call), response });
      answer(response.setHeader('content-type', 'text/event-stream'));
    }),
  );
  onTestFinished(server.close);
  return { ...server, calls };
}

const generate = (url, { signal = new AbortController().signal, format, ...options } = {}) =>
  chatCompletions(url, options).generate({ ...request, format }, signal);

async function piecesFrom(url, options) {
  const pieces = [];
  for await (const piece of generate(url, options)) pieces.push(piece);
  return pieces;
}

test('the text is picked out from among roles, thoughts, keep-alives and usage', async () => {
  const events = [
    event({ choices: [{ delta: { role: 'assistant', content: null } }] }),
    event({ choices: [{ delta: { reasoning_content: 'Voyons.' } }] }),
    ':\n\n',
    says('Bon'),
    says('jour'),
    ends('stop'),
    event({ choices: [], usage: { total_tokens: 9 } }),
    DONE,
  ];
  const { url } = await modelServer(response => response.end(events.join('')));
  expect(await piecesFrom(url)).toEqual(['Bon', 'jour']);
});

test.each(['', '/', '/v1', '/v1/'])(
  'an address ending in “%s” gets the whole request',
  async end => {
    const { url, calls } = await modelServer(response => response.end(ends('stop')));
    const format = { name: 'cards', schema: { type: 'object' } };
    await piecesFrom(url + end, { key: 'secret', name: 'small', format });
    expect(calls).toMatchObject([
      {
        url: '/v1/chat/completions',
        headers: { authorization: 'Bearer secret' },
        body: {
          model: 'small',
          messages: request.messages,
          stream: true,
          max_tokens: 50,
          response_format: { type: 'json_schema', json_schema: format },
        },
      },
    ]);
  },
);

test('text comes as it is written, even when a packet ends inside a letter', async () => {
  const bytes = Buffer.from(says('Un ') + says('élève') + ends('length') + DONE);
  const cut = bytes.indexOf('é') + 1;
  const { url, calls } = await modelServer(response => response.write(bytes.subarray(0, cut)));
  const answer = generate(url);
  expect((await answer.next()).value).toBe('Un ');
  calls[0].response.end(bytes.subarray(cut));
  expect((await answer.next()).value).toBe('élève');
  expect((await answer.next()).done).toBe(true);
});

test('a finished answer ends even if the connection stays open', async () => {
  const { url } = await modelServer(response => response.write(says('Oui') + ends('stop') + DONE));
  expect(await piecesFrom(url)).toEqual(['Oui']);
});

test.each([
  [503, 'unavailable_error'],
  [400, 'exceed_context_size_error'],
  [401, 'authentication_error'],
])('a %i fails without quoting the server’s message', async (code, type) => {
  const body = JSON.stringify({ error: { code, type, message: 'Salut' } });
  const { url } = await modelServer(response => response.writeHead(code).end(body));
  await expect(piecesFrom(url)).rejects.toThrow(new Error(`The model server answered ${code}`));
});

test.each([
  ['an error event', event({ error: { code: 500, type: 'server_error' } }), 'in mid-answer'],
  ['the server giving up', ends('abort') + DONE, 'in mid-answer'],
  ['nothing', '', 'before the end'],
  ['no finish reason', DONE, 'before the end'],
  ['broken JSON', 'data: {"choi\n\n', 'JSON'],
])('text followed by %s is a failure', async (_, ending, reason) => {
  const { url } = await modelServer(response => response.end(says('Bon') + ending));
  await expect(piecesFrom(url)).rejects.toThrow(reason);
});

test('a connection cut in mid-answer is a failure', async () => {
  const { url, cut } = await modelServer(response => response.write(says('Bon')));
  const answer = generate(url);
  await answer.next();
  cut();
  await expect(answer.next()).rejects.toThrow('terminated');
});

test('a redirect is not followed', async () => {
  const other = await modelServer(response => response.end(ends('stop')));
  const { url } = await modelServer(response =>
    response.writeHead(307, { location: other.url }).end(),
  );
  await expect(piecesFrom(url)).rejects.toThrow('307');
  expect(other.calls).toEqual([]);
});

test('giving up on a silent server closes the connection', async () => {
  const { url, calls } = await modelServer(response => response.write(says('Bon')));
  const call = new AbortController();
  const answer = generate(url, { signal: call.signal });
  await answer.next();
  const [next, closed] = [answer.next(), once(calls[0].response, 'close')];
  await collectGarbage();
  call.abort(new Error('Stalled'));
  await expect(next).rejects.toThrow('Stalled');
  await closed;
});
