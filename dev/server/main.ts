import { createServer } from 'vite';
import { exitWithCause } from '../../server/command';
import { loadContent } from '../../server/content/load';
import { openDatabase } from '../../server/db/connect';
import { realGateways } from '../../server/gateways';
import { directoryStore } from '../../server/gateways/fileStore';
import { createLog } from '../../server/log';
import { serveUntilStopped } from '../../server/process';
import { seedDemo } from './demo';
import { testLogins } from './demo/people';
import { createDevApp } from './devApp';
import { ensureDevDatabase } from './localDatabase';
import { previewConfig } from './preview';
import { devSettings } from './settings';
import { StandIns } from './standIns';

async function main(): Promise<void> {
  const settings = devSettings({ ...process.env, DATABASE_URL: await ensureDevDatabase() });
  const log = createLog(settings.LOG_LEVEL);
  const database = await openDatabase(settings.DATABASE_URL, log);
  console.log('Loading the content…');
  await loadContent(database.db, 'content');

  const now = (): Date => new Date();
  const standIns = new StandIns(({ to, text }) => console.log(`To ${to}: ${text}`));
  const { ctx, port } = await serveUntilStopped({
    settings,
    log,
    database,
    gateways: {
      ...standIns.gateways,
      model: realGateways(settings, now).model ?? standIns.model,
      files: directoryStore('.data/files'),
    },
    now,
    createApp: ctx => createDevApp(ctx, standIns),
  });

  const serverUrl = `http://${settings.HOST.replace('0.0.0.0', '127.0.0.1')}:${port}`;
  await seedDemo(ctx, serverUrl);
  const previewPort = Number(process.env.PREVIEW_PORT ?? 5173);
  await (await createServer(previewConfig(serverUrl, previewPort))).listen();

  console.log(`
Lonsira is running.
  App      http://127.0.0.1:${previewPort}
  API      ${serverUrl}
  Console  ${serverUrl}/console
  Dev      ${serverUrl}/dev

Sign in with any mobile number, or a test login. Codes show here, on /dev and over the app.
${testLogins.map(([who, contact]) => `  ${who.padEnd(8)} ${contact}`).join('\n')}
`);
}

main().catch(exitWithCause);
