import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  validatePhoneNumberLength,
  type PhoneNumber,
} from 'libphonenumber-js/max';
import { z } from 'zod';
import { Failure, type ErrorCode } from '../../contract/errors';

export interface Mobile {
  kind: 'phone';
  /** In E.164 form. */
  address: string;
  country: string;
  nationalNumber: string;
}

export type Contact = Mobile | { kind: 'email'; address: string; country?: undefined };

/** Gives every spelling of a number or an e-mail address the same form. */
export function parseContact({
  identifier,
  country,
}: {
  identifier: string;
  country?: string;
}): Contact {
  return /[@a-z]/i.test(identifier)
    ? { kind: 'email', address: parseEmail(identifier) }
    : parseMobile(identifier, country);
}

/** Drops spaces of every width, and the invisible marks that come with pasted contacts. */
function squeeze(typed: string): string {
  return typed.normalize('NFKC').replace(/[\s\p{Cf}]/gu, '');
}

export function parseEmail(typed: string): string {
  const address = squeeze(typed)
    .toLowerCase()
    .replace(/^mailto:|^.*<|[>.,;]+$/g, '');
  if (!z.email().safeParse(address).success) throw new Failure('email_invalid');
  return address;
}

const lengthFailures: Record<string, ErrorCode> = {
  TOO_SHORT: 'phone_too_short',
  TOO_LONG: 'phone_too_long',
  INVALID_COUNTRY: 'phone_country_missing',
};

export function parseMobile(typed: string, country: string = ''): Mobile {
  const digits = squeeze(typed)
    .replace(/[\p{Pd}().,/]/gu, '')
    .replace(/^\+?00/, '+');
  const options = {
    defaultCountry: isSupportedCountry(country) ? country : undefined,
    extract: false,
  };
  const parsed = parsePhoneNumberFromString(digits, options);
  const number = parsed && parsePhoneNumberFromString(inCurrentPlan(parsed));
  if (!number?.isValid() || !number.country) {
    throw new Failure(
      lengthFailures[validatePhoneNumberLength(digits, options) ?? ''] ?? 'phone_invalid',
    );
  }
  if (!number.getType()?.includes('MOBILE')) throw new Failure('phone_landline');
  return {
    kind: 'phone',
    address: number.number,
    country: number.country,
    nationalNumber: number.nationalNumber,
  };
}

/** Repairs the retired spellings that have only one possible meaning. */
function inCurrentPlan({ number }: PhoneNumber): string {
  return (
    number
      // Benin's numbers gained 01 in 2024.
      .replace(/^\+229([2-9]\d{7})$/, '+22901$1')
      // Gabon's 02, 05 and 06 became 062, 065 and 066 in 2019; its 04 and 07 became 074 and 077.
      .replace(/^\+2410?([256]\d{6})$/, '+2416$1')
      .replace(/^\+2410?([47]\d{6})$/, '+2417$1')
  );
}
