import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { loadContent } from '../../server/content/load';
import { markingKeys, media, modules, packs } from '../../server/db/schema/modules';
import { scratchDatabase } from '../support/database';
import { files, sampleCurriculum } from './fixture';

let database, sample;
beforeAll(async () => {
  database = await scratchDatabase();
});
afterAll(() => database.drop());
beforeEach(async () => {
  await database.pool.query('truncate modules cascade');
  sample = sampleCurriculum();
});

const load = () => loadContent(database.db, sample.folder);

async function stored() {
  const all = (table, ...order) =>
    database.db
      .select()
      .from(table)
      .orderBy(...order);
  return {
    modules: await all(modules, modules.id),
    packs: await all(packs, packs.moduleId, packs.version),
    keys: await all(markingKeys, markingKeys.quizId, markingKeys.version),
    media: await all(media, media.key),
  };
}

test('a first load publishes everything, and a second nothing', async () => {
  expect((await load()).published).toEqual(['blanc', 'maths']);
  const first = await stored();
  const { gzip, brotli } = first.packs[1];
  expect(brotliDecompressSync(brotli)).toEqual(gunzipSync(gzip));
  expect(JSON.parse(gunzipSync(gzip)).module).toMatchObject({ id: 'maths', version: 1 });
  expect(first.modules).toMatchObject([
    { creditCost: 4, outline: { quizzes: [{ id: 'blanc.paper', questionIds: { length: 30 } }] } },
    { creditCost: 0, listing: { grade: 9, sizeBytes: gzip.length + first.media[0].bytes.length } },
  ]);

  expect(await load()).toMatchObject({ published: [], unchanged: ['blanc', 'maths'] });
  expect(await stored()).toEqual(first);
});

test('a change gets the next version, and the old pack, key and figure stay', async () => {
  await load();
  const before = await stored();
  sample.replace('maths/01-un.yaml', 'wrong: bb', 'right: bb');
  sample.replace('maths/figures/carre.svg', '>A<', '>B<');

  expect((await load()).published).toEqual(['maths']);
  const after = await stored();
  expect(after.modules.map(module => module.version)).toEqual([1, 2]);
  expect(after.packs.slice(0, 2)).toEqual(before.packs);
  expect(after.media).toHaveLength(2);
  const keys = after.keys.filter(key => key.quizId === 'maths.un.quiz');
  expect(keys.map(key => key.questions[0].correct)).toEqual([[0], [0, 1]]);
});

test('retitling a lesson republishes the mock exam that names it', async () => {
  await load();
  sample.replace('maths/01-un.md', "L'étape un", 'Le début');
  expect((await load()).published).toEqual(['blanc', 'maths']);
});

test.each([
  ['restored', '60', 1],
  ['published', '90', 2],
])('a removed module is retired, then %s on its return', async (outcome, minutes, version) => {
  await load();
  sample.remove('blanc');
  expect((await load()).retired).toEqual(['blanc']);
  expect(await stored()).toMatchObject({
    modules: [{ retired: true }, { retired: false }],
    packs: [{ moduleId: 'blanc' }, { moduleId: 'maths' }],
  });

  sample.write('blanc/module.yaml', files['blanc/module.yaml']);
  sample.write('blanc/paper.yaml', files['blanc/paper.yaml'].replace('60', minutes));
  expect((await load())[outcome]).toEqual(['blanc']);
  expect((await stored()).modules[0]).toMatchObject({ retired: false, version });
});

test('a broken file or a mistyped folder changes nothing', async () => {
  await load();
  const before = await stored();
  sample.replace('blanc/paper.yaml', '60', '90');
  sample.replace('maths/01-un.md', 'TEXTE', '$\\frac{1$');

  await expect(load()).rejects.toThrow('01-un.md:7: Bad TeX');
  await expect(loadContent(database.db, `${sample.folder}/typo`)).rejects.toThrow('No modules');
  expect(await stored()).toEqual(before);
});

test('a database failure partway publishes nothing', async ({ onTestFinished }) => {
  await database.pool.query('alter table media add constraint refuse check (false)');
  onTestFinished(() => database.pool.query('alter table media drop constraint refuse'));
  await expect(load()).rejects.toThrow('insert into "media"');
  expect(await stored()).toEqual({ modules: [], packs: [], keys: [], media: [] });
});

test('loads that start together publish each module once', async () => {
  const loads = await Promise.all([load(), load(), load()]);
  expect(loads.flatMap(({ published }) => published)).toEqual(['blanc', 'maths']);
});

test('the commands report success, or fail with the file and line', async () => {
  const env = { ...process.env, DATABASE_URL: database.url };
  const run = script => promisify(execFile)('npm', ['run', '-s', script, sample.folder], { env });
  expect((await run('content:load')).stdout).toContain('2 published');

  sample.replace('maths/01-un.md', 'TEXTE', '**mot');
  const failure = { code: 1, stderr: expect.stringContaining('01-un.md:7: Unclosed') };
  await expect(run('content:check')).rejects.toMatchObject(failure);
  await expect(run('content:load')).rejects.toMatchObject(failure);
}, 60_000);
