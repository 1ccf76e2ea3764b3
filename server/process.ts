import { startJobs } from './jobs';
import { underlyingError } from './log';
import { startServer, type RunningServer, type ServerParts } from './start';

/** Serves and runs the jobs until the process is told to stop. */
export async function serveUntilStopped(parts: ServerParts): Promise<RunningServer> {
  const server = await startServer(parts);
  const stopJobs = startJobs(server.ctx);
  const signalled = new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  void signalled.then(async () => {
    await Promise.all([server.stop(), stopJobs()]);
    await parts.database.pool.end();
    process.exit(0);
  });
  return server;
}

/** Ends a command with the cause of its failure, rather than a stack trace. */
export function exitWithCause(error: Error): never {
  console.error(underlyingError(error).message);
  process.exit(1);
}
