import type { A11y } from '../../contract/api/accounts';
import { languages, type Language } from '../../contract/schooling';
import type { Locale } from '../device/system';

/** The phone's own settings. Once someone signs in, their language and `a11y` take over. */
export interface Preferences {
  language: Language;
  a11y: A11y;
  appearance: 'system' | 'light' | 'dark';
  textOnly: boolean;
  speechRate: number;
}

export function defaultPreferences(locale: Locale): Preferences {
  const spoken = locale.languages.find((code): code is Language =>
    languages.some(ours => ours === code),
  );
  return {
    language: spoken ?? 'fr',
    a11y: { largeText: false, highContrast: false, audio: false, extraTime: false },
    appearance: 'system',
    textOnly: false,
    speechRate: 1,
  };
}
