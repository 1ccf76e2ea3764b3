import { expect, test } from 'vitest';
import { countries } from '../../contract/countries';
import { findWallet, walletsIn } from '../../contract/wallets';

const walletsFor = (country, number) =>
  walletsIn(country)
    .filter(({ prefix }) => prefix?.test(number) ?? true)
    .map(({ id }) => id);

test.each(countries.map(({ code }) => code))(
  '%s has distinct wallets, and MTN goes by one id',
  code => {
    const wallets = walletsIn(code);
    expect(wallets.length).toBeGreaterThan(1);
    expect(wallets.map(({ id }) => findWallet(code, id))).toEqual(wallets);
    expect(wallets.find(({ name }) => name.includes('MTN'))).toBe(findWallet(code, 'mtn'));
  },
);

test('a wallet is offered only in the countries where it works', () => {
  expect(findWallet('BF', 'mtn')).toBeUndefined();
  expect(walletsIn('FR')).toEqual([]);
});

test.each([
  ['BF', '76123456', ['orange', 'wave']],
  ['BF', '05123456', ['orange', 'wave']],
  ['BF', '44123456', ['orange', 'wave']],
  ['BF', '70123456', ['moov', 'wave']],
  ['BF', '01123456', ['moov', 'wave']],
  ['BF', '78123456', ['telecel', 'wave']],
  ['CI', '0512345678', ['mtn', 'wave']],
  ['CI', '0712345678', ['orange', 'wave']],
  ['ML', '94123456', ['orange', 'wave']],
  ['ML', '95123456', ['moov', 'wave']],
  ['ML', '50123456', ['wave']],
  ['NE', '96123456', ['airtel']],
  ['NE', '94123456', ['moov']],
  ['NE', '90123456', ['zamani']],
  ['GN', '622123456', ['orange']],
  ['GN', '655123456', []],
  ['GA', '77123456', ['airtel']],
  ['GA', '62123456', ['moov']],
  ['CG', '061234567', ['mtn']],
  ['CG', '041234567', ['airtel']],
  ['TD', '66123456', ['airtel']],
  ['TD', '99123456', ['moov']],
  ['CD', '812345678', ['vodacom']],
  ['CD', '892345678', ['orange']],
  ['CD', '902345678', ['africell']],
])('in %s, %s can be paid through %j', (country, number, wallets) => {
  expect(walletsFor(country, number)).toEqual(wallets);
});

test.each([
  ['BJ', '0197123456'],
  ['SN', '771234567'],
  ['TG', '90123456'],
  ['CM', '671234567'],
])('numbers are portable in %s, so %s can be paid through any wallet', (country, number) => {
  expect(walletsFor(country, number)).toHaveLength(walletsIn(country).length);
});
