import { and, eq, exists, inArray, sql } from 'drizzle-orm';
import type { SyncOutcome, SyncRequest, Work } from '../../contract/api/sync';
import { Failure, type ErrorCode } from '../../contract/errors';
import { correctTimes } from '../../contract/rules/merging';
import type { SignedIn } from '../accounts/sessions';
import { editProfile, isLivingUser, readUser } from '../accounts/users';
import type { Context } from '../context';
import { given, one, prepared } from '../db/rows';
import { sessions, users, type UserRow } from '../db/schema/accounts';
import { pathSteps, savedItems, vaeChecks } from '../db/schema/guidance';
import type { Added, Stamp } from './stamp';

import { syncReceipts } from '../db/schema/sync';
import { reportMistake, saveAttempt, saveCompletion, saveReview } from '../learning/work';
import { editRecord } from './editRecord';

/** Work is refused by throwing a `Failure` before anything is written. */
async function perform(
  tx: Context,
  work: Work,
  stamp: Stamp,
  added: Added['records'],
): Promise<unknown> {
  switch (work.kind) {
    case 'attempt':
      return added.attempts.push(await saveAttempt(tx, work, stamp));
    case 'completion':
      return saveCompletion(tx, work, stamp);
    case 'review':
      return added.reviews.push(await saveReview(tx, work, stamp));
    case 'mistake':
      return reportMistake(tx, work, stamp);
    case 'pathStep':
      return editRecord(tx, pathSteps, work, stamp);
    case 'savedItem':
      return editRecord(tx, savedItems, work, stamp);
    case 'vaeCheck':
      return editRecord(tx, vaeChecks, work, stamp);
    case 'profile':
      return editProfile(tx, stamp.userId, work.fields, stamp.at);
  }
}

/**
 * Takes a number for each item, which locks the user. In the same round trip it then dates the
 * phone's latest work, and writes a receipt for each id that has none.
 */
const openBatch = prepared(db => {
  const ids = sql`${given('ids')}::uuid[]`;
  const owner = db.$with('owner').as(
    db
      .update(users)
      .set({ syncSeq: sql`${users.syncSeq} + cardinality(${ids})` })
      .where(isLivingUser)
      .returning({ id: users.id, syncSeq: users.syncSeq }),
  );
  const phone = db.$with('phone').as(
    db
      .update(sessions)
      .set({ workedAt: sql`${given('workedAt')}` })
      .where(and(eq(sessions.id, given('sessionId')), exists(db.select().from(owner)))),
  );
  const receipts = db.$with('receipts').as(
    db
      .insert(syncReceipts)
      .select(sql`select id, unnest(${ids}) from ${owner}`)
      .onConflictDoNothing()
      .returning(),
  );
  return db
    .with(owner, phone, receipts)
    .select({ syncSeq: owner.syncSeq, newIds: sql<string[]>`array(select id from ${receipts})` })
    .from(owner)
    .prepare('open_batch');
});

/** Does each item once, however often it is sent. */
export async function push(
  tx: Context,
  { user, session }: SignedIn,
  { items, sentAt }: SyncRequest,
): Promise<{ user: UserRow; results: SyncOutcome['results']; added?: Added }> {
  const times = correctTimes(
    items.map(item => item.at),
    {
      sentAt,
      receivedAt: tx.now().getTime(),
      signedInAt: session.createdAt.getTime(),
      notBefore: (session.workedAt ?? user.createdAt).getTime(),
    },
  ).map(time => new Date(time));

  const userId = user.id;
  const ids = items.map(({ id }) => id);
  const batch = { userId, ids, sessionId: session.id, workedAt: times.at(-1) };
  const { syncSeq, newIds } = await openBatch(tx.db).execute(batch).then(one);
  const firstSeq = syncSeq - items.length + 1;
  const unseen = new Set(newIds);
  const refusals = new Map<string, ErrorCode>();
  const records: Added['records'] = { attempts: [], reviews: [] };

  for (const [index, { id, work }] of items.entries()) {
    if (!unseen.delete(id)) continue;
    try {
      if (!work) throw new Failure('work_malformed');
      const stamp = { id, userId, seq: firstSeq + index, at: times[index] ?? tx.now() };
      await perform(tx, work, stamp, records);
    } catch (error) {
      if (!(error instanceof Failure)) throw error;
      refusals.set(id, error.code);
    }
  }

  if (refusals.size > 0) {
    await tx.db
      .delete(syncReceipts)
      .where(and(eq(syncReceipts.userId, userId), inArray(syncReceipts.id, [...refusals.keys()])));
  }
  const editsProfile = items.some(({ work }) => work?.kind === 'profile');
  const onlyAdded = records.attempts.length + records.reviews.length === items.length;
  return {
    added: onlyAdded ? { after: firstSeq - 1, records } : undefined,
    user: editsProfile ? await readUser(tx, userId) : { ...user, syncSeq },
    results: ids.map(id => ({ id, refusal: refusals.get(id) })),
  };
}
