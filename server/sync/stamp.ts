import { eq, sql } from 'drizzle-orm';
import type { SyncOutcome } from '../../contract/api/sync';
import type { Context } from '../context';
import { one } from '../db/rows';
import { users } from '../db/schema/accounts';

/** The records that were added after the work numbered `after`, with nothing else changed since. */
export interface Added {
  after: number;
  records: Required<Pick<SyncOutcome['changes'], 'attempts' | 'reviews'>>;
}

/** Whose a piece of queued work is, and its place in their history. */
export interface Stamp {
  id: string;
  userId: string;
  seq: number;
  /** When it was done, on the server's clock. */
  at: Date;
}

/** Numbers a change that the server makes to a user's synced records. */
export async function nextSeq(tx: Context, userId: string): Promise<number> {
  const { syncSeq } = await tx.db
    .update(users)
    .set({ syncSeq: sql`${users.syncSeq} + 1` })
    .where(eq(users.id, userId))
    .returning()
    .then(one);
  return syncSeq;
}
