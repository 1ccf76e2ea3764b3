import { and, eq, inArray, lte, sql, type SQL } from 'drizzle-orm';
import type { Tokens } from '../../contract/api/accounts';
import { Failure } from '../../contract/errors';
import { limits } from '../../contract/limits';
import { DAY, HOUR, MINUTE } from '../../contract/time';
import { afterCommit, fromNow, type Context } from '../context';
import { one, prepared } from '../db/rows';
import { sessions, users, type SessionRow, type UserRow } from '../db/schema/accounts';
import { readToken, signToken } from './tokens';
import { updateUser } from './users';

export interface SignedIn {
  user: UserRow;
  session: SessionRow;
}

const REFRESH_LIFETIME = 365 * DAY;

async function issueTokens(ctx: Context, { id: sid, generation }: SessionRow): Promise<Tokens> {
  return {
    accessToken: await signToken(
      ctx,
      'access',
      { sid },
      fromNow(ctx, limits.accessTokenMinutes * MINUTE),
    ),
    refreshToken: await signToken(
      ctx,
      'refresh',
      { sid, generation: generation + 1 },
      fromNow(ctx, REFRESH_LIFETIME),
    ),
  };
}

export async function openSession(
  ctx: Context,
  userId: string,
  deviceName: string,
  openedBy?: string,
): Promise<Tokens> {
  const session = await ctx.db
    .insert(sessions)
    .values({ userId, deviceName, openedBy, createdAt: ctx.now(), seenAt: ctx.now() })
    .returning()
    .then(one);
  return issueTokens(ctx, session);
}

/** A refresh token works until its successor is used, since the reply that held it may be lost. */
export async function refreshSession(ctx: Context, refreshToken: string): Promise<Tokens> {
  const claims = await readToken(ctx, 'refresh', refreshToken);
  if (!claims) throw new Failure('session_ended');
  const [session] = await ctx.db
    .update(sessions)
    .set({ generation: claims.generation })
    .where(and(eq(sessions.id, claims.sid), lte(sessions.generation, claims.generation)))
    .returning();
  if (session) return issueTokens(ctx, session);
  await endSessions(ctx, eq(sessions.id, claims.sid));
  throw new Failure('session_ended');
}

export async function endSessions(ctx: Context, ...which: [SQL, ...SQL[]]): Promise<void> {
  const ended = await ctx.db
    .delete(sessions)
    .where(and(...which))
    .returning();
  if (ended.length > 0)
    await endSessions(
      ctx,
      inArray(
        sessions.openedBy,
        ended.map(({ id }) => id),
      ),
    );
  afterCommit(ctx, () => ended.forEach(({ id }) => ctx.live.in(id).disconnectSockets(true)));
}

export async function suspendUser(ctx: Context, userId: string): Promise<void> {
  await updateUser(ctx, userId, { suspendedAt: ctx.now() });
  await endSessions(ctx, eq(sessions.userId, userId));
}

const sessionWithUser = prepared(db =>
  db
    .select({ user: users, session: sessions })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.id, sql.placeholder('id')))
    .prepare('session_with_user'),
);

export async function readSession(ctx: Context, id: string | undefined): Promise<SignedIn> {
  const [signedIn] = id ? await sessionWithUser(ctx.db).execute({ id }) : [];
  if (!signedIn || signedIn.user.suspendedAt || signedIn.user.deletionRequestedAt)
    throw new Failure('unauthorized');
  return signedIn;
}

/** Reads the session on every request, so that signing out takes effect at once. */
export async function authenticate(ctx: Context, accessToken: string): Promise<SignedIn> {
  const claims = await readToken(ctx, 'access', accessToken);
  const signedIn = await readSession(ctx, claims?.sid);
  const { user, session } = signedIn;
  if (session.seenAt < fromNow(ctx, -12 * HOUR)) {
    await ctx.db.update(sessions).set({ seenAt: ctx.now() }).where(eq(sessions.id, session.id));
    await updateUser(ctx, user.id, { activeAt: ctx.now() });
    if (user.holderId) await updateUser(ctx, user.holderId, { activeAt: ctx.now() });
  }
  return signedIn;
}
