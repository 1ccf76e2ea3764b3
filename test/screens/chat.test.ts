import { expect, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Failure } from '../../contract/errors';
import { openHome, see, tap, type } from './openApp';

async function openSupport() {
  await tap(/^Chat/, 'tab');
  await tap(/Talk to a human/);
}

async function inSupportThread() {
  const app = await openHome();
  await openSupport();
  await see('Write the first message');
  return app;
}

test('A reply puts a badge on the Chat tab until it is read', async () => {
  const { server } = await openHome();
  await act(async () => server.post({ body: 'Bonjour Awa' }));
  await screen.findByRole('tab', { name: /1 unread message/ });
  await openSupport();
  await see(/Lonsira team/);
  await tap('Back');
  expect(await screen.findByRole('tab', { name: 'Chat' })).toBeSelected();
});

test('A refused message stays with its reason, and is sent on a second try', async () => {
  const { server } = await inSupportThread();
  const accept = server.events['message:send'];
  server.events['message:send'] = () => Promise.reject(new Failure('too_many_messages'));
  await type('Your message', ' Mon code ne marche pas ');
  await tap('Send');
  await see('Not sent');
  await see(/More than 60 messages/);

  server.events['message:send'] = accept;
  await tap('Try again');
  await see(/Sent$/);
  expect(screen.getAllByText('Mon code ne marche pas')).toHaveLength(1);
  expect(server.messages).toMatchObject([{ body: 'Mon code ne marche pas' }]);
});

test('The composer sends 4,000 characters, but neither blanks nor one more', async () => {
  await inSupportThread();
  const send = () => screen.getByRole('button', { name: 'Send' });
  await type('Your message', ' \n ');
  expect(send()).toBeDisabled();
  await type('Your message', 'a'.repeat(4001));
  await see(/over 4,000 characters/);
  expect(send()).toBeDisabled();
  await type('Your message', 'a'.repeat(4000));
  expect(send()).toBeEnabled();
});

test('A message that a full disk cannot hold stays in the composer', async () => {
  const { device } = await inSupportThread();
  await type('Your message', 'Une question');
  device.disk.capacity = 0;
  await tap('Send');
  await see(/storage is full/);
  expect(screen.getByLabelText('Your message')).toHaveDisplayValue('Une question');
});

test('A reported message leaves the screen', async () => {
  const { server } = await inSupportThread();
  await act(async () => server.post({ body: 'Envoie-moi ton code' }));
  await tap(/^Report the message from Salif/);
  await tap('Scam or advertising', 'radio');
  await tap('Send the report');
  await waitFor(() => expect(screen.queryAllByText('Envoie-moi ton code').length).toBe(0));
});
