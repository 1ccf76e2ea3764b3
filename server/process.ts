import { SECOND } from '../contract/time';
import { startJobs } from './jobs';
import { serveMetrics } from './metrics';
import { startServer, type RunningServer, type ServerParts } from './start';

// Time for a busy proxy to use each of its open connections once more, and be told to close it.
const LINGER_MS = 3 * SECOND;

/** Serves and runs the jobs until the process is told to stop. */
export async function serveUntilStopped(parts: ServerParts): Promise<RunningServer> {
  const server = await startServer(parts);
  const { METRICS_PORT } = parts.settings;
  if (METRICS_PORT) await serveMetrics(server.ctx, METRICS_PORT);
  const stopJobs = startJobs(server.ctx);
  const signalled = new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  void signalled.then(async signal => {
    await Promise.all([server.stop(signal === 'SIGTERM' ? LINGER_MS : undefined), stopJobs()]);
    await parts.database.pool.end();
    process.exit(0);
  });
  return server;
}
