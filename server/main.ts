import { createApp } from './app';
import { exitWithCause } from './command';
import { openDatabase } from './db/connect';
import { realGateways } from './gateways';
import { createLog } from './log';
import { serveUntilStopped } from './process';
import { readSettings } from './settings';

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  const log = createLog(settings.LOG_LEVEL);
  const now = (): Date => new Date();
  const { port } = await serveUntilStopped({
    settings,
    log,
    database: await openDatabase(settings.DATABASE_URL, log),
    gateways: realGateways(settings, now),
    now,
    createApp,
  });
  log.info({ host: settings.HOST, port }, 'Lonsira is listening');
}

main().catch(exitWithCause);
