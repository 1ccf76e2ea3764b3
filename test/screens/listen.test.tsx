import { expect, jest, test } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import { openApp, see, signIn, tap } from './openApp';

/** The app is in English, with the audio aid on. Its content is in French. */
async function openWithAudio(changes) {
  const { server, device } = openApp();
  server.user.a11y.audio = true;
  const sync = server.routes['POST /sync'];
  server.routes['POST /sync'] = request => {
    const reply = sync(request);
    return { ...reply, changes: { ...reply.changes, ...changes } };
  };
  await signIn();
  return Object.assign(device.speech, {
    hasVoice: async () => true,
    speak: jest.fn(async () => {}),
    stop: jest.fn(),
  });
}

async function open(part) {
  for (const name of ['Open the catalogue', 'Les fractions', part]) await tap(name);
}

async function hear({ speak }, ...sentences) {
  speak.mockClear();
  await tap('Listen');
  await waitFor(() =>
    expect(speak.mock.calls).toEqual(sentences.map(text => [text, { language: 'fr', rate: 1 }])),
  );
}

test('A question, its options and its correction are read in the content’s language', async () => {
  const speech = await openWithAudio();
  await open('Quiz 1');
  await hear(speech, 'Quelle est la moitié de dix ?', '1 : Deux', '2 : Cinq');
  await tap('Cinq', 'radio');
  await tap('Next');
  await tap('2/3', 'checkbox');
  await tap('See my score');
  await see(/Le dénominateur/);
  await hear(
    speech,
    'Quelles fractions valent un demi ?',
    'Bonne réponse : 2/4',
    'Bonne réponse : 3/6',
    'Le dénominateur est le double du numérateur.',
  );
});

test('A lesson can be paused and sped up, and leaving it stops the voice', async () => {
  const { speak, stop } = await openWithAudio();
  speak.mockResolvedValueOnce().mockReturnValue(new Promise(() => {}));
  await open('Start');
  for (const name of ['Listen', 'Speed × 1', 'Pause', 'Listen']) await tap(name);
  await see('Speed × 1.25');
  expect(speak.mock.calls.map(([text, { rate }]) => [text, rate])).toEqual([
    ['La moitié', 1],
    ['On partage en deux parts égales.', 1],
    ['On partage en deux parts égales.', 1.25],
  ]);
  await tap('Back');
  await waitFor(() => expect(stop).toHaveBeenCalledTimes(2));
});

test('Without a voice, the app says where to add one', async () => {
  (await openWithAudio()).hasVoice = async () => false;
  await open('Start');
  await tap('Listen');
  await see(/no voice for this language/);
});

test('A flashcard in the day’s revision is read in its set’s language', async () => {
  const id = '6f1c1f0e-3c1b-4b6e-9a55-0d5c7a1b2c3d';
  const cards = [{ id: `${id}.1`, front: 'La moitié de six ?', back: 'Trois' }];
  const speech = await openWithAudio({ studioSets: [{ id, language: 'fr', cards }] });
  await tap('Revise');
  await hear(speech, 'La moitié de six ?');
  await tap('Show the answer');
  await tap('I knew it');
  await see('1 right answer out of 1');
});
