import type { Billing } from './billing';
import type { Files } from './files';
import type { Pickers } from './pickers';
import type { Speech } from './speech';
import type { Keychain, Storage } from './storage';
import type { Connectivity, Locale, Share } from './system';
import type { Viewers } from './viewers';

/** All that the app needs from the phone. An entry point hands it in. */
export interface Device {
  /** How the phone shows among the account's signed-in devices, such as "TECNO Spark 8". */
  name: string;
  keychain: Keychain;
  storage: Storage;
  files: Files;
  connectivity: Connectivity;
  locale: Locale;
  /** A hook that gives the text size chosen in the phone's settings, where 1 is the usual one. */
  useFontScale(): number;
  pickers: Pickers;
  share: Share;
  viewers: Viewers;
  speech: Speech;
  /** Without it, the app says that buying credits is unavailable. */
  billing?: Billing;
}
