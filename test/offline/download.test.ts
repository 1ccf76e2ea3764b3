import { afterEach, beforeEach, expect, onTestFinished, test } from 'vitest';
import { HOUR } from '../../contract/time';
import { isComplete } from '../../src/offline/library';
import { openQuiz } from '../../src/services/learning';
import { HeadlessPhone } from '../support/headlessPhone';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();
let phone;

beforeEach(async () => void (phone = await HeadlessPhone.of(server, await server.signUp())));
afterEach(HeadlessPhone.closeAll);

const download = (id = 'maths-3e') => phone.account.downloader.download(id);
const held = (id = 'maths-3e') => phone.account.downloader.find(id);
const onMedia = fault => line => (line.includes('/media/') ? fault() : undefined);

test('A download is one request for the text, then one for each figure, however often it is asked for', async () => {
  await Promise.all([download(), download()]);
  await download();
  expect(phone.requestsTo('/modules/')).toEqual([
    'GET /modules/maths-3e/pack',
    ...held().media.map(({ key }) => `GET /modules/maths-3e/media/${key}`),
  ]);
  expect([...phone.device.disk.files.values()].map(file => file.length)).toEqual(
    held().media.map(medium => medium.sizeBytes),
  );
  expect(isComplete(held())).toBe(true);
});

test('The text can be read while the first figure is still on its way', async () => {
  phone.network.fault = onMedia(() => new Promise(() => {}));
  const { quiz } = await openQuiz(phone.account, 'maths-3e.thales.quiz');
  expect(quiz.questions).not.toEqual([]);
  await expect.poll(() => phone.requestsTo('/media/')).toHaveLength(1);
  expect(isComplete(held())).toBe(false);
});

test('Cut at 80% and restarted, a download is not available, and resumes where it stopped', async () => {
  const { files } = phone.device.disk;
  phone.network.fault = onMedia(() => files.size >= held().media.length * 0.8 && 'drop');
  await expect(download()).rejects.toThrow('offline');
  await phone.restart();
  await expect(download()).rejects.toThrow('offline');
  expect(isComplete(held())).toBe(false);

  const missing = held().media.slice(files.size);
  phone.network.requests.length = 0;
  phone.goOnline();
  phone.app.wake();
  await expect.poll(() => isComplete(held())).toBe(true);
  expect(phone.requestsTo('/modules/')).toEqual(
    missing.map(({ key }) => `GET /modules/maths-3e/media/${key}`),
  );
});

test("An operator's top-up page is never kept as a figure", async () => {
  phone.network.fault = onMedia(() => 'topUpPage');
  await expect(download()).rejects.toThrow('offline');
  expect([phone.reach, phone.device.disk.files.size]).toEqual(['intercepted', 0]);
  phone.goOnline();
  await expect.poll(() => isComplete(held())).toBe(true);
});

test('A token that expires between two figures does not stop the download', async () => {
  phone.network.fault = onMedia(() => {
    if (phone.requestsTo('/media/').length === 2) server.skip(2 * HOUR);
  });
  await download();
  expect(phone.requestsTo('/auth/refresh')).toHaveLength(1);
  for (const file of phone.device.disk.files.values()) expect(String(file)).toContain('<svg');
});

test('A full disk says so and lists nothing, and removing a download makes room', async () => {
  await download();
  phone.device.disk.fill();
  await expect(download('francais-cm2')).rejects.toThrow('storage_full');
  expect([held('francais-cm2'), phone.reach]).toEqual([undefined, 'online']);

  await phone.app.library.remove('maths-3e');
  expect(phone.device.disk.files.size).toBe(0);
  await download('francais-cm2');
  expect(isComplete(held('francais-cm2'))).toBe(true);
});

test('A download that the server now refuses does not hold back the others', async () => {
  phone.network.fault = onMedia(() => 'drop');
  await expect(download()).rejects.toThrow('offline');
  await expect(download('svt-terminale')).rejects.toThrow('offline');
  await server.sql("update modules set credit_cost = 4 where id = 'maths-3e'");
  onTestFinished(() => server.sql("update modules set credit_cost = 0 where id = 'maths-3e'"));

  phone.kill();
  phone.network.comeBack();
  await phone.launch();
  await phone.account.downloader.resumeAll().catch(() => {});
  expect(isComplete(held('svt-terminale'))).toBe(true);
});
