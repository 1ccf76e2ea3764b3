import { streamSSE } from 'hono/streaming';
import type { z } from 'zod';
import { SECOND } from '../../contract/time';
import type { Context } from '../context';
import { asFailure, errorReply } from './errors';
import type { Http } from './request';

// Well within the silence after which the phone gives up.
const HEARTBEAT = 10 * SECOND;

/** Streams `delta` events, then `done` or `error`. The work goes on even if the caller hangs up. */
export function streamReply<Reply extends z.ZodType>(
  ctx: Context,
  http: Http,
  reply: Reply,
  work: (speak: (text: string) => void) => Promise<z.input<Reply>>,
): Response {
  http.header('x-accel-buffering', 'no');
  const response = streamSSE(http, async stream => {
    const send = (event: string, data: unknown): Promise<void> =>
      stream.writeSSE({ event, data: JSON.stringify(data) });
    const heartbeat = setInterval(() => void stream.write(':\n\n'), HEARTBEAT);
    const ending = await work(piece => void send('delta', { text: piece }))
      .then(result => ['done', reply.parse(result)] as const)
      .catch((error: unknown) => ['error', errorReply(asFailure(error, ctx.log))] as const);
    clearInterval(heartbeat);
    await send(ending[0], ending[1]);
  });
  // Hono imposes both. A proxy that asked to close would then reuse a dead connection.
  for (const name of ['connection', 'transfer-encoding']) {
    http.header(name, undefined);
    response.headers.delete(name);
  }
  return response;
}
