import { and, eq, inArray, sql } from 'drizzle-orm';
import type { SyncOutcome, SyncRequest, Work } from '../../contract/api/sync';
import { Failure, type ErrorCode } from '../../contract/errors';
import { correctTimes } from '../../contract/rules/merging';
import type { SignedIn } from '../accounts/sessions';
import { editProfile, isLivingUser } from '../accounts/users';
import type { Context } from '../context';
import { given, one, prepared } from '../db/rows';
import { sessions, users, type UserRow } from '../db/schema/accounts';
import { pathSteps, savedItems, vaeChecks } from '../db/schema/guidance';

import { syncReceipts } from '../db/schema/sync';
import { reportMistake, saveAttempt, saveCompletion, saveReview } from '../learning/work';
import { editRecord } from './editRecord';
import type { Stamp } from './stamp';

/** Work is refused by throwing a `Failure` before anything is written. */
function perform(tx: Context, work: Work, stamp: Stamp): Promise<unknown> {
  switch (work.kind) {
    case 'attempt':
      return saveAttempt(tx, work, stamp);
    case 'completion':
      return saveCompletion(tx, work, stamp);
    case 'review':
      return saveReview(tx, work, stamp);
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

/** Locks the user, then writes a receipt for each id that has none. */
const openBatch = prepared(db => {
  const owner = db
    .$with('owner')
    .as(
      db
        .select({ id: users.id, syncSeq: users.syncSeq })
        .from(users)
        .where(isLivingUser)
        .for('no key update'),
    );
  const receipts = db.$with('receipts').as(
    db
      .insert(syncReceipts)
      .select(sql`select id, unnest(${given('ids')}::uuid[]) from ${owner}`)
      .onConflictDoNothing()
      .returning(),
  );
  return db
    .with(owner, receipts)
    .select({ lastSeq: owner.syncSeq, newIds: sql<string[]>`array(select id from ${receipts})` })
    .from(owner)
    .prepare('open_batch');
});

const closeBatch = prepared(db => {
  const phone = db.$with('phone').as(
    db
      .update(sessions)
      .set({ workedAt: sql`${given('workedAt')}` })
      .where(eq(sessions.id, given('sessionId'))),
  );
  return db
    .with(phone)
    .update(users)
    .set({ syncSeq: sql`${given('syncSeq')}` })
    .where(eq(users.id, given('userId')))
    .returning()
    .prepare('close_batch');
});

/** Does each item once, however often it is sent. */
export async function push(
  tx: Context,
  { user, session }: SignedIn,
  { items, sentAt }: SyncRequest,
): Promise<{ user: UserRow; results: SyncOutcome['results'] }> {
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
  const { lastSeq, newIds } = await openBatch(tx.db).execute({ userId, ids }).then(one);
  const unseen = new Set(newIds);
  const refusals = new Map<string, ErrorCode>();
  let syncSeq = lastSeq;

  for (const [index, { id, work }] of items.entries()) {
    if (!unseen.delete(id)) continue;
    try {
      if (!work) throw new Failure('work_malformed');
      await perform(tx, work, { id, userId, seq: ++syncSeq, at: times[index] ?? tx.now() });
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
  const progress = { userId, syncSeq, sessionId: session.id, workedAt: times.at(-1) };
  return {
    user: await closeBatch(tx.db).execute(progress).then(one),
    results: ids.map(id => ({ id, refusal: refusals.get(id) })),
  };
}
