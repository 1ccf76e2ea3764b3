import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { openHome, see, tap } from './openApp';

async function openQuiz() {
  const app = await openHome();
  await tap('Open the catalogue');
  await tap('Les fractions');
  await tap('Quiz 1');
  await see('Question 1 of 2');
  return app;
}

async function finishQuiz(single, several) {
  await tap(single, 'radio');
  await tap('Next');
  for (const option of several) await tap(option, 'checkbox');
  await tap('See my score');
}

test('A quiz asks one question at a time, and answers can be changed', async () => {
  const { server } = await openQuiz();
  expect(screen.queryByText(/un demi/)).toBeNull();
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();

  await tap('Deux', 'radio');
  await finishQuiz('Cinq', ['2/4', '2/3', '3/6', '2/3']);
  await see('2 right answers out of 2');
  await see('Saved to your account');
  expect(server.attempts).toMatchObject([{ answers: [{ choices: [1] }, { choices: [0, 2] }] }]);
});

test('A mistake is corrected and explained, and stays among the past attempts', async () => {
  await openQuiz();
  await finishQuiz('Deux', ['2/4', '3/6']);
  await see('1 right answer out of 2');
  await tap('Continue');
  await tap('Past attempts');
  await tap('1/2');

  await see('Cinq et cinq font dix.');
  expect(screen.getByRole('radio', { name: 'Deux, Wrong answer' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Cinq, Right answer' })).not.toBeChecked();
});

test('A refused attempt is shown with its cause, and can be sent again', async () => {
  const { server } = await openQuiz();
  server.perform = ({ id }) => ({ id, refusal: 'answers_mismatch' });
  await finishQuiz('Cinq', ['2/4']);
  await tap('Unsent work');
  await see(/These answers don’t match/);

  delete server.perform;
  await tap('Try again');
  await see('Everything is sent');
  expect(server.attempts).toMatchObject([{ score: 1 }]);
});
