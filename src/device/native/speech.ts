import Engine, { type VoiceOptions } from '@mhpdev/react-native-speech';
import { Platform, type EventSubscription } from 'react-native';
import type { Language } from '../../../contract/schooling';
import type { Speech } from '../speech';

const VOICE_TAGS: Record<Language, string> = { fr: 'fr-FR', en: 'en-US' };
/** Android refuses 4,000 characters at once, so longer text is cut between words. */
const UTTERANCE = /\S[\s\S]{0,3000}(?=\s|$)|\S{1,3000}/g;

let reading = new AbortController();

/** On iOS 0.5 is the usual pace, and 1 is about four times as fast. */
function engineRate(rate: number): number {
  if (Platform.OS !== 'ios') return rate;
  return rate <= 1 ? rate / 2 : 0.5 + (rate - 1) / 6;
}

/** The engine's promise says only that the text is queued; its end comes as an event. */
function utter(text: string, options: VoiceOptions, signal: AbortSignal): Promise<void> {
  let subscriptions: Pick<EventSubscription, 'remove'>[] = [];
  return new Promise<void>((resolve, reject) => {
    const queued = Engine.speak(text, options).catch(reject);
    const end = (): void => resolve();
    const ifOurs = (settle: () => void) => async (event: { id: string }) => {
      if (event.id === (await queued)) settle();
    };
    // Stopping before the first word raises no event.
    signal.addEventListener('abort', end);
    subscriptions = [
      { remove: () => signal.removeEventListener('abort', end) },
      Engine.onFinish(ifOurs(end)),
      Engine.onStopped(ifOurs(end)),
      Engine.onError(ifOurs(() => reject(new Error('The speech engine failed.')))),
    ];
  }).finally(() => subscriptions.forEach(subscription => subscription.remove()));
}

export const speech: Speech = {
  hasVoice: language =>
    Engine.getAvailableVoices(language).then(
      voices => voices.length > 0,
      // The phone has no speech engine at all.
      () => false,
    ),
  async speak(text, { language, rate }) {
    const { signal } = reading;
    const options: VoiceOptions = {
      language: VOICE_TAGS[language],
      rate: engineRate(rate),
      silentMode: 'ignore',
    };
    for (const part of text.match(UTTERANCE) ?? []) {
      if (!signal.aborted) await utter(part, options, signal);
    }
  },
  stop() {
    reading.abort();
    reading = new AbortController();
    void Engine.stop();
  },
};
