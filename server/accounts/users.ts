import { and, eq, isNull } from 'drizzle-orm';
import type { ProfileEdit } from '../../contract/api/accounts';
import { laterFields } from '../../contract/rules/merging';
import type { Context } from '../context';
import { given, one, prepared } from '../db/rows';
import { users, type UserRow } from '../db/schema/accounts';
import { randomCode } from '../secrets';
import type { Contact } from './contact';

type NewUser = Omit<typeof users.$inferInsert, 'referralCode' | 'createdAt' | 'activeAt'>;

export async function findByContact(ctx: Context, contact: Contact): Promise<UserRow | undefined> {
  const [user] = await ctx.db.select().from(users).where(eq(users[contact.kind], contact.address));
  return user;
}

export function createUser(ctx: Context, fields: NewUser): Promise<UserRow> {
  return ctx.db
    .insert(users)
    .values({ ...fields, referralCode: randomCode(8), createdAt: ctx.now(), activeAt: ctx.now() })
    .returning()
    .then(one);
}

export function updateUser(
  ctx: Context,
  userId: string,
  fields: Partial<UserRow>,
): Promise<UserRow> {
  return ctx.db.update(users).set(fields).where(eq(users.id, userId)).returning().then(one);
}

export const isLivingUser = and(eq(users.id, given('userId')), isNull(users.deletionRequestedAt));

const livingUser = prepared(db => db.select().from(users).where(isLivingUser).prepare('user'));
const lockedUser = prepared(db =>
  db.select().from(users).where(isLivingUser).for('no key update').prepare('locked_user'),
);

export function readUser(ctx: Context, userId: string): Promise<UserRow> {
  return livingUser(ctx.db).execute({ userId }).then(one);
}

/** Reads a user afresh, and makes their other transactions wait for this one. */
export function lockUser(tx: Context, userId: string): Promise<UserRow> {
  return lockedUser(tx.db).execute({ userId }).then(one);
}

export async function editProfile(
  tx: Context,
  userId: string,
  edit: ProfileEdit,
  at: Date,
): Promise<UserRow> {
  const user = await lockUser(tx, userId);
  const fields = laterFields(edit, at.getTime(), user.editTimes);
  const { role, country, homeCountry } = { ...user, ...fields };
  return updateUser(tx, userId, { ...fields, homeCountry: homeCountry ?? (role && country) });
}
