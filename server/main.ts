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
  const { port } = await serveUntilStopped({
    settings,
    log,
    database: await openDatabase(settings.DATABASE_URL, log),
    gateways: realGateways(settings),
    now: () => new Date(),
    createApp,
  });
  log.info({ host: settings.HOST, port }, 'Lonsira is listening');
}

main().catch(exitWithCause);
