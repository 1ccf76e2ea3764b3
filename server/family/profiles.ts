import { and, eq, type SQL } from 'drizzle-orm';
import type { ProfileEdit, Tokens } from '../../contract/api/accounts';
import type { DebitRequest } from '../../contract/api/credits';
import { Failure } from '../../contract/errors';
import { limits } from '../../contract/limits';
import { openSession, type SignedIn } from '../accounts/sessions';
import { createUser, lockUser, readUser, updateUser } from '../accounts/users';
import type { Context } from '../context';
import { debit, moveCredits } from '../credits/ledger';
import { one } from '../db/rows';
import { sessions, users, type UserRow } from '../db/schema/accounts';
import { creditTxns } from '../db/schema/credits';

export function profilesOf(ctx: Context, holderId: string, which?: SQL): Promise<UserRow[]> {
  return ctx.db
    .select()
    .from(users)
    .where(and(eq(users.holderId, holderId), which))
    .orderBy(users.seat);
}

export function ownProfile(ctx: Context, caller: SignedIn, id: string): Promise<UserRow> {
  return profilesOf(ctx, caller.user.id, eq(users.id, id)).then(one);
}

/** The holder's record carries the count, which tells their other phones to look. */
async function recountFamily(tx: Context, holderId: string): Promise<void> {
  await updateUser(tx, holderId, { profileCount: (await profilesOf(tx, holderId)).length });
}

export async function addProfile(
  tx: Context,
  holderId: string,
  profile: ProfileEdit,
): Promise<UserRow> {
  const { country, homeCountry, language } = await lockUser(tx, holderId);
  const taken = (await profilesOf(tx, holderId)).map(({ seat }) => seat);
  const seat = Array.from({ length: limits.profilesPerHolder }, (_, index) => index + 1).find(
    free => !taken.includes(free),
  );
  if (!seat) throw new Failure('family_full', { limit: limits.profilesPerHolder });
  const added = await createUser(tx, {
    country,
    language,
    ...profile,
    homeCountry,
    holderId,
    seat,
  });
  await recountFamily(tx, holderId);
  return added;
}

/** A profile's sign-in ends with the holder's sign-in that opened it. */
export async function openProfile(
  ctx: Context,
  { session }: SignedIn,
  user: UserRow,
): Promise<Tokens & { user: UserRow }> {
  if (user.suspendedAt) throw new Failure('account_suspended');
  return { ...(await openSession(ctx, user.id, session.deviceName, session.id)), user };
}

export async function giveCredits(
  tx: Context,
  holderId: string,
  profileId: string,
  request: DebitRequest,
): Promise<UserRow> {
  const holder = await lockUser(tx, holderId);
  await profilesOf(tx, holderId, eq(users.id, profileId)).then(one);
  const { requestId, expectedCost: credits } = request;
  const repeated = await tx.db.$count(
    creditTxns,
    and(
      eq(creditTxns.userId, profileId),
      eq(creditTxns.requestId, requestId),
      eq(creditTxns.reason, 'gift'),
    ),
  );
  if (repeated) return holder;
  await debit(tx, holder, request, { cost: credits, reason: 'gift' });
  await moveCredits(tx, { userId: profileId, requestId, delta: credits, reason: 'gift' });
  return readUser(tx, holderId);
}

/** Takes a profile out of its family, with all that it has. It does nothing to anyone else. */
export async function leaveFamily(tx: Context, { id, holderId }: UserRow): Promise<void> {
  if (!holderId) return;
  await lockUser(tx, holderId);
  await updateUser(tx, id, { holderId: null, seat: 0 });
  await tx.db.update(sessions).set({ openedBy: null }).where(eq(sessions.userId, id));
  await recountFamily(tx, holderId);
}
