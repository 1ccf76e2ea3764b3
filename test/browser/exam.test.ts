import { expect, test } from 'vitest';
import { sum } from '../../contract/rules/numbers';
import { MINUTE } from '../../contract/time';
import { phonesForFile } from '../support/phonesForFile';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();
const phones = phonesForFile(server);

const scoresOf = pupil => server.sql('select score from attempts where user_id = $1', pupil.id);

async function answerRight(phone, { type, correct }) {
  for (const position of correct)
    await phone.page
      .getByRole(type === 'multi' ? 'checkbox' : 'radio')
      .nth(position)
      .check();
}

test('A mock sat offline survives a restart, submits itself at zero, and is sent once', async () => {
  const pupil = await server.signUp();
  const [{ questions }] = (await pupil.call('GET /modules/bepc-blanc-1/pack')).quizzes;
  const phone = await phones.of(pupil);
  await phone.tap('Open the catalogue');
  await phone.type('Search for a course', 'bepc blanc');
  await phone.tap(/^BEPC blanc 1/);
  await phone.tap('Download');
  await phone.see('Available offline');
  await phone.goOffline();

  await phone.tap('Sit the mock exam');
  await phone.tap('Start the timer');
  await answerRight(phone, questions[0]);
  await phone.tap('Flag for later');
  for (const number of [12, 5]) {
    await phone.tap('All questions');
    await phone.tap(`Question ${number}, blank`);
    await phone.see(`Question ${number} of 30`);
    await answerRight(phone, questions[number - 1]);
  }

  await phone.page.clock.install();
  await phone.restart();
  await phone.see('Question 5 of 30');
  await phone.page.clock.fastForward(55 * MINUTE);
  await phone.control(/^Time left: [345] min/, 'timer').waitFor();
  await phone.tap('All questions');
  await phone.control('Question 1, answered · flagged').waitFor();
  await phone.page.clock.fastForward(5 * MINUTE);

  await phone.see('2/20');
  await phone.see('Practice mark');
  await phone.see('By topic');
  await phone.see('Saved on this phone');
  expect(await scoresOf(pupil)).toEqual([]);
  await phone.goOnline();
  await phone.see('Saved to your account');
  expect(await scoresOf(pupil)).toEqual([{ score: 3 }]);

  await phone.tap('Continue');
  await phone.tap('My progress');
  await phone.see('day studied');
  expect(await phone.text('Mastery').count()).toBe(0);
});

test('With her class downloaded as text only, a pupil sits a mock with extra time and hands it in early', async () => {
  const pupil = await server.signUp();
  await pupil.call('PATCH /me', { a11y: { ...pupil.user.a11y, extraTime: true } });
  const free = (await pupil.call('GET /modules?grade=9')).items.filter(one => !one.creditCost);
  const offer = bytes =>
    `${free.length} modules to download · ${Math.ceil(sum(free.map(bytes)) / 1000)} kB`;
  const phone = await phones.of(pupil);
  const requested = part => phone.network.requests.filter(line => line.includes(part));
  await phone.tab('Me');
  await phone.tap('Downloads');
  await phone.see(offer(one => one.sizeBytes));
  await phone.tap('Text only', 'switch');
  await phone.see(offer(one => one.sizeBytes - one.mediaBytes));
  expect(requested('/pack')).toEqual([]);

  await phone.tap('Download my class');
  await phone.seeNo(/modules? to download/);
  await phone.see('Storage used');
  expect([requested('/pack').length, requested('/media/')]).toEqual([free.length, []]);
  await phone.goOffline();

  await phone.tap(/^BEPC blanc 1/);
  await phone.tap('Sit the mock exam');
  await phone.see('minutes, with extra time');
  await phone.tap('Start the timer');
  await phone.control('Time left: 80 min', 'timer').waitFor();
  await phone.tap('All questions');
  await phone.tap('Hand in');
  await phone.see('30 questions are blank.');
  await phone.tap('Hand in anyway');
  await phone.see('0/20');
});
