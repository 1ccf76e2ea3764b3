import { startJobs } from './jobs';
import { serveMetrics } from './metrics';
import { startServer, type RunningServer, type ServerParts } from './start';

/** Serves and runs the jobs until the process is told to stop. */
export async function serveUntilStopped(parts: ServerParts): Promise<RunningServer> {
  const server = await startServer(parts);
  const { METRICS_PORT } = parts.settings;
  if (METRICS_PORT) await serveMetrics(server.ctx, METRICS_PORT);
  const stopJobs = startJobs(server.ctx);
  const signalled = new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  void signalled.then(async () => {
    await Promise.all([server.stop(), stopJobs()]);
    await parts.database.pool.end();
    process.exit(0);
  });
  return server;
}
