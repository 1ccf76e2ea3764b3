import { expect, test } from 'vitest';
import { phonesForFile } from '../support/phonesForFile';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();
const phones = phonesForFile(server);

async function onMathsModule() {
  const pupil = await server.signUp();
  const phone = await phones.of(pupil);
  await phone.tap('Open the catalogue');
  await phone.tap(/^Mathématiques 3e/);
  return { pupil, phone, ...(await pupil.call('GET /modules/maths-3e/pack')) };
}

const option = (phone, { type }, position) =>
  phone.page.getByRole(type === 'multi' ? 'checkbox' : 'radio').nth(position);

test('Acceptance 4: Offline quiz', async () => {
  const { pupil, phone, quizzes } = await onMathsModule();
  const { questions } = quizzes[0];
  const total = questions.length;
  const stored = () => server.sql('select score from attempts where user_id = $1', pupil.id);
  await phone.tap('Download');
  await phone.see('Available offline');
  await phone.goOffline();
  await phone.see(/^Offline$/);

  await phone.tap(/^Quiz 1 /);
  for (const [index, question] of questions.entries()) {
    await phone.see(`Question ${index + 1} of ${total}`);
    const wrong = question.options.findIndex((_, position) => !question.correct.includes(position));
    for (const position of index === 0 ? [wrong] : question.correct)
      await option(phone, question, position).click();
    await phone.tap(index < total - 1 ? 'Next' : 'See my score');
  }
  await phone.see(`${total - 1} right answers out of ${total}`);
  await phone.see('Not quite');
  await phone.see('Saved on this phone');
  expect(await stored()).toEqual([]);

  phone.network.fault = () => 'loseReply';
  await expect.poll(stored, { timeout: 45_000 }).toHaveLength(1);
  await phone.goOnline();
  await phone.see('Saved to your account');
  expect(await stored()).toEqual([{ score: total - 1 }]);
});

test('Killed just after a tap, the app reopens on that question with that answer', async () => {
  const { phone, quizzes } = await onMathsModule();
  const [first, second] = quizzes[0].questions;
  await phone.tap(/^Quiz 1 /);
  await option(phone, first, 0).click();
  await phone.tap('Next');
  await phone.see('Question 2 of');
  await phone.goOffline();
  await option(phone, second, 2).check();
  await phone.restart();

  await phone.see('Question 2 of');
  expect(await option(phone, second, 2).isChecked()).toBe(true);
  await phone.tap('Previous');
  await phone.see('Question 1 of');
  expect(await option(phone, first, 0).isChecked()).toBe(true);
});

test('A lesson draws its formulas, and once it is complete Home offers the next', async () => {
  const { pupil, phone, lessons } = await onMathsModule();
  await phone.tap('Start');
  await phone
    .control(/racine carrée de/, 'img')
    .locator('path')
    .first()
    .waitFor();
  await phone.tap('Mark complete');
  await expect
    .poll(() => server.sql('select id from completions where user_id = $1', pupil.id))
    .toEqual([{ id: lessons[0].id }]);

  await phone.restart();
  await phone.see(`Up next: ${lessons[1].title}`);
});

test('When the operator answers with its top-up page, the banner says so and work waits', async () => {
  const { phone } = await onMathsModule();
  await phone.tap('Start');
  await phone.see('Mark complete');
  phone.network.fault = () => 'topUpPage';
  await phone.tap('Mark complete');
  await phone.see('Take the quiz');

  await phone.restart();
  await phone.see('No internet access: out of data?');
  await phone.see('1 item is waiting for a connection');
});
