import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { currencies } from '../../contract/countries';
import {
  checkWithdrawalAmount,
  formatMoney,
  parseAmount,
  toMinor,
} from '../../contract/rules/money';

/** What the Withdraw form makes of a typed amount: minor units, or the reason against it. */
function judge(typed, currency = 'XOF', earnings = 5000) {
  try {
    const amount = parseAmount(typed, currency);
    checkWithdrawalAmount(amount, currency, earnings);
    return amount;
  } catch (error) {
    return error.code;
  }
}

describe('a typed amount', () => {
  test.each([
    '2000',
    '2 000',
    '2000 F',
    ' 2000f ',
    '2\u00a0000',
    '2\u202f000\u00a0F CFA',
    '2.000',
    '2,000',
    '2’000',
    '2000 FCFA',
    '2000 Frs.',
    '2000 francs CFA',
    '2.000,00',
    '2,000.00',
    '02000',
  ])('“%s” means 2,000', typed => {
    expect(judge(typed)).toBe(2000);
  });

  test.each([
    ['-2000', 'amount_negative'],
    ['−2 000', 'amount_negative'],
    ['2000,5', 'amount_fractional'],
    ['2,000.50', 'amount_fractional'],
    ['10 000 001', 'amount_huge'],
    ['999', 'amount_below_minimum'],
    ['0', 'amount_below_minimum'],
    ['5001', 'amount_above_earnings'],
    ['', 'amount_unreadable'],
    ['F', 'amount_unreadable'],
    ['deux mille', 'amount_unreadable'],
    ['2e3', 'amount_unreadable'],
    ['0x7d0', 'amount_unreadable'],
    ['2000 €', 'amount_unreadable'],
    ['2.00.0', 'amount_unreadable'],
  ])('“%s” is refused as %s', (typed, code) => {
    expect(judge(typed)).toBe(code);
  });

  test('too long to be a number is called huge', () => {
    expect(judge('9'.repeat(400))).toBe('amount_huge');
  });

  test('may be exactly the minimum, or all the earnings', () => {
    expect([judge('1000'), judge('5000')]).toEqual([1000, 5000]);
  });

  test('in Congolese francs counts centimes, with a minimum of 100,000 of them', () => {
    expect(['1 000 FC', '999', '1000,50'].map(typed => judge(typed, 'CDF', 1e6))).toEqual([
      100_000,
      'amount_below_minimum',
      'amount_fractional',
    ]);
  });

  test('is a whole sum within the limits or has a reason against it, whatever is typed', () => {
    const keys = fc.string({ unit: fc.constantFrom(...'0001259 .,-+eF'), maxLength: 9 });
    fc.assert(
      fc.property(keys, typed => {
        const verdict = judge(typed, 'XOF', 50_000);
        if (typeof verdict !== 'number') return /^amount_/.test(verdict);
        return Number.isInteger(verdict) && verdict >= 1000 && verdict <= 50_000;
      }),
      { numRuns: 2000 },
    );
  });
});

describe('a shown amount', () => {
  test.each([
    [2000, 'XOF', 'fr', '2 000 F CFA'],
    [2000, 'XAF', 'en', '2,000 FCFA'],
    [3500, 'GNF', 'fr', '3 500 GNF'],
    [100_000, 'CDF', 'fr', '1 000 FC'],
  ])(
    'of %i %s in %s reads “%s” and never breaks across lines',
    (minor, currency, language, text) => {
      expect(formatMoney(minor, currency, language)).toBe(text.replaceAll(' ', '\u00a0'));
    },
  );

  test('can be typed back, in each currency and language', () => {
    fc.assert(
      fc.property(
        fc.nat(10_000_000),
        fc.constantFrom(...currencies),
        fc.constantFrom('fr', 'en'),
        (whole, currency, language) => {
          const minor = toMinor(whole, currency);
          expect(parseAmount(formatMoney(minor, currency, language), currency)).toBe(minor);
        },
      ),
      { numRuns: 500 },
    );
  });
});
