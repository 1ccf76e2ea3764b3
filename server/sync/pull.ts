import { and, eq, gt, lte } from 'drizzle-orm';
import { user as userSchema } from '../../contract/api/accounts';
import type { SyncOutcome } from '../../contract/api/sync';
import { limits } from '../../contract/limits';
import type { Context } from '../context';
import { nestedRows, oneRow } from '../db/nested';
import { given, one, prepared } from '../db/rows';
import type { UserRow } from '../db/schema/accounts';
import { studioSets } from '../db/schema/ai';
import { unlocks } from '../db/schema/credits';
import { pathSteps, savedItems, vaeChecks } from '../db/schema/guidance';
import { attempts, completions, reviews } from '../db/schema/learning';
import { enrolments } from '../db/schema/tutoring';
import { shortHash } from '../http/replies';
import type { Added } from './stamp';

export const syncedTables = {
  attempts,
  completions,
  unlocks,
  enrolments,
  pathSteps,
  savedItems,
  vaeChecks,
  studioSets,
  reviews,
};

const changedRecords = prepared(db => {
  const lists = Object.entries(syncedTables).map(([name, table]) => {
    const { userId, seq } = table;
    const changed = and(
      eq(userId, given('userId')),
      gt(seq, given('after')),
      lte(seq, given('upTo')),
    );
    return [name, nestedRows(table, changed)] as const;
  });
  return db.select(Object.fromEntries(lists)).from(oneRow).prepare('changed_records');
});

/** A cursor is the number of the last work that the phone has, then a hash of its user record. */
export async function pull(
  ctx: Context,
  user: UserRow,
  cursor: string = '',
  added?: Added,
): Promise<Omit<SyncOutcome, 'results'>> {
  const [heldSeq, heldHash] = cursor.split('.');
  // A phone is ahead of the server only after a restored backup, and then starts over.
  const after = Number(heldSeq) > user.syncSeq ? 0 : Number(heldSeq);
  const upTo = Math.min(after + limits.pageSize, user.syncSeq);
  const userHash = shortHash(JSON.stringify(userSchema.parse(user)));

  // A phone that was up to date lacks only what it has just sent.
  const known = added?.after === after ? added.records : undefined;
  const span = { userId: user.id, after, upTo };
  const lists = Object.entries({
    users: userHash === heldHash ? [] : [user],
    ...(known ?? (upTo > after && (await changedRecords(ctx.db).execute(span).then(one)))),
  });
  const changes = Object.fromEntries(lists.filter(([, rows]) => rows.length > 0));
  return { changes, cursor: `${upTo}.${userHash}`, more: upTo < user.syncSeq };
}
