// Hermes has no Intl.PluralRules, and French would print "0 crédits".
import i18next from 'i18next';
import 'intl-pluralrules';
import { initReactI18next } from 'react-i18next';
import { Failure } from '../../contract/errors';
import en from '../locales/en';
import fr from '../locales/fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof fr };
  }
}

void i18next.use(initReactI18next).init({
  resources: { fr: { translation: fr }, en: { translation: en } },
  lng: 'fr',
  fallbackLng: 'fr',
  initAsync: false,
  // React Native draws text as text, so nothing needs escaping.
  interpolation: { escapeValue: false },
});

/** A failure in the user's words. A code from a newer server gets the general wording. */
export function failureText(error: unknown): string {
  if (!(error instanceof Failure)) {
    console.error(error);
    return i18next.t('errors.unexpected');
  }
  return i18next.t([`errors.${error.code}`, 'errors.unexpected'], { replace: error.details });
}

export default i18next;
