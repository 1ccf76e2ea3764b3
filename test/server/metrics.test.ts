import { expect, onTestFinished, test } from 'vitest';
import { serveMetrics } from '../../server/metrics';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();

test('metrics cover latency, jobs, stuck payouts and SMS, on a loopback port of their own', async () => {
  const awa = await server.signUp({ earnings: 5000 });
  await awa.call('POST /withdrawals', {
    requestId: 'a',
    amount: 1000,
    operator: 'wave',
    msisdn: '70123456',
  });
  await server.sql(
    "update withdrawals set status = 'processing', automatic = true, approved_at = now() - interval '25 hours'",
  );
  await server.sql("insert into job_runs values ('purge', now(), to_timestamp(1800000000))");

  const metrics = await serveMetrics(server.ctx, 0);
  onTestFinished(() => void metrics.close());
  const { address, port } = metrics.address();
  const page = await (await fetch(`http://127.0.0.1:${port}/metrics`)).text();

  expect(address).toBe('127.0.0.1');
  expect(page).toContain('lonsira_request_seconds_count{route="POST /withdrawals",status="200"} 1');
  expect(page).toContain('lonsira_job_last_success_timestamp_seconds{name="purge"} 1800000000');
  expect(page).toContain('lonsira_stuck_payouts 1');
  expect(page).toContain('lonsira_sms_sent_today{country="BF"} 1');
  expect(await server.anyone.refusal('GET /metrics')).toBe('not_found');
});
