import { and, gt, ilike } from 'drizzle-orm';
import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { SECOND } from '../contract/time';
import type { Context } from './context';
import { withdrawals } from './db/schema/earnings';
import { counters, jobRuns } from './db/schema/service';
import { isStuck } from './earnings/payouts';
import { asFailure, statusOf } from './http/errors';

export function createLatency(): Histogram<'route' | 'status'> {
  return new Histogram({
    name: 'lonsira_request_seconds',
    help: 'Time until a reply starts',
    labelNames: ['route', 'status'],
    registers: [],
  });
}

/** All but latency are read from the database, so every process reports the same. */
function createRegistry(ctx: Context): Registry {
  const register = new Registry();
  const registers = [register];
  collectDefaultMetrics({ register });
  register.registerMetric(ctx.latency);

  new Gauge({
    name: 'lonsira_job_last_success_timestamp_seconds',
    help: 'When each job last ran without a failure',
    labelNames: ['name'],
    registers,
    async collect() {
      for (const { name, succeededAt } of await ctx.db.select().from(jobRuns))
        this.set({ name }, Number(succeededAt) / SECOND);
    },
  });
  new Gauge({
    name: 'lonsira_stuck_payouts',
    help: 'Payouts on which the operator has given no verdict for a day',
    registers,
    async collect() {
      this.set(await ctx.db.$count(withdrawals, isStuck(ctx)));
    },
  });
  new Gauge({
    name: 'lonsira_sms_sent_today',
    help: 'SMS sent since midnight UTC',
    labelNames: ['country'],
    registers,
    async collect() {
      const budgets = await ctx.db
        .select()
        .from(counters)
        .where(and(ilike(counters.key, 'sms:%'), gt(counters.resetsAt, ctx.now())));
      this.reset();
      for (const { key, uses } of budgets) this.set({ country: key.slice('sms:'.length) }, uses);
    },
  });
  return register;
}

/** On a port of its own, which the public proxy never forwards to. */
export async function serveMetrics(ctx: Context, port: number): Promise<Server> {
  const registry = createRegistry(ctx);
  const server = createServer((_, response) => {
    registry.metrics().then(
      body => response.writeHead(200, { 'content-type': registry.contentType }).end(body),
      (error: unknown) => response.writeHead(statusOf(asFailure(error, ctx.log))).end(),
    );
  });
  await once(server.listen(port, ctx.settings.METRICS_HOST), 'listening');
  return server;
}
