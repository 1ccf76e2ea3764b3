import { and, eq, inArray } from 'drizzle-orm';
import type { SyncOutcome, SyncRequest, Work } from '../../contract/api/sync';
import { Failure, type ErrorCode } from '../../contract/errors';
import { correctTimes } from '../../contract/rules/merging';
import type { SignedIn } from '../accounts/sessions';
import { editProfile, lockUser, updateUser } from '../accounts/users';
import type { Context } from '../context';
import { sessions, type UserRow } from '../db/schema/accounts';
import { pathSteps, savedItems, vaeChecks } from '../db/schema/guidance';
import { reviews } from '../db/schema/learning';
import { syncReceipts } from '../db/schema/sync';
import { reportMistake, saveAttempt, saveCompletion } from '../learning/work';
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
      return tx.db.insert(reviews).values({ ...work, ...stamp, reviewedAt: stamp.at });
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

  let { syncSeq } = await lockUser(tx, user.id);
  const receipts = await tx.db
    .insert(syncReceipts)
    .values(items.map(({ id }) => ({ userId: user.id, id })))
    .onConflictDoNothing()
    .returning();
  const unseen = new Set(receipts.map(receipt => receipt.id));
  const refusals = new Map<string, ErrorCode>();

  for (const [index, { id, work }] of items.entries()) {
    if (!unseen.delete(id)) continue;
    try {
      if (!work) throw new Failure('work_malformed');
      await perform(tx, work, {
        id,
        userId: user.id,
        seq: ++syncSeq,
        at: times[index] ?? tx.now(),
      });
    } catch (error) {
      if (!(error instanceof Failure)) throw error;
      refusals.set(id, error.code);
    }
  }

  if (refusals.size > 0) {
    await tx.db
      .delete(syncReceipts)
      .where(and(eq(syncReceipts.userId, user.id), inArray(syncReceipts.id, [...refusals.keys()])));
  }
  await tx.db
    .update(sessions)
    .set({ workedAt: times.at(-1) })
    .where(eq(sessions.id, session.id));
  return {
    user: await updateUser(tx, user.id, { syncSeq }),
    results: items.map(({ id }) => ({ id, refusal: refusals.get(id) })),
  };
}
