import { expect, test } from 'vitest';
import { newFamily } from '../support/family';
import { phonesForFile } from '../support/phonesForFile';
import { storedOn } from '../support/school';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();
const phones = phonesForFile(server);

test('Acceptance 12: Account deletion', async () => {
  const { awa, issa } = await newFamily(server, { credits: 7, earnings: 1500 });
  await awa.sync({ kind: 'completion', lessonId: 'maths-3e.racines-carrees' });
  const phone = await phones.of(awa);
  await phone.see('Continue learning');
  await phone.tab('Me');
  await phone.see('Fanta');
  await phone.tap('Account and security');
  await phone.tap('Delete my account');
  await phone.see('What will be erased');
  await phone.tap('Delete my account');
  await phone.see(/7 credits, .*1.500.* of earnings, Profile of Issa, Profile of Fanta/);
  await phone.tap('Delete my account');
  await phone.see('Welcome to Lonsira');
  await expect.poll(() => storedOn(phone)).not.toMatch(new RegExp(`${awa.id}|${issa.id}`));

  await phone.signIn(awa.user.phone);
  expect(await phone.control('First name and surname', 'textbox').inputValue()).toBe('');
  await phone.type('First name and surname', 'Mariam');
  await phone.choose(/^Pupil/);
  await phone.tap('Continue');
  await phone.choose('3e');
  await phone.tap('Continue');
  await phone.tap('Finish');
  await phone.control(/^Profile and class.*Mariam/).waitFor();
  await phone.see('0 credits');
  expect(await phone.text('Continue learning').count()).toBe(0);
});

test('A profile is refused the holder’s number, then leaves the family with its own address', async () => {
  const { awa, issa } = await newFamily(server);
  const phone = await phones.of(awa);
  async function add(kind, contact) {
    await phone.tap('Account and security');
    await phone.tap(kind);
    await phone.type(kind, contact);
    await phone.tap('Send me a code');
    await phone.enterCode();
  }
  await phone.tab('Me');
  await phone.tap('Issa');
  await phone.control(/^Profile and class.*Issa/).waitFor();
  await phone.tab('Me');
  await add('Phone number', awa.user.phone);
  await phone.see('already belongs to another account');

  await phone.restart();
  await phone.tab('Me');
  await add('E-mail address', 'Issa@Example.com');
  await phone.control(/^E-mail address.*issa@example.com/).waitFor();
  expect((await server.signIn('issa@example.com')).user).toMatchObject({
    id: issa.id,
    holderId: null,
  });
});

test('Someone without the app deletes their account on the web page', async () => {
  const awa = await server.signUp({ identifier: '+22671482093' });
  const page = await phones.browser.newPage({
    locale: 'en-GB',
    viewport: { width: 360, height: 740 },
  });
  await page.goto(`${server.url}/delete-account`);
  await page.getByLabel('Country').selectOption('BF');
  await page.getByLabel('Number or e-mail').fill('71 48 20 93');
  await page.getByRole('button').click();
  await page.getByLabel('Code sent to').waitFor();
  await page.getByLabel('Code sent to').fill(server.lastCode(awa.user.phone));
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByText('Your account is deleted.').waitFor();
  expect(await awa.refusal('GET /me')).toBe('unauthorized');
});
