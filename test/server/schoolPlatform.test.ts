import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { samplePdf } from '../../dev/server/demo/sampleFiles';
import { Client } from '../support/client';
import { childrenOf, linkedFamily, recordsOf, School } from '../support/school';
import { serverForFile } from '../support/serverForFile';
import { Staff } from '../support/staff';

const server = serverForFile();

test('the example in docs/school-api.md runs, and does what the page says', async () => {
  const page = await readFile('docs/school-api.md', 'utf8');
  const [script, printed] = [...page.matchAll(/```\w+\n(.*?)```/gs)].map(([, block]) => block);
  const folder = await mkdtemp(join(tmpdir(), 'lonsira-example-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const [scriptPath, pdfPath] = [join(folder, 'example.mts'), join(folder, 'bulletin.pdf')];
  await writeFile(scriptPath, script);
  await writeFile(pdfPath, samplePdf('Bulletin').stream());
  const [school, pupil] = [await School.open(server), await server.signUp()];
  const { claimCode } = await school.askedBy(pupil);

  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', scriptPath, claimCode, pdfPath],
    { env: { ...process.env, LONSIRA_URL: server.url, SCHOOL_KEY: school.accessToken } },
  );

  expect(JSON.parse(stdout)).toEqual(JSON.parse(printed));
  expect((await recordsOf(pupil)).reportCards).toMatchObject([
    { average: 12, scale: 20, rank: 9, fileKey: expect.any(String) },
  ]);
});

test('an admin creates a school and rotates its key, which is shown once and never stored', async () => {
  const admin = await Staff.enrol(server, 'admin');
  const keyFrom = async (...form) => (await admin.submit(...form)).text.match(/lsk_[\w-]+/)[0];
  const refusalOf = accessToken =>
    new Client(server.url, { accessToken }).refusal('GET /school/links');

  const first = await keyFrom('/schools', { name: 'Lycée Zinda', code: ' zinda ', country: 'BF' });
  expect(await refusalOf(first)).toBeUndefined();
  const [{ id }] = await server.sql("select id from schools where code = 'ZINDA'");
  const second = await keyFrom(`/schools/${id}/rotate`);
  expect([await refusalOf(first), await refusalOf(second)]).toEqual(['unauthorized', undefined]);

  const pages = [await admin.get('/schools'), await admin.get('/audit')];
  const traces = JSON.stringify([pages, await server.sql('select * from schools'), server.logs]);
  expect(traces).toContain('Lycée Zinda');
  expect(traces).not.toContain('lsk_');
});

test('a school lists its links by status and by student number', async () => {
  const { school } = await linkedFamily(server);
  await school.askedBy(await server.signUp({ name: 'Issa Zongo' }), 'b12');
  const names = async query =>
    (await school.call(`GET /school/links${query}`)).items.map(link => link.name);
  expect(await names('')).toEqual(['Issa Zongo', 'Awa Traoré']);
  expect(await names('?status=linked')).toEqual(['Awa Traoré']);
  expect(await names('?studentNumber=b12')).toEqual(['Issa Zongo']);
});

test('a school’s lists hold no contact, account id or claim code', async () => {
  const { school, link, parentLink } = await linkedFamily(server);
  const shared = { studentNumber: '00417', createdAt: expect.any(String) };
  expect((await school.call('GET /school/links')).items).toEqual([
    { ...shared, id: link.id, name: 'Awa Traoré', status: 'linked' },
  ]);
  expect((await school.call('GET /school/parent-links')).items).toEqual([
    { ...shared, id: parentLink.id, name: 'Mariam Traoré' },
  ]);
});

test('the same student number at another school is another pupil', async () => {
  const { pupil, parent } = await linkedFamily(server);
  const before = await recordsOf(pupil);
  const other = await School.open(server);
  const { reportKey } = await other.sendRecords({ name: 'Issa Zongo', mark: 3 });
  await other.call('POST /school/removals', { record: 'studentCard', studentNumber: '00417' });
  await other.call(`DELETE /school/links/${(await other.linkPupil(await server.signUp())).id}`);

  expect(await recordsOf(pupil)).toEqual(before);
  expect(await childrenOf(parent)).toMatchObject([{ records: before }]);
  expect(await pupil.refusal(`GET /files/${reportKey}/link`)).toBe('not_found');
});
