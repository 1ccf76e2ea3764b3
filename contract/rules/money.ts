import type { Currency } from '../countries';
import { Failure } from '../errors';
import { limits } from '../limits';

const currencyFacts: Record<Currency, { sign: string; minorUnits: number }> = {
  XOF: { sign: 'F CFA', minorUnits: 1 },
  XAF: { sign: 'FCFA', minorUnits: 1 },
  GNF: { sign: 'GNF', minorUnits: 1 },
  CDF: { sign: 'FC', minorUnits: 100 },
};

export function toMinor(whole: number, currency: Currency): number {
  return whole * currencyFacts[currency].minorUnits;
}

export function toWhole(minor: number, currency: Currency): number {
  return minor / currencyFacts[currency].minorUnits;
}

export function formatMoney(minor: number, currency: Currency, language: string): string {
  return `${toWhole(minor, currency).toLocaleString(language)} ${currencyFacts[currency].sign}`.replace(
    /\s/g,
    '\u00a0',
  );
}

/** Reads "2 000", "2.000", "2000 F" and the like, into minor units. */
export function parseAmount(typed: string, currency: Currency): number {
  const number = typed
    .toLowerCase()
    .replace(/[\s'’]/g, '')
    .replace(/^[−–]/, '-')
    .replace(/((francs?|frs?|f)\.?)?(cfa|fc|fg|xof|xaf|gnf|cdf)?\.?$/, '')
    // No currency here has three decimals, so such a separator groups thousands.
    .replace(/^-?[1-9]\d{0,2}([.,])\d{3}(\1\d{3})*(?!\d)/, grouped => grouped.replace(/[.,]/g, ''))
    .replace(',', '.');
  if (!/^[-+]?\d+(\.\d+)?$/.test(number)) throw new Failure('amount_unreadable');
  return toMinor(Number(number), currency);
}

/** The form and the server both hold a withdrawal to this. */
export function checkWithdrawalAmount(minor: number, currency: Currency, earnings: number): void {
  const whole = toWhole(minor, currency);
  if (whole < 0) throw new Failure('amount_negative');
  if (whole > limits.largestWithdrawal) throw new Failure('amount_huge');
  if (!Number.isInteger(whole)) throw new Failure('amount_fractional');
  if (whole < limits.smallestWithdrawal) throw new Failure('amount_below_minimum');
  if (minor > earnings) throw new Failure('amount_above_earnings');
}
