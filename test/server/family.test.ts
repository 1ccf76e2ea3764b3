import { describe, expect, test } from 'vitest';
import { ask, freeLeft, historyOf, movesOf, spendFreeQuestions } from '../support/ai';
import { Client } from '../support/client';
import {
  addProfileTo,
  balanceOf,
  give,
  newFamily,
  profileNames,
  withdraw,
} from '../support/family';
import { linksOf, School } from '../support/school';
import { serverForFile } from '../support/serverForFile';
import { supportThread } from '../support/socketThreads';

const server = serverForFile();
const lesson = { kind: 'completion', lessonId: 'maths-3e.racines-carrees' };
const sibling = { name: 'Salif', role: 'pupil' };

test('Of seven profiles added at once, five get a place', async () => {
  const awa = await server.signUp();
  const refusals = await Promise.all(
    Array.from({ length: 7 }, () => awa.refusal('POST /profiles', sibling)),
  );
  expect(refusals.filter(Boolean)).toEqual(['family_full', 'family_full']);
  expect((await awa.call('GET /me')).profileCount).toBe(5);
});

test('A profile needs a name, and can’t be given a number or credits that way', async () => {
  const awa = await server.signUp();
  expect(await awa.refusal('POST /profiles', { ...sibling, name: '  ' })).toBe('name_missing');
  const { user } = await addProfileTo(awa, ' Issa  Traoré ', {
    phone: '+22670000000',
    creditBalance: 9,
  });
  expect(user).toMatchObject({ name: 'Issa Traoré', phone: null, creditBalance: 0, country: 'BF' });
});

test('A profile’s progress, school, coach and chats are closed to the rest of the family', async () => {
  const { awa, issa, fanta } = await newFamily(server);
  const school = await School.open(server);
  const { reportKey } = await school.sendRecords();
  await Promise.all([school.linkPupil(issa), issa.sync(lesson), ask(issa)]);
  const thread = await supportThread(issa);
  for (const other of [awa, fanta]) {
    expect((await other.sync()).changes.completions).toBeUndefined();
    expect([await linksOf(other), await historyOf(other), await freeLeft(other)]).toEqual([
      [],
      [],
      5,
    ]);
    expect(await other.refusal(`GET /threads/${thread}/messages`)).toBe('not_found');
    expect(await other.refusal(`GET /files/${reportKey}/link`)).toBe('not_found');
  }
});

test('Only the holder adds, opens, removes, gives, refers and withdraws', async () => {
  const { issa, fanta } = await newFamily(server);
  const stranger = await server.signUp({ credits: 5 });
  const attemptsBy = async client => [
    await client.refusal(`POST /profiles/${fanta.id}/session`),
    await client.refusal(`DELETE /profiles/${fanta.id}`),
    await give(client, fanta, 1),
  ];
  expect(await attemptsBy(issa)).toEqual(['not_found', 'holder_only', 'holder_only']);
  expect(await attemptsBy(stranger)).toEqual(['not_found', 'not_found', 'not_found']);
  expect(await issa.refusal('POST /profiles', sibling)).toBe('holder_only');
  expect(await issa.refusal('GET /referrals')).toBe('holder_only');
  expect((await withdraw(issa)).code).toBe('holder_only');
});

test('A profile earns nobody a reward', async () => {
  const referrer = await server.signUp();
  const { issa } = await newFamily(server, { referralCode: referrer.user.referralCode });
  await issa.sync(lesson);
  expect(await referrer.call('GET /referrals')).toMatchObject({
    earnings: 0,
    invitees: [{ status: 'signed_up' }],
  });
  const invitee = await server.signIn('ami@example.com', { referralCode: issa.user.referralCode });
  expect(invitee.referralRefusal).toBe('referral_unknown');
});

test('Removing and adding a profile again yields no extra free questions', async () => {
  const { awa, issa } = await newFamily(server);
  await spendFreeQuestions(issa, 3);
  await awa.call(`DELETE /profiles/${issa.id}`);
  expect(await issa.refusal('GET /me')).toBe('unauthorized');
  await server.runJob('purge');
  expect(await profileNames(awa)).toEqual(['Fanta']);
  expect(await freeLeft(await addProfileTo(awa, 'Issa'))).toBe(2);
});

test('Signing a lost phone out ends the whole family’s sign-ins on it, and on no other', async () => {
  const { awa, issa } = await newFamily(server);
  const replacement = await server.signIn(awa.user.phone);
  const issaAgain = new Client(
    server.url,
    await replacement.call(`POST /profiles/${issa.id}/session`),
  );
  const lost = (await replacement.call('GET /me/sessions')).items.find(({ current }) => !current);
  await issaAgain.call(`DELETE /me/sessions/${lost.id}`);
  await awa.call('GET /me');

  await replacement.call(`DELETE /me/sessions/${lost.id}`);
  const refusals = [awa, issa, issaAgain].map(client => client.refusal('GET /me'));
  expect(await Promise.all(refusals)).toEqual(['unauthorized', 'unauthorized', undefined]);
});

describe('a gift', () => {
  test('sent five times at once moves the credits once, in both ledgers', async () => {
    const { awa, issa } = await newFamily(server, { credits: 10 });
    const refusals = await Promise.all(Array.from({ length: 5 }, () => give(awa, issa, 4, 'one')));
    expect(refusals.filter(Boolean)).toEqual([]);
    expect([await movesOf(awa), await movesOf(issa)]).toEqual([[10, -4], [4]]);
  });

  test('can’t overdraw, even beside another', async () => {
    const { awa, issa, fanta } = await newFamily(server, { credits: 10 });
    const refusals = await Promise.all([give(awa, issa, 6), give(awa, fanta, 6)]);
    expect(refusals.filter(Boolean)).toEqual(['insufficient_credits']);
    expect((await Promise.all([awa, issa, fanta].map(balanceOf))).sort()).toEqual([0, 4, 6]);
  });

  test('is a whole positive number, to a profile, under an id of its own', async () => {
    const { awa, issa, fanta } = await newFamily(server, { credits: 10 });
    for (const size of [0, -1, 1.5]) expect(await give(awa, issa, size)).toBe('invalid_request');
    expect(await give(awa, awa, 1)).toBe('not_found');
    await give(awa, issa, 1, 'one');
    expect(await give(awa, fanta, 1, 'one')).toBe('request_id_taken');
    expect(await Promise.all([awa, issa, fanta].map(balanceOf))).toEqual([9, 1, 0]);
  });
});
