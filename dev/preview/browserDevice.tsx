import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { ReactNode } from 'react';
import type { Device } from '../../src/device';
import type { PickedFile } from '../../src/device/pickers';
import type { ViewerProps } from '../../src/device/viewers';
import { showToast } from '../../src/store/toast';
import { browserFiles } from './browserFiles';

const secrets = createAsyncStorage('keychain');
const fontScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

function pickFile(accept: string): Promise<PickedFile | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0];
      resolve(
        file
          ? {
              name: file.name,
              sizeBytes: file.size,
              appendTo: (form, field) => form.append(field, file),
              discard: () => Promise.resolve(),
            }
          : null,
      );
    };
    input.click();
  });
}

function Frame({ uri, label }: ViewerProps): ReactNode {
  return (
    <iframe title={label} src={uri} referrerPolicy="no-referrer" style={{ flex: 1, border: 0 }} />
  );
}

/** Stands in for the phone with what a browser has. */
export const browserDevice: Device = {
  name: 'Browser preview',
  storage: createAsyncStorage('storage'),
  keychain: { get: secrets.getItem, set: secrets.setItem, remove: secrets.removeItem },
  files: browserFiles,
  connectivity: {
    subscribe(listener) {
      const listening = new AbortController();
      addEventListener('online', () => listener(true), listening);
      addEventListener('offline', () => listener(false), listening);
      return () => listening.abort();
    },
  },
  locale: {
    languages: navigator.languages.map(tag => tag.slice(0, 2)),
    region: navigator.language.slice(3, 5),
  },
  useFontScale: () => fontScale,
  pickers: {
    photo: () => pickFile('image/jpeg,image/png'),
    document: () => pickFile('application/pdf,image/jpeg,image/png'),
  },
  share: {
    text: async message => showToast(message),
    file: async ({ uri, name }) =>
      Object.assign(document.createElement('a'), { href: uri, download: name }).click(),
  },
  viewers: { WebPage: Frame, Pdf: Frame },
  speech: {
    hasVoice: async language =>
      speechSynthesis.getVoices().some(voice => voice.lang.startsWith(language)),
    speak: (text, { language, rate }) =>
      new Promise(resolve => {
        const ended = (): void => resolve();
        speechSynthesis.speak(
          Object.assign(new SpeechSynthesisUtterance(text), {
            lang: language,
            rate,
            onend: ended,
            onerror: ended,
          }),
        );
      }),
    stop: () => speechSynthesis.cancel(),
  },
};
