import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { Agent, createServer, request as forward } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { Client } from '../support/client';
import { listen } from '../support/listen';
import { serverForFile } from '../support/serverForFile';
import { startServerProcess } from '../support/serverProcess';

const server = serverForFile();

/**
 * Like nginx or Caddy, it keeps connections open and picks the least busy process. It tries another
 * only when it can't connect: a request that was sent is never sent again.
 */
function openBalancer(ports) {
  const agent = new Agent({ keepAlive: true });
  const upstreams = ports.map(port => ({ port, busy: 0 }));

  async function pass({ method, url: path, headers }, body, { port }) {
    const onward = forward({ host: '127.0.0.1', port, method, path, headers, agent });
    const [reply] = await once(onward.end(body), 'response');
    const { connection, 'keep-alive': keepAlive, ...passed } = reply.headers;
    return { status: reply.statusCode, headers: passed, body: await buffer(reply) };
  }

  const balancer = createServer(async (request, response) => {
    const sent = await buffer(request);
    let reply;
    for (const upstream of upstreams.toSorted((a, b) => a.busy - b.busy)) {
      upstream.busy++;
      reply = await pass(request, sent, upstream).catch(({ code }) => ({
        status: 502,
        body: code,
      }));
      upstream.busy--;
      if (reply.body !== 'ECONNREFUSED') break;
    }
    response.writeHead(reply.status, reply.headers).end(reply.body);
  });
  return listen(balancer.on('close', () => agent.destroy()));
}

async function launch(port = 0) {
  const started = await startServerProcess(server, { PORT: String(port) });
  onTestFinished(() => started.stop());
  return started;
}

test(
  'A rolling restart under steady requests fails none, and loses no work',
  { timeout: 180_000 },
  async () => {
    const processes = await Promise.all([launch(), launch()]);
    const balancer = await openBalancer(processes.map(({ port }) => port));
    onTestFinished(balancer.close);
    const failures = [];
    let acknowledged = 0;

    async function sendReview(phone) {
      const work = { kind: 'review', itemId: 'maths-3e.question', right: true };
      const items = [{ id: randomUUID(), at: 0, work }];
      const { status, body, code } = await phone.try('POST /sync', { sentAt: 0, items });
      if (status === 200) acknowledged++;
      // On a fast machine these phones reach their limit, and are rightly told so.
      else if (code !== 'too_many_requests') failures.push(`${status} ${code ?? body}`);
    }

    const pupils = await Promise.all(Array.from({ length: 8 }, () => server.signUp()));
    const phones = pupils.map(({ accessToken }) => new Client(balancer.url, { accessToken }));
    let sending = true;
    const traffic = phones.map(async phone => {
      while (sending) await sendReview(phone);
    });
    try {
      await expect.poll(() => acknowledged).toBeGreaterThan(100);
      for (const { stop, port } of processes) {
        await stop('SIGTERM');
        await launch(port);
      }
    } finally {
      sending = false;
      await Promise.all(traffic);
    }

    expect(failures).toEqual([]);
    expect(await server.sql('select from reviews')).toHaveLength(acknowledged);
  },
);

test('A stopping process answers on a connection that was idle, and asks for it to be closed', async () => {
  const { url, stop } = await launch();
  const agent = new Agent({ keepAlive: true });
  onTestFinished(() => agent.destroy());
  async function check(options) {
    const [reply] = await once(forward(`${url}/health`, options).end(), 'response');
    await buffer(reply);
    return `${reply.statusCode} ${reply.headers.connection}`;
  }

  expect(await check({ agent })).toBe('200 keep-alive');
  const stopped = stop('SIGTERM');
  await expect.poll(() => check({ agent: false }).catch(({ code }) => code)).toBe('ECONNREFUSED');
  expect(await check({ agent })).toBe('200 close');
  await stopped;
});
