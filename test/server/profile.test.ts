import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();

test('Every field of the profile is saved, and a later edit leaves the others alone', async () => {
  const profile = {
    role: 'higher_ed',
    name: 'N’Golo <b>Koné</b>',
    country: 'CI',
    grade: null,
    lmdLevel: 'M',
    targetExam: null,
    language: 'en',
    a11y: { largeText: true, highContrast: false, audio: true, extraTime: false },
  };
  const client = await server.signUp(profile);
  await client.call('PATCH /me', { lmdLevel: 'D' });
  expect(await client.call('GET /me')).toMatchObject({ ...profile, lmdLevel: 'D' });
});

test('An edit changes profile fields alone, whether sent directly or synced', async () => {
  const client = await server.signUp();
  const fields = {
    id: randomUUID(),
    phone: '+22671482093',
    email: 'autre@ecole.example',
    creditBalance: 500,
    referralCode: 'ABCDEFGH',
    createdAt: '2020-01-01T00:00:00.000Z',
  };
  await client.call('PATCH /me', { ...fields, grade: 8 });
  await client.sync({ kind: 'profile', fields });
  expect(await client.call('GET /me')).toEqual({ ...client.user, grade: 8 });
});

test.each([
  [{ name: '  Awa \n  Traore\u0301 ' }, { name: 'Awa Traoré' }],
  [{ name: 'a'.repeat(80) }, { name: 'a'.repeat(80) }],
  [{ country: ' sn' }, { country: 'SN' }],
  [{ grade: 1 }, { grade: 1 }],
  [{ grade: 12 }, { grade: 12 }],
])('%j is saved as %j', async (typed, saved) => {
  expect((await server.signUp(typed)).user).toMatchObject(saved);
});

test.each([
  [{ name: '   ' }, 'Enter a name'],
  [{ name: 'a'.repeat(81) }, '80 characters'],
  [{ name: 'Awa\0' }, 'name'],
  [{ grade: 0 }, 'grade'],
  [{ grade: 13 }, 'grade'],
  [{ role: 'teacher' }, 'role'],
])('%j is refused with %j, and nothing of the edit is saved', async (edit, cause) => {
  const client = await server.signUp();
  const { status, body } = await client.try('PATCH /me', { language: 'en', ...edit });
  expect([status, body.error.message]).toEqual([400, expect.stringContaining(cause)]);
  expect(await client.call('GET /me')).toEqual(client.user);
});

test('The home country is the one chosen at profile setup, whatever is edited later', async () => {
  const client = await server.signUp({ country: 'GN' });
  await client.call('PATCH /me', { country: 'CD' });
  expect(
    await server.sql('select country, home_country from users where id = $1', client.id),
  ).toEqual([{ country: 'CD', home_country: 'GN' }]);
});
