import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDevApp } from '../../dev/server/devApp';
import { devSettings } from '../../dev/server/settings';
import { StandIns } from '../../dev/server/standIns';
import { directoryStore } from '../../server/gateways/fileStore';
import { jobs } from '../../server/jobs';
import { createLog } from '../../server/log';
import { startServer } from '../../server/start';
import { Client } from './client';
import { scratchDatabase } from './database';

let numbersUsed = 0;
export const newNumber = () => `+22676${String(++numbersUsed).padStart(6, '0')}`;

const pupil = { role: 'pupil', name: 'Awa Traoré', country: 'BF', grade: 9, targetExam: 'BEPC' };

/** The real server on a database of its own, with stand-in gateways and a clock that can jump. */
export class TestServer {
  standIns = new StandIns();
  logs = [];
  clockOffset = 0;

  async start({ template, settings, gateways } = {}) {
    this.database = await scratchDatabase(template);
    this.filesDirectory = await mkdtemp(join(tmpdir(), 'lonsira-files-'));
    this.parts = {
      database: this.database,
      settings: devSettings({ DATABASE_URL: this.database.url, PORT: '0', ...settings }),
      gateways: {
        ...this.standIns.gateways,
        files: directoryStore(this.filesDirectory),
        ...gateways,
      },
      now: () => new Date(Date.now() + this.clockOffset),
      log: createLog('info', { write: line => this.record(line) }),
      createApp: ctx => createDevApp(ctx, this.standIns),
    };
    this.running = await startServer(this.parts);
    this.ctx = this.running.ctx;
    this.url = `http://127.0.0.1:${this.running.port}`;
    this.anyone = new Client(this.url);
    return this;
  }

  async stop() {
    await this.running.stop();
    await this.database.drop();
    await rm(this.filesDirectory, { recursive: true });
  }

  record(line) {
    this.logs.push(line);
    if (line.includes('Unexpected failure')) console.error(JSON.parse(line).err.stack);
  }

  skip(milliseconds) {
    this.clockOffset += milliseconds;
  }

  runJob(name) {
    return jobs[name].run(this.ctx);
  }

  async sql(text, ...values) {
    return (await this.database.pool.query(text, values)).rows;
  }

  lastCode(to) {
    return this.standIns.outbox.items.find(item => item.to === to)?.text.match(/\d{6}/)[0];
  }

  async requestCode(identifier) {
    const { sentTo } = await this.anyone.call('POST /auth/request-code', { identifier });
    return this.lastCode(sentTo);
  }

  async signIn(identifier, extra = {}) {
    const code = await this.requestCode(identifier);
    return new Client(
      this.url,
      await this.anyone.call('POST /auth/verify', { identifier, code, ...extra }),
    );
  }

  /** A new user with a finished profile. */
  async signUp({ identifier = newNumber(), referralCode, credits, earnings, ...profile } = {}) {
    const client = await this.signIn(identifier, { referralCode });
    client.user = await client.call('PATCH /me', { ...pupil, ...profile });
    if (credits || earnings)
      await this.anyone.call('POST /dev/grant', { userId: client.id, credits, earnings });
    return client;
  }

  /** Gives a client new tokens, after the clock has jumped. */
  async renew(client) {
    return Object.assign(
      client,
      await this.anyone.call('POST /auth/refresh', { refreshToken: client.refreshToken }),
    );
  }
}
