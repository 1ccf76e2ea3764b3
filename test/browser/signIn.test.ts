import { expect, test } from 'vitest';
import { DAY } from '../../contract/time';
import { phonesForFile } from '../support/phonesForFile';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();
const phones = phonesForFile(server);

test('Acceptance 1: New account', async () => {
  const phone = await phones.fresh();
  await phone.signIn('71 48 20 93');

  await phone.see('Your profile');
  await phone.type('First name and surname', 'Awa Traoré');
  await phone.choose(/^Pupil/);
  await phone.tap('Continue');
  await phone.choose('3e');
  await phone.tap('Continue');
  await phone.tap(/^Extra time/, 'switch');
  await phone.tap('Finish');

  await phone.control('Profile and class · Awa · 3e').waitFor();
  await phone.see('Open the catalogue');
  expect(await phone.text(/Continue learning|Today’s revision|Upcoming exams/).count()).toBe(0);
  await expect
    .poll(() => server.sql('select * from users where phone = $1', '+22671482093'))
    .toMatchObject([
      {
        name: 'Awa Traoré',
        role: 'pupil',
        country: 'BF',
        grade: 9,
        target_exam: 'BEPC',
        language: 'en',
        a11y: { extraTime: true },
      },
    ]);
});

test("A phone in neither of our languages gets French, and its region's dialling code", async () => {
  const phone = await phones.fresh({ locale: 'wo-SN' });
  await phone.see('SN +221');
  await phone.signIn('78 482 09 31');
  await phone.see('Votre profil');
});

test('The new owner of a long-unused number sees nothing of the old account, and starts afresh', async () => {
  const { user } = await server.signUp();
  server.skip(181 * DAY);
  const phone = await phones.fresh();
  await phone.signIn(user.phone);
  await phone.see('Is this account yours?');
  expect(await phone.text('Awa').count()).toBe(0);

  await phone.tap('Start a new account');
  expect(await phone.control('First name and surname', 'textbox').inputValue()).toBe('');
});

test('A sign-in lasts through a restart offline, and so does a sign-out', async () => {
  const phone = await phones.of(await server.signUp());
  await phone.goOffline();
  await phone.restart();
  await phone.control('Profile and class · Awa · 3e').waitFor();

  await phone.tab('Me');
  await phone.tap('Sign out');
  await phone.see('Sign out?');
  await phone.tap('Sign out');
  await phone.see('Welcome to Lonsira');
  await phone.restart();
  await phone.see('Welcome to Lonsira');
});
