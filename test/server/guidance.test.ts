import { expect, test } from 'vitest';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();
const step = (id, fields) => ({ kind: 'pathStep', id, fields });

test('Tracks come in the user’s language, unless another is asked for', async () => {
  const pupil = await server.signUp({ language: 'fr' });
  const title = async query =>
    (await pupil.call(`GET /tracks${query}`)).items.find(({ id }) => id === 'lycee-scientifique')
      .title;
  expect(await title('')).toBe('Lycée, série scientifique');
  expect(await title('?language=en')).toBe('Upper secondary, science stream');
});

test('Paging lists each career once, and each names the tracks that name it', async () => {
  const pupil = await server.signUp();
  const { items: tracks } = await pupil.call('GET /tracks');
  const links = [];
  let cursor;
  do {
    const page = await pupil.call(
      `GET /opportunities?type=career${cursor ? `&cursor=${cursor}` : ''}`,
    );
    for (const { id } of page.items) {
      const career = await pupil.call(`GET /opportunities/${id}`);
      links.push(...career.tracks.map(track => `${track.id} ${id}`));
    }
    cursor = page.nextCursor;
  } while (cursor);
  expect(links.length).toBeGreaterThan(60);
  expect(links.sort()).toEqual(
    tracks.flatMap(track => track.careers.map(({ id }) => `${track.id} ${id}`)).sort(),
  );
});

test.each([
  ['  MÉDECINS ', 'medecin'],
  ['toubib', 'medecin'],
  ['nurse', 'infirmier'],
  ['sage femme', 'sage-femme'],
  ['l’électri', 'electricien'],
  ["maçon:* & !(')", 'macon'],
  ['Accra', 'etudier-au-ghana'],
])('Searching for "%s" finds %s', async (q, id) => {
  const pupil = await server.signUp();
  const { items } = await pupil.call(`GET /opportunities?${new URLSearchParams({ q })}`);
  expect(items.map(item => item.id)).toContain(id);
  expect(items.map(item => item.id)).not.toContain('avocat');
});

test('A bad step is refused alone, and the rest of the batch is kept tidily', async () => {
  const pupil = await server.signUp();
  const { results, changes } = await pupil.sync(
    step('unknown', { done: true }),
    step('blank', { title: '  ', order: 1 }),
    step('long', { title: 'a'.repeat(201), order: 2 }),
    step('good', { title: ' Voir  <b>le</b>\nlycée ', order: 3 }),
  );
  expect(results.map(result => result.refusal)).toEqual([
    'not_found',
    'work_malformed',
    'work_malformed',
    undefined,
  ]);
  expect(changes.pathSteps).toMatchObject([{ id: 'good', title: 'Voir <b>le</b> lycée' }]);
});

test('A title that outgrows the limit once normalised does not block later syncs', async () => {
  const pupil = await server.signUp();
  await pupil.sync(step('grown', { title: '\u0958'.repeat(150), order: 1 }));
  const { changes } = await pupil.sync(step('next', { title: 'Next', order: 2 }));
  expect(changes.pathSteps.map(({ id }) => id)).toContain('next');
});

test('Two pupils who try the same track keep separate paths', async () => {
  const [awa, issa] = [await server.signUp(), await server.signUp()];
  const first = step('enseignement.1', { title: 'Ask', order: 1 });
  await awa.sync(first);
  await issa.sync(first, step(first.id, { done: true }));
  expect((await awa.sync()).changes.pathSteps).toMatchObject([{ done: false }]);
});
