import { createDevApp } from '../../dev/server/devApp';
import { devSettings } from '../../dev/server/settings';
import { StandIns } from '../../dev/server/standIns';
import { openDatabase } from '../../server/db/connect';
import { realGateways } from '../../server/gateways';
import { createLog } from '../../server/log';
import { serveUntilStopped } from '../../server/process';

// It never outlives whoever started it.
process.on('disconnect', () => process.exit(1));

const settings = devSettings(process.env);
const log = createLog(settings.LOG_LEVEL);
const now = () => new Date();
const standIns = new StandIns();
const { files, payouts = standIns.operator, model = standIns.model } = realGateways(settings, now);
const { port } = await serveUntilStopped({
  settings,
  log,
  now,
  database: await openDatabase(settings.DATABASE_URL, log),
  gateways: { ...standIns.gateways, files, payouts, model },
  createApp: ctx => createDevApp(ctx, standIns),
});
process.send({ port });
