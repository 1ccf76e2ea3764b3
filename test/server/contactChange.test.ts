import { expect, test } from 'vitest';
import { DAY } from '../../contract/time';
import { ask, historyOf } from '../support/ai';
import { Client } from '../support/client';
import { changeContact, give, newFamily, profileNames } from '../support/family';
import { serverForFile } from '../support/serverForFile';
import { newNumber } from '../support/testServer';

const server = serverForFile();

test('An added address, however it is spelt, reaches the same account as the number', async () => {
  const awa = await server.signUp();
  const { body } = await changeContact(server, awa, ' Awa@Example.COM ');
  expect(body).toMatchObject({ email: 'awa@example.com', phone: awa.user.phone });
  expect((await server.signIn('awa@example.com')).id).toBe(awa.id);
});

test('A changed number is free for a new account, which earns no referral reward', async () => {
  const awa = await server.signUp();
  const number = newNumber();
  await changeContact(server, awa, number);
  expect((await server.signIn(number)).id).toBe(awa.id);
  expect(
    await server.signIn(awa.user.phone, { referralCode: awa.user.referralCode }),
  ).toMatchObject({
    isNew: true,
    referralRefusal: 'referral_not_new',
  });
});

test('The code must have gone to the new number', async () => {
  const awa = await server.signUp();
  const code = await server.requestCode(awa.user.phone);
  expect(await awa.refusal('PUT /me/contact', { identifier: newNumber(), code })).toBe(
    'code_wrong',
  );
});

test('A number that belongs to another account is refused, and merges nothing', async () => {
  const { awa, issa } = await newFamily(server);
  const other = await server.signUp({ credits: 7 });
  const everyone = () => Promise.all([awa, issa, other].map(client => client.call('GET /me')));
  const before = await everyone();
  expect((await changeContact(server, awa, other.user.phone)).code).toBe('contact_taken');
  expect((await changeContact(server, issa, awa.user.phone)).code).toBe('contact_taken');
  expect(await everyone()).toEqual(before);
});

test('A profile that takes its own number leaves with everything, and outlives the holder', async () => {
  const { awa, issa } = await newFamily(server, { credits: 10 });
  const number = newNumber();
  await give(awa, issa, 4);
  await ask(issa);
  await issa.sync({ kind: 'completion', lessonId: 'maths-3e.racines-carrees' });
  await changeContact(server, issa, number);
  expect(await profileNames(awa)).toEqual(['Fanta']);
  expect(await awa.refusal(`POST /profiles/${issa.id}/session`)).toBe('not_found');
  await awa.call('DELETE /me');
  await server.runJob('purge');

  const ownPhone = await server.signIn(number);
  expect(ownPhone.user).toMatchObject({ id: issa.id, holderId: null, creditBalance: 4 });
  expect((await ownPhone.sync()).changes.completions).toHaveLength(1);
  expect(await historyOf(ownPhone)).toHaveLength(1);
  expect((await issa.call('GET /referrals')).payout.currency).toBe('XOF');
});

test('A profile that lay idle for months can sign in with the number that it has just taken', async () => {
  const { issa } = await newFamily(server, { identifier: 'mariam@example.com' });
  server.skip(200 * DAY);
  const holder = await server.signIn('mariam@example.com');
  const profile = new Client(server.url, await holder.call(`POST /profiles/${issa.id}/session`));
  const { body } = await changeContact(server, profile, newNumber());
  expect((await server.signIn(body.phone)).id).toBe(issa.id);
});
