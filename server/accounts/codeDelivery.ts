import { findCountry } from '../../contract/countries';
import { Failure, type ErrorCode } from '../../contract/errors';
import { limits } from '../../contract/limits';
import type { Language } from '../../contract/schooling';
import { DAY, HOUR } from '../../contract/time';
import { gatewayFailed, type Context } from '../context';
import { countUse, uncountUse } from '../counters';
import { keyedHash } from '../secrets';
import { issueCode } from './codes';
import type { Contact, Mobile } from './contact';
import { findByContact } from './users';

/** The rest of a country's daily SMS is kept for numbers that already have an account. */
const NEWCOMERS_SHARE = 0.8;

/** In GSM-7 characters alone, so that it is one SMS and arrives intact. */
export function codeMessage(code: string, language: Language): { subject: string; text: string } {
  const { codeMinutes } = limits;
  return language === 'fr'
    ? {
        subject: 'Votre code Lonsira',
        text: `${code} est votre code Lonsira. Il expire dans ${codeMinutes} minutes. Ne le donnez à personne.`,
      }
    : {
        subject: 'Your Lonsira code',
        text: `${code} is your Lonsira code. It expires in ${codeMinutes} minutes. Don't give it to anyone.`,
      };
}

/** Runs `send` within the limits on codes. A code that wasn't sent counts against none. */
export async function withinCodeLimits<T>(
  ctx: Context,
  destination: string,
  callerAddress: string,
  send: () => Promise<T>,
): Promise<T> {
  const quotas: [subject: string, windowMs: number, limit: number, refusal: ErrorCode][] = [
    [callerAddress, HOUR, limits.codesPerAddressPerHour, 'too_many_requests'],
    [destination, DAY, limits.codesPerDay, 'too_many_codes_day'],
    [destination, HOUR, limits.codesPerHour, 'too_many_codes_hour'],
  ];
  const counted: string[] = [];
  try {
    for (const [subject, windowMs, limit, refusal] of quotas) {
      const key = keyedHash(ctx, refusal, subject);
      counted.push(key);
      if ((await countUse(ctx, key, windowMs)) > limit) throw new Failure(refusal, { limit });
    }
    return await send();
  } catch (error) {
    await Promise.all(counted.map(key => uncountUse(ctx, key)));
    throw error;
  }
}

export function sendCode(
  ctx: Context,
  contact: Contact,
  language: Language,
  callerAddress: string,
): Promise<{ membersOnly: boolean }> {
  return withinCodeLimits(ctx, contact.address, callerAddress, async () => {
    if (contact.kind === 'phone') return textCode(ctx, contact, language);
    await issueCode(ctx, contact.address, code => mailCode(ctx, contact.address, code, language));
    return { membersOnly: false };
  });
}

export async function mailCode(
  ctx: Context,
  to: string,
  code: string,
  language: Language,
): Promise<void> {
  const { mail } = ctx.gateways;
  if (!mail) throw new Failure('mail_unavailable');
  await mail
    .send({ to, ...codeMessage(code, language) })
    .catch(gatewayFailed(ctx, 'mail_unavailable'));
}

async function textCode(
  ctx: Context,
  mobile: Mobile,
  language: Language,
): Promise<{ membersOnly: boolean }> {
  const { SMS_EXTRA_COUNTRIES, SMS_DAILY_BUDGET } = ctx.settings;
  const { sms } = ctx.gateways;
  if (!sms) throw new Failure('sms_unavailable');
  if (!findCountry(mobile.country) && !SMS_EXTRA_COUNTRIES.includes(mobile.country))
    throw new Failure('sms_country_unsupported');

  const budgetKey = `sms:${mobile.country}`;
  const spent = await countUse(ctx, budgetKey, DAY - (ctx.now().getTime() % DAY));
  const membersOnly = spent > SMS_DAILY_BUDGET * NEWCOMERS_SHARE;
  let sent = false;
  try {
    if (spent > SMS_DAILY_BUDGET) throw new Failure('sms_budget_spent');
    await issueCode(ctx, mobile.address, async code => {
      if (membersOnly && !(await findByContact(ctx, mobile))) return;
      const { text } = codeMessage(code, language);
      await sms.send({ to: mobile.address, text }).catch(gatewayFailed(ctx, 'sms_unavailable'));
      sent = true;
    });
    return { membersOnly };
  } finally {
    if (!sent) await uncountUse(ctx, budgetKey);
  }
}
