import { and, eq, gt, inArray, isNull, lte, or, sql, type SQL } from 'drizzle-orm';
import { hash } from 'node:crypto';
import { Failure } from '../../contract/errors';
import { limits } from '../../contract/limits';
import { DAY } from '../../contract/time';
import { lockUser } from '../accounts/users';
import { fromNow, gatewayFailed, inTransaction, type Context } from '../context';
import { one } from '../db/rows';
import { files, type FileRow } from '../db/schema/files';
import type { FileStore } from '../gateways/fileStore';
import { tryEach } from '../tryEach';

type Holder = { ownerId: string } | { schoolId: string; studentNumber: string };

export function fileStoreOf(ctx: Context): FileStore {
  if (!ctx.gateways.files) throw new Failure('files_unavailable');
  return ctx.gateways.files;
}

export function isStillStored(ctx: Context): SQL | undefined {
  return or(isNull(files.discardAt), gt(files.discardAt, ctx.now()));
}

async function checkQuota(tx: Context, ownerId: string, sizeBytes: number): Promise<void> {
  await lockUser(tx, ownerId);
  const { used } = await tx.db
    .select({ used: sql`coalesce(sum(${files.sizeBytes}), 0)`.mapWith(Number) })
    .from(files)
    .where(and(eq(files.ownerId, ownerId), isStillStored(tx)))
    .then(one);
  if (used + sizeBytes > limits.storedBytesPerUser) throw new Failure('file_quota_reached');
}

/** The file is due to be discarded until `keepFiles` is called, so a crash leaves nothing behind. */
export async function storeUpload(
  ctx: Context,
  holder: Holder,
  { bytes, mime }: { bytes: Buffer; mime: string },
): Promise<FileRow> {
  const store = fileStoreOf(ctx);
  const file = await inTransaction(ctx, async tx => {
    if ('ownerId' in holder) await checkQuota(tx, holder.ownerId, bytes.length);
    return tx.db
      .insert(files)
      .values({
        ...holder,
        mime,
        sizeBytes: bytes.length,
        digest: hash('sha256', bytes),
        createdAt: tx.now(),
        discardAt: fromNow(tx, DAY),
      })
      .returning()
      .then(one);
  });
  await store.put(file.id, bytes).catch(async (error: unknown) => {
    await discardFiles(ctx, eq(files.id, file.id));
    gatewayFailed(ctx, 'files_unavailable')(error);
  });
  return file;
}

export async function keepFiles(ctx: Context, ids: string[]): Promise<void> {
  await ctx.db.update(files).set({ discardAt: null }).where(inArray(files.id, ids));
}

export async function discardFiles(ctx: Context, which: SQL): Promise<void> {
  await ctx.db.update(files).set({ discardAt: ctx.now() }).where(which);
}

export async function removeDiscardedFiles(ctx: Context): Promise<void> {
  const due = await ctx.db
    .select({ id: files.id })
    .from(files)
    .where(lte(files.discardAt, ctx.now()));
  await tryEach(due, async ({ id }) => {
    await fileStoreOf(ctx).remove(id);
    await ctx.db.delete(files).where(eq(files.id, id));
  });
}
