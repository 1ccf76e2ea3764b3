import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();
let pupil;
beforeAll(async () => void (pupil = await server.signUp()));

const page = query => pupil.call(`GET /modules?${new URLSearchParams(query)}`);
const list = async query => (await page(query)).items;

test.each([
  ['grade', 9],
  ['exam', 'CEP'],
  ['lmdLevel', 'M'],
  ['language', 'en'],
  ['adapted', true],
  ['adapted', false],
])('Filtering on %s = %s gives those modules and no others', async (field, value) => {
  const wanted = (await list()).filter(module => module[field] === value);
  expect(wanted).not.toEqual([]);
  expect(await list({ [field]: value })).toEqual(wanted);
});

test.each([
  ['MATHS 3eme thales', 'maths-3e'],
  ['francais cm2', 'francais-cm2'],
  ['svt tle', 'svt-terminale'],
])('Searching for %j finds %s', async (q, id) => {
  expect((await list({ q })).map(module => module.id)).toContain(id);
});

test('A filter out of range is refused by name', async () => {
  expect(await list({ q: 'z'.repeat(100) })).toEqual([]);
  await expect(list({ q: 'z'.repeat(101) })).rejects.toThrow(/q: .*100/);
  await expect(list({ grade: 13 })).rejects.toThrow(/grade: .*12/);
});

test('A long catalogue comes in pages of 200, with each module once', async () => {
  const total = (await list()).length + 200;
  await server.sql(`
    insert into modules (id, version, credit_cost, listing, outline, fingerprint)
    select 'copy-' || n, 1, 0, listing, outline, '' from modules, generate_series(1, 200) n
    where id = 'maths-3e'`);
  onTestFinished(() => server.sql("delete from modules where id like 'copy-%'"));

  const first = await page();
  const second = await page({ cursor: first.nextCursor });
  expect([first.items.length, second.items.length]).toEqual([200, total - 200]);
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(total);
  expect(second.nextCursor).toBeUndefined();
});

test.each(['GET /modules', 'GET /modules/maths-3e/pack'])(
  '%s answers 304 to a phone that already holds it',
  async route => {
    const etag = (await pupil.try(route)).headers.get('etag');
    expect((await pupil.try(route, undefined, { 'if-none-match': etag })).status).toBe(304);
  },
);

test.each(['br', 'gzip', 'identity'])(
  "A module's text is one request, sent as %s",
  async coding => {
    const { module } = await pupil.call('GET /modules/maths-3e');
    const { headers, body } = await pupil.try('GET /modules/maths-3e/pack', undefined, {
      'accept-encoding': coding,
    });
    expect(headers.get('content-encoding') ?? 'identity').toBe(coding);
    expect(body.lessons).toHaveLength(module.lessonCount);
    expect(body.quizzes.flatMap(quiz => quiz.questions)).toHaveLength(module.questionCount);
  },
);

test('A figure has the size that its pack announced, and belongs to that module alone', async () => {
  const [{ key, sizeBytes }] = (await pupil.call('GET /modules/svt-terminale/pack')).media;
  expect(await pupil.call(`GET /modules/svt-terminale/media/${key}`)).toHaveLength(sizeBytes);
  expect(await pupil.refusal(`GET /modules/maths-3e/media/${key}`)).toBe('not_found');
});

test('A paid module shows its outline, but neither its text nor its figures', async () => {
  const [{ id, key }] = await server.sql(
    'select id, key from modules join media on module_id = id where credit_cost > 0',
  );
  const outline = await pupil.call(`GET /modules/${id}`);
  expect(JSON.stringify(outline)).not.toMatch(/"(bodyMarkdown|correct)"/);
  expect(await pupil.refusal(`GET /modules/${id}/pack`)).toBe('module_locked');
  expect(await pupil.refusal(`GET /modules/${id}/media/${key}`)).toBe('module_locked');
});
