import { expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { CODE } from './memoryServer';
import { askForCode, openApp, see, signIn, tap, type } from './openApp';
import { sampleUser } from './samples';

async function reachAccessibilityStep(name) {
  await signIn();
  await type('First name and surname', name);
  await tap('Pupil', 'radio');
  await tap('Continue');
  await tap('3e', 'radio');
  await tap('Continue');
}

test('A refused number stays in its field, with the reason until it is edited', async () => {
  openApp().server.refuse('POST /auth/request-code', 'phone_landline');
  await type('Phone number', '25 36 48 20');
  await tap('Send me a code');
  await see(/This number is a landline/);
  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('25 36 48 20');

  await type('Phone number', '71');
  expect(screen.queryByText(/landline/)).toBeNull();
});

test('Signing in without the server says "Needs connection", and works once it is back', async () => {
  const { server } = openApp();
  server.reachable = false;
  await askForCode();
  await see('Needs connection');

  server.reachable = true;
  await signIn();
  await see('Open the catalogue');
  expect(screen.queryByText('Offline')).toBeNull();
});

test('A wrong code gives the reason, and the whole message can then be pasted', async () => {
  openApp();
  await askForCode();
  await type('Six-digit code', '000000');
  await see(/This code is wrong/);
  await type('Six-digit code', `${CODE} is your Lonsira code. It expires in 10 minutes.`);
  await see('Open the catalogue');
});

test('An expired code gives the reason, and a resend is offered after 60 seconds', async () => {
  openApp().server.refuse('POST /auth/verify', 'code_expired');
  await signIn();
  await see(/This code has expired/);
  await act(() => jest.advanceTimersByTimeAsync(58_000));
  expect(screen.getByRole('button', { name: /Resend the code in [12] s/ })).toBeDisabled();

  await act(() => jest.advanceTimersByTimeAsync(2000));
  expect(screen.getByRole('button', { name: 'Resend the code' })).toBeEnabled();
  await tap('Resend the code');
  await see('New code sent');
  expect(screen.queryByText(/has expired/)).toBeNull();
});

test('An aid turned on before signing in is kept for the new account', async () => {
  openApp().server.user.role = null;
  await tap('Language and accessibility');
  await tap('Larger text', 'switch');
  await tap('Close');
  await reachAccessibilityStep('Awa');
  expect(await screen.findByRole('switch', { name: 'Larger text' })).toBeChecked();
});

test("A sister's aids don't pass to the brother who signs up after her", async () => {
  const { server } = openApp();
  server.user.role = null;
  await reachAccessibilityStep('Awa');
  await tap('Extra time', 'switch');
  await tap('Finish');
  await tap('Me', 'tab');
  await tap('Sign out');
  await see('Sign out?');
  await tap('Sign out');

  server.user = sampleUser({ id: 'moussa', role: null });
  await reachAccessibilityStep('Moussa');
  expect(await screen.findByRole('switch', { name: 'Extra time' })).not.toBeChecked();
});
