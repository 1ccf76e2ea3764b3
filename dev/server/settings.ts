import { getCountries } from 'libphonenumber-js/max';
import { readSettings, type Settings } from '../../server/settings';

export function devSettings(environment: Record<string, string | undefined>): Settings {
  return readSettings({
    SECRET: 'a secret for development, never for production',
    OPERATOR_NAME: 'Lonsira (démo)',
    OPERATOR_ADDRESS: 'Adresse de démonstration, Ouagadougou',
    OPERATOR_EMAIL: 'aide@lonsira.example',
    SMS_EXTRA_COUNTRIES: getCountries().join(),
    LOG_LEVEL: 'warn',
    ...environment,
  });
}
