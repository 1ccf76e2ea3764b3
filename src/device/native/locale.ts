import { getCountry, getLocales } from 'react-native-localize';
import type { Locale } from '../system';

/** Read on each use, since Android changes language without restarting the app. */
export const locale: Locale = {
  get languages() {
    return getLocales().map(({ languageCode }) => languageCode);
  },
  get region() {
    return getCountry();
  },
};
