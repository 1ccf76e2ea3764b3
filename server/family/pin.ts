import { eq } from 'drizzle-orm';
import { Failure } from '../../contract/errors';
import { limits } from '../../contract/limits';
import { DAY, HOUR } from '../../contract/time';
import { withCode } from '../accounts/codes';
import { parseContact, type Contact } from '../accounts/contact';
import type { SignedIn } from '../accounts/sessions';
import { lockUser, readUser, updateUser } from '../accounts/users';
import { announceChange } from '../chat/audience';
import { fromNow, type Context } from '../context';
import { countUse, uncountUse } from '../counters';
import { sessions, type SessionRow, type UserRow } from '../db/schema/accounts';
import { keyedHash } from '../secrets';

const PAUSE_AFTER_RESET = 72 * HOUR;

function pinHash(ctx: Context, userId: string, pin: string): string {
  return keyedHash(ctx, `pin ${userId}`, pin);
}

async function markProven(ctx: Context, session: SessionRow, user: UserRow): Promise<UserRow> {
  await ctx.db.update(sessions).set({ pinId: user.pinId }).where(eq(sessions.id, session.id));
  return user;
}

export async function setPin(tx: Context, caller: SignedIn, pin: string | null): Promise<UserRow> {
  const { id } = caller.user;
  return markProven(
    tx,
    caller.session,
    await updateUser(tx, id, {
      pinHash: pin && pinHash(tx, id, pin),
      pinId: pin && crypto.randomUUID(),
    }),
  );
}

export async function provePin(ctx: Context, user: UserRow, pin: string): Promise<void> {
  if (!user.pinId) return;
  // By PIN, so that a new one doesn't inherit the misses on a forgotten one.
  const key = `pin:${user.pinId}`;
  if ((await countUse(ctx, key, DAY)) > limits.wrongPinsPerDay) throw new Failure('too_many_pins');
  if (user.pinHash !== pinHash(ctx, user.id, pin)) throw new Failure('pin_wrong');
  await uncountUse(ctx, key);
}

export async function checkPin(
  ctx: Context,
  { user, session }: SignedIn,
  pin: string,
): Promise<UserRow> {
  await provePin(ctx, user, pin);
  await markProven(ctx, session, user);
  // Its socket heard no message until now.
  await announceChange(ctx, user.id);
  return user;
}

export async function holderContact(ctx: Context, user: UserRow): Promise<Contact> {
  const { phone, email } = await readUser(ctx, user.holderId ?? user.id);
  return parseContact({ identifier: phone ?? email ?? '' });
}

export function dropForgottenPin(ctx: Context, user: UserRow): Promise<UserRow> {
  const pause = user.pinId && !user.holderId && { pausedUntil: fromNow(ctx, PAUSE_AFTER_RESET) };
  return updateUser(ctx, user.id, { pinHash: null, pinId: null, ...pause });
}

export async function resetPin(ctx: Context, user: UserRow, code: string): Promise<UserRow> {
  const { address } = await holderContact(ctx, user);
  return withCode(ctx, address, code, async tx => {
    await announceChange(tx, user.id);
    return dropForgottenPin(tx, await lockUser(tx, user.id));
  });
}
