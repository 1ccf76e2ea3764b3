import { expect, test } from 'vitest';
import { MINUTE } from '../../contract/time';
import { newFamily, PIN } from '../support/family';
import { phonesForFile } from '../support/phonesForFile';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();
const phones = phonesForFile(server);

async function switchTo(phone, name) {
  await phone.tap('Profile and class');
  await phone.tap(name);
}

async function openMaths(phone) {
  await phone.tap('Open the catalogue');
  await phone.tap(/^Mathématiques 3e/);
}

test('Three siblings study offline on one phone, and each result goes to the right person', async () => {
  const siblings = Object.values(await newFamily(server));
  const phone = await phones.of(siblings[0]);
  const [{ questions }] = (await siblings[0].call('GET /modules/maths-3e/pack')).quizzes;
  const total = questions.length;
  const stored = () =>
    server.sql(
      'select user_id, score from attempts where user_id = any($1) order by score desc',
      siblings.map(({ id }) => id),
    );
  await phone.tab('Me');
  await phone.see('Fanta');
  await phone.tab('Learn');
  await openMaths(phone);
  await phone.tap('Download');
  await phone.see('Available offline');
  await phone.goOffline();

  for (const [mistakes, { user }] of siblings.entries()) {
    if (mistakes > 0) {
      await phone.restart();
      await switchTo(phone, user.name);
      await phone.control(new RegExp(`^Profile and class.*${user.name}`)).waitFor();
      expect(await phone.text('waiting for a connection').count()).toBe(0);
      await openMaths(phone);
    }
    await phone.tap(/^Quiz 1 /);
    for (const [index, { type, options, correct }] of questions.entries()) {
      await phone.see(`Question ${index + 1} of ${total}`);
      const wrong = options.findIndex((_, position) => !correct.includes(position));
      for (const position of index < mistakes ? [wrong] : correct)
        await phone.page
          .getByRole(type === 'multi' ? 'checkbox' : 'radio')
          .nth(position)
          .click();
      await phone.tap(index < total - 1 ? 'Next' : 'See my score');
    }
    await phone.see(`${total - mistakes} right answers out of ${total}`);
  }
  expect(await stored()).toEqual([]);

  await phone.goOnline();
  await expect
    .poll(stored)
    .toEqual(siblings.map(({ id }, mistakes) => ({ user_id: id, score: total - mistakes })));
}, 120_000);

test('The holder adds a profile, sets a PIN and gives credits, until the PIN is reset', async () => {
  const phone = await phones.of(await server.signUp({ credits: 10 }));
  async function offer(figures) {
    await phone.tap('Give credits');
    await phone.choose('2 credits');
    await phone.see(figures);
    await phone.tap('Confirm');
  }
  await switchTo(phone, 'Family profiles');
  await phone.tap('Add a profile');
  await phone.type('First name and surname', 'Issa');
  await phone.choose(/^Pupil/);
  await phone.choose('CM2');
  await phone.tap('Add a profile');
  await phone.type('Choose four digits', PIN);
  await phone.type('Enter them once more', PIN);
  await offer('2 credits, balance 10 → 8');
  await phone.seeNo('Confirm cost');
  await phone.tap('Delete');
  await phone.see('files of Issa will be erased for good, with a balance of 2 credits');

  await phone.restart();
  await phone.tap('Issa');
  await phone.see('2 credits');
  await switchTo(phone, 'Awa');
  await phone.type('PIN', '0000');
  await phone.see('This PIN is wrong');
  await phone.tap('Forgotten PIN');
  await phone.see('paused for 72 hours');
  await phone.enterCode();
  await switchTo(phone, 'Family profiles');
  await offer('2 credits, balance 8 → 6');
  await phone.see('blocked for another 72 h');
});

test('A profile locks after a while in the background, then reopens on its quiz', async () => {
  const awa = await server.signUp();
  const phone = await phones.of(awa);
  const show = state =>
    phone.page.evaluate(`
      Object.defineProperty(document, 'visibilityState', { value: '${state}', configurable: true });
      document.dispatchEvent(new Event('visibilitychange'))`);
  await awa.call('PUT /me/pin', { pin: PIN });
  await phone.restart();
  await phone.type('PIN', PIN);
  await openMaths(phone);
  await phone.tap(/^Quiz 1 /);
  await phone.see('Question 1 of');

  await show('hidden');
  await phone.page.evaluate(`{ const { now } = Date; Date.now = () => now() + ${6 * MINUTE}; }`);
  await show('visible');
  await phone.type('PIN', PIN);
  await phone.see('Question 1 of');
});
