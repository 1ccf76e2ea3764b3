import { and, eq, isNull, sql } from 'drizzle-orm';
import { findCountry, type Currency } from '../../contract/countries';
import type { ErrorCode } from '../../contract/errors';
import { toMinor } from '../../contract/rules/money';
import { cleanCode } from '../../contract/rules/text';
import type { Contact } from '../accounts/contact';
import type { Context } from '../context';
import { users, type UserRow } from '../db/schema/accounts';
import { referrals, usedContacts } from '../db/schema/earnings';
import { keyedHash } from '../secrets';
import { moveEarnings } from './ledger';

export function payoutTerms(
  ctx: Context,
  { homeCountry }: UserRow,
): { country: string; currency: Currency; reward: number } | undefined {
  const country = findCountry(homeCountry);
  if (!country) return undefined;
  const { code, currency } = country;
  return {
    country: code,
    currency,
    reward: toMinor(ctx.settings[`REFERRAL_REWARD_${currency}`], currency),
  };
}

/** Many addresses reach one mailbox: any `+tag`, and at Gmail any dots. */
function mailboxOf(address: string): string {
  return address
    .replace(/(?<=.)\+.*@/, '@')
    .replace(
      /^(.*)@(gmail|googlemail)\.com$/,
      (_, name: string) => `${name.replaceAll('.', '')}@gmail.com`,
    );
}

/** Says whether this is the first account that the number or mailbox has had. */
export async function markContactUsed(
  tx: Context,
  userId: string,
  contact: Contact,
): Promise<boolean> {
  const hash = keyedHash(tx, 'used contact', mailboxOf(contact.address));
  const [first] = await tx.db
    .insert(usedContacts)
    .values({ hash, userId })
    .onConflictDoNothing()
    .returning();
  if (!first)
    await tx.db
      .update(usedContacts)
      .set({ userId, expiresAt: null })
      .where(eq(usedContacts.hash, hash));
  return !!first;
}

/** Ties a new account to its referrer. A bad code is reported, and never blocks the sign-in. */
export async function welcomeInvitee(
  tx: Context,
  invitee: { id: string; returning: boolean },
  contact: Contact,
  typedCode: string,
): Promise<ErrorCode | undefined> {
  const isFirstAccount = await markContactUsed(tx, invitee.id, contact);
  if (!typedCode) return undefined;
  const [referrer] = await tx.db
    .select()
    .from(users)
    .where(eq(users.referralCode, cleanCode(typedCode)));
  if (
    !referrer?.homeCountry ||
    referrer.holderId ||
    referrer.deletionRequestedAt ||
    referrer.suspendedAt
  )
    return 'referral_unknown';
  if (referrer.id === invitee.id || mailboxOf(referrer.email ?? '') === mailboxOf(contact.address))
    return 'referral_own';
  if (invitee.returning || !isFirstAccount) return 'referral_not_new';
  await tx.db
    .insert(referrals)
    .values({ referrerId: referrer.id, inviteeId: invitee.id, createdAt: tx.now() });
  return undefined;
}

/** Rewards the referrer, the first time that their invitee finishes a lesson. */
export async function qualifyInvitee(tx: Context, inviteeId: string): Promise<void> {
  const [waiting] = await tx.db
    .select({ id: referrals.id, referrer: users })
    .from(referrals)
    .innerJoin(users, eq(users.id, referrals.referrerId))
    .where(
      and(
        eq(referrals.inviteeId, inviteeId),
        eq(referrals.status, 'signed_up'),
        isNull(users.deletionRequestedAt),
      ),
    );
  if (!waiting) return;
  const { id, referrer } = waiting;
  const terms = payoutTerms(tx, referrer);
  if (terms?.reward)
    await moveEarnings(tx, {
      userId: referrer.id,
      delta: terms.reward,
      currency: terms.currency,
      reason: 'referral',
      sourceId: String(id),
    });
  await tx.db
    .update(referrals)
    .set({ status: 'qualified', reward: terms?.reward, qualifiedAt: tx.now() })
    .where(eq(referrals.id, id));
}

/** Marks rewards as paid, oldest first, as far as paid withdrawals cover them. */
export async function markRewardsPaid(tx: Context, referrerId: string): Promise<void> {
  await tx.db.execute(sql`
    update referrals set status = 'paid'
    from (
      select id, sum(reward) over (order by qualified_at, id) as owed
      from referrals where referrer_id = ${referrerId} and qualified_at is not null
    ) as running
    where referrals.id = running.id and status = 'qualified' and owed <= (
      select sum(amount) from withdrawals where user_id = ${referrerId} and status = 'paid'
    )`);
}
