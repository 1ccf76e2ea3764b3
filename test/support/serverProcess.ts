import { fork } from 'node:child_process';
import { once } from 'node:events';
import { Client } from './client';

/** A real server in a process of its own, on a database and a folder of files that others share. */
export async function startServerProcess({ database, filesDirectory }, settings = {}) {
  const child = fork(new URL('serverProcessMain.ts', import.meta.url), {
    execArgv: ['--import', 'tsx'],
    env: {
      TSX_TSCONFIG_PATH: 'server/tsconfig.json',
      DATABASE_URL: database.url,
      FILES_DIRECTORY: filesDirectory,
      PORT: '0',
      LOG_LEVEL: 'error',
      ...settings,
    },
  });
  const ended = once(child, 'exit');
  const [{ port }] = await Promise.race([
    once(child, 'message'),
    ended.then(([status]) => Promise.reject(new Error(`The server ended with status ${status}`))),
  ]);
  const url = `http://127.0.0.1:${port}`;
  return {
    url,
    port,
    pid: child.pid,
    anyone: new Client(url),
    /** `SIGKILL` is a crash, and `SIGTERM` an orderly stop. */
    async stop(signal = 'SIGKILL') {
      child.kill(signal);
      await ended;
    },
  };
}
