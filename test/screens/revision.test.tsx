import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { DAY, MINUTE } from '../../contract/time';
import { openApp, see, signIn, tap } from './openApp';

beforeEach(() => jest.setSystemTime(new Date(2027, 2, 1, 18)));

/** Awa misses the first question of two, then loses the network. */
async function afterQuiz() {
  const { server, device } = openApp();
  server.routes['GET /exam-dates'] = () => ({
    items: [
      { exam: 'BAC', date: '2027-03-11' },
      { exam: 'BEPC', date: '2027-03-31' },
    ],
  });
  await signIn();
  await see('Open the catalogue');
  expect(screen.queryByText(/Today’s revision|Upcoming exams/)).toBeNull();
  for (const name of ['Open the catalogue', 'Les fractions', 'Quiz 1']) await tap(name);
  await tap('Deux', 'radio');
  await tap('Next');
  for (const option of ['2/4', '3/6']) await tap(option, 'checkbox');
  for (const name of ['See my score', 'Continue', 'Back', 'Back']) await tap(name);
  await see(/in 30 days/);
  server.reachable = false;
  return device;
}

async function nextDay() {
  jest.setSystemTime(Date.now() + DAY);
  await act(() => jest.advanceTimersByTimeAsync(MINUTE));
}

test('Home counts down to her exam, and the next day brings back her mistake, corrected at once', async () => {
  await afterQuiz();
  await see('That’s it for today.');
  await see(/At 1 lesson a week/);
  expect(screen.queryByText(/in 10 days/)).toBeNull();

  await nextDay();
  await see(/in 29 days/);
  await tap('Revise');
  await see('Question 1 of 1');
  await see('A mistake to put right');
  await tap('Cinq', 'radio');
  await tap('Check');
  await see('Cinq et cinq font dix.');
  await tap('Review the lesson');
  await see('Mark complete');
  for (const name of ['Back', 'Next', 'Continue']) await tap(name);
  await see('That’s it for today.');
});

test('A question that left the phone after the plan was made is passed over', async () => {
  const { rows } = (await afterQuiz()).disk;
  await nextDay();
  for (const key of rows.keys()) if (key.includes('/packs/')) rows.delete(key);
  await tap('Revise');
  await see('Continue');
  await see('That’s it for today.');
});

test('A mistake stays in the notebook until it is put right, and mastery follows', async () => {
  await afterQuiz();
  await tap('My progress');
  await see('50%');
  await tap('Notebook of mistakes');
  for (const option of ['Deux', 'Cinq']) {
    await see(/moitié de dix/);
    await tap('Retry these questions');
    await tap(option, 'radio');
    for (const name of ['Check', 'Next', 'Continue']) await tap(name);
  }
  await see('No mistakes to put right');
  await tap('Back');
  await see('100%');
});
