import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';
import { SECOND } from '../../../contract/time';
import { exchange, jsonService } from '../../../server/gateways/http';
import { listen } from '../../support/listen';
import { collectGarbage } from './support';

const shop = jsonService('The shop', z.string());

/** Makes a call, and gives the server's side of it to be answered by hand. */
async function begin(call = url => shop(url, {})) {
  const server = createServer();
  const { url, close } = await listen(server);
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(close);
  onTestFinished(() => vi.useRealTimers());
  const result = call(url);
  const [, response] = await once(server, 'request');
  return { result, response };
}

test('A service that stalls is given up on', async () => {
  const { result, response } = await begin();
  response.write('{');
  await collectGarbage();
  vi.advanceTimersByTime(15 * SECOND);
  await expect(result).rejects.toThrow(/^The shop gave no answer: timed out$/);
});

test('A stream outlives the time limit, as a slow phone needs', async () => {
  const { result, response } = await begin(url =>
    exchange('The shop', new Request(url), async reply => reply.body),
  );
  response.write('first, ');
  const stream = await result;
  vi.advanceTimersByTime(60 * SECOND);
  response.end('last');
  expect(await text(stream)).toBe('first, last');
});

test('A redirect is not followed', async () => {
  const { result, response } = await begin();
  response.writeHead(307, { location: '/elsewhere' }).end();
  expect(await result).toMatchObject({ status: 307, ok: false });
});

test.each([
  [200, '<h1>key abc</h1>', /^The shop sent an unexpected body$/],
  [502, '<h1>key abc</h1>', /^The shop answered 502$/],
  [403, '"key abc is wrong"', /^The shop answered 403$/],
])('A %i reply of %s is not quoted', async (status, body, message) => {
  const { result, response } = await begin();
  response.writeHead(status).end(body);
  await expect(result.then(reply => reply.read(z.object({})))).rejects.toThrow(message);
});
