import type { Tokens, Verification } from '../../contract/api/accounts';
import { Failure } from '../../contract/errors';
import { limits } from '../../contract/limits';
import { DAY } from '../../contract/time';
import { fromNow, type Context } from '../context';
import type { UserRow } from '../db/schema/accounts';
import { withCode } from './codes';
import { parseContact, type Contact } from './contact';
import { openSession } from './sessions';
import { createUser, findByContact, updateUser } from './users';

/** Operators give unused numbers to new customers, so an SMS alone stops being proof. */
export function needsSecondProof(ctx: Context, user: UserRow, contact: Contact): boolean {
  return contact.kind === 'phone' && user.activeAt < fromNow(ctx, -limits.dormantDays * DAY);
}

export function signIn(
  ctx: Context,
  request: Verification,
): Promise<Tokens & { user: UserRow; isNew: boolean }> {
  const contact = parseContact(request);
  return withCode(ctx, contact.address, request.code, async tx => {
    const user =
      (await returningUser(tx, contact, request.startFresh)) ??
      (await createUser(tx, {
        [contact.kind]: contact.address,
        country: contact.country,
        language: request.language,
      }));
    return { ...(await openSession(tx, user.id, request.deviceName)), user, isNew: !user.role };
  });
}

async function returningUser(
  tx: Context,
  contact: Contact,
  startFresh: boolean,
): Promise<UserRow | undefined> {
  const user = await findByContact(tx, contact);
  if (!user) return undefined;
  if (needsSecondProof(tx, user, contact)) {
    if (!startFresh) throw new Failure('account_dormant');
    await updateUser(tx, user.id, { phone: null, formerPhone: user.phone });
    return undefined;
  }
  if (user.suspendedAt) throw new Failure('account_suspended');
  return updateUser(tx, user.id, { activeAt: tx.now() });
}
