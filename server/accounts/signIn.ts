import type { Tokens, Verification } from '../../contract/api/accounts';
import { Failure, type ErrorCode } from '../../contract/errors';
import { limits } from '../../contract/limits';
import { DAY } from '../../contract/time';
import { fromNow, type Context } from '../context';
import type { UserRow } from '../db/schema/accounts';
import { welcomeInvitee } from '../earnings/referrals';
import { withCode } from './codes';
import { parseContact, type Contact } from './contact';
import { openSession } from './sessions';
import { createUser, findByContact, updateUser } from './users';

/** Operators give unused numbers to new customers, so an SMS alone stops being proof. */
export function isDormant(ctx: Context, user: UserRow): boolean {
  return user.activeAt < fromNow(ctx, -limits.dormantDays * DAY);
}

export function signIn(
  ctx: Context,
  request: Verification,
): Promise<Tokens & { user: UserRow; isNew: boolean; referralRefusal?: ErrorCode }> {
  const contact = parseContact(request);
  return withCode(ctx, contact.address, request.code, async tx => {
    const returning = await returningUser(tx, contact, request.startFresh);
    const user =
      returning ??
      (await createUser(tx, {
        [contact.kind]: contact.address,
        country: contact.country,
        language: request.language,
      }));
    const referralRefusal = await welcomeInvitee(
      tx,
      { id: user.id, returning: !!returning },
      contact,
      request.referralCode,
    );
    return {
      ...(await openSession(tx, user.id, request.deviceName)),
      user,
      isNew: !user.role,
      referralRefusal,
    };
  });
}

async function returningUser(
  tx: Context,
  contact: Contact,
  startFresh: boolean,
): Promise<UserRow | undefined> {
  const user = await findByContact(tx, contact);
  if (!user) return undefined;
  if (contact.kind === 'phone' && isDormant(tx, user)) {
    if (!startFresh) throw new Failure('account_dormant');
    await updateUser(tx, user.id, { phone: null, formerPhone: user.phone });
    return undefined;
  }
  if (user.suspendedAt) throw new Failure('account_suspended');
  return updateUser(tx, user.id, { activeAt: tx.now() });
}
