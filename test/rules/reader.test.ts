import { setImmediate as settled } from 'node:timers/promises';
import { beforeEach, expect, test } from 'vitest';
import { Reader } from '../../src/services/reader';

const TEXT = 'Il reste 2.5 litres. Combien ?\n\nRéponds.';
let engine, reader, rate;

beforeEach(() => {
  rate = 1;
  engine = {
    said: [],
    hasVoice: async language => language === 'fr',
    speak: (text, options) =>
      new Promise((end, fail) => engine.said.push({ text, ...options, end, fail })),
    stop: () => engine.said.at(-1)?.end(),
  };
  reader = new Reader(engine, () => rate);
});

const heard = () => engine.said.map(({ text }) => text);
const playing = () => reader.state.getState().playing;

function play(text) {
  void reader.play(text, 'fr');
  return settled();
}

function endSentence() {
  engine.said.at(-1).end();
  return settled();
}

test('A text is read sentence by sentence, each at the speed then chosen, and can be heard again', async () => {
  await play(TEXT);
  rate = 1.5;
  while (playing()) await endSentence();
  await play(TEXT);
  expect(engine.said).toMatchObject([
    { text: 'Il reste 2.5 litres.', language: 'fr', rate: 1 },
    { text: 'Combien ?', rate: 1.5 },
    { text: 'Réponds.' },
    { text: 'Il reste 2.5 litres.' },
  ]);
});

test('After a pause, reading carries on from the sentence that was cut', async () => {
  await play(TEXT);
  await endSentence();
  reader.pause();
  await settled();
  expect([playing(), heard().length]).toEqual([false, 2]);
  await play(TEXT);
  expect(heard().slice(1)).toEqual(['Combien ?', 'Combien ?']);
});

test('Another text silences the first', async () => {
  await play(TEXT);
  await play('Autre chose.');
  expect(playing()).toBe(true);
  await endSentence();
  expect(heard()).toEqual(['Il reste 2.5 litres.', 'Autre chose.']);
});

test('Paused while the engine starts, it says nothing', async () => {
  const reading = reader.play(TEXT, 'fr');
  reader.pause();
  await reading;
  expect(heard()).toEqual([]);
});

test('A voice that is missing, or listed but unable to speak, is reported', async () => {
  await expect(reader.play(TEXT, 'en')).rejects.toThrow('voice_missing');
  engine.speak = () => Promise.reject(new Error('network'));
  await expect(reader.play(TEXT, 'fr')).rejects.toThrow('voice_missing');
  expect(playing()).toBe(false);
});

test('An engine that fails because it was stopped is not taken for a missing voice', async () => {
  engine.stop = () => engine.said.at(-1).fail(new Error('interrupted'));
  const reading = reader.play(TEXT, 'fr');
  await settled();
  reader.pause();
  await expect(reading).resolves.toBeUndefined();
});
