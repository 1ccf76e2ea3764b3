import fc from 'fast-check';
import { expect, test } from 'vitest';
import { countries } from '../../contract/countries';
import { Failure } from '../../contract/errors';
import { parseContact } from '../../server/accounts/contact';

function outcome(identifier, country) {
  try {
    return parseContact({ identifier, country }).address;
  } catch (error) {
    if (error instanceof Failure) return error.code;
    throw error;
  }
}

test.each([
  ['BF', '71 48 20 93', '+22671482093'],
  ['BF', '71\u00a048\u00a020\u00a093', '+22671482093'],
  ['BF', '00226 79 48 20 93', '+22679482093'],
  ['BF', '226 71482093', '+22671482093'],
  ['BF', '(+226) 71-48-20-93', '+22671482093'],
  ['BF', '\u202a+226 71 48 20 93\u202c', '+22671482093'],
  ['BF', '06 48 20 93', '+22606482093'],
  ['BF', '+225 07 48 20 93 15', '+2250748209315'],
  ['BJ', '01 96 48 20 93', '+2290196482093'],
  ['BJ', '+229 01 55 48 20 93', '+2290155482093'],
  ['CI', '07 48 20 93 15', '+2250748209315'],
  ['CI', '05.48.20.93.15', '+2250548209315'],
  ['SN', '78 482 09 31', '+221784820931'],
  ['TG', '91 48 20 93', '+22891482093'],
  ['TG', '00228 98482093', '+22898482093'],
  ['ML', '79 48 20 93', '+22379482093'],
  ['NE', '97 48 20 93', '+22797482093'],
  ['GN', '621 48 20 93', '+224621482093'],
  ['CM', '6 77 48 20 93', '+237677482093'],
  ['GA', '074 48 20 93', '+24174482093'],
  ['CG', '06 648 20 93', '+242066482093'],
  ['TD', '63 48 20 93', '+23563482093'],
  ['CD', '082 482 0931', '+243824820931'],
])('In %s, %j is the mobile %s', (country, typed, mobile) => {
  expect(outcome(typed, country)).toBe(mobile);
});

test.each([
  ['BJ', '96 48 20 93', '+2290196482093'],
  ['GA', '07 48 20 93', '+24177482093'],
  ['GA', '06 48 20 93', '+24166482093'],
])('In %s, the retired spelling %j reaches %s', (country, typed, mobile) => {
  expect(outcome(typed, country)).toBe(mobile);
});

test.each([
  ['BF', '25 36 48 20', 'phone_landline'],
  ['CI', '27 22 44 82 09', 'phone_landline'],
  ['SN', '33 824 82 09', 'phone_landline'],
  ['BF', '71 48 20', 'phone_too_short'],
  ['BF', '071 48 20 93', 'phone_too_long'],
  ['CI', '07 48 20 93', 'phone_too_short'],
  ['GN', '62 48 20 93', 'phone_invalid'],
  ['CM', '77 48 20 93', 'phone_invalid'],
  ['ZZ', '71 48 20 93', 'phone_country_missing'],
  ['BF', 'awa@ecole', 'email_invalid'],
  ['BF', 'awa.ecole.example', 'email_invalid'],
])('In %s, %j is refused as %s', (country, typed, cause) => {
  expect(outcome(typed, country)).toBe(cause);
});

test.each([
  ' Awa@Ecole.Example ',
  'mailto:awa@ecole.example',
  'Awa Traoré <awa@ecole.example>',
  'awa @ ecole. example.',
])('%j is one mailbox', typed => {
  expect(outcome(typed)).toBe('awa@ecole.example');
});

test("Each country's example number is a mobile, however its digits are separated", () => {
  const separators = fc.infiniteStream(fc.constantFrom('', ' ', '.', '-', '\u202f', '–'));
  fc.assert(
    fc.property(fc.constantFrom(...countries), separators, (country, between) => {
      const typed = country.mobileExample.replace(/\d ?/g, ([one]) => one + between.next().value);
      const mobile = outcome(country.mobileExample, country.code);
      expect(mobile).toMatch(`+${country.dialCode}`);
      expect([outcome(typed, country.code), outcome(mobile)]).toEqual([mobile, mobile]);
    }),
  );
});

test('Any input gives a named cause, or a form that reads back as itself', () => {
  const typed = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^\+?\d{7,12}$/));
  fc.assert(
    fc.property(typed, fc.constantFrom(...countries), (identifier, { code }) => {
      const first = outcome(identifier, code);
      if (!/^(phone|email)_[a-z_]+$/.test(first)) expect(outcome(first)).toBe(first);
    }),
    { numRuns: 3000 },
  );
});
