import { and, desc, eq } from 'drizzle-orm';
import { line } from '../../contract/api/fields';
import { Failure } from '../../contract/errors';
import { limits } from '../../contract/limits';
import { lockUser } from '../accounts/users';
import { inTransaction, type Context } from '../context';
import { one } from '../db/rows';
import { documents, files, type FileRow } from '../db/schema/files';
import { parseInput } from '../http/errors';
import { inspectUpload, nameOf } from './inspect';
import { discardFiles, keepFiles, storeUpload } from './storage';

type DocumentRow = typeof documents.$inferSelect;
type DocumentView = DocumentRow & FileRow & { fileKey: string };

export async function documentsOf(ctx: Context, userId: string): Promise<DocumentView[]> {
  const rows = await ctx.db
    .select()
    .from(documents)
    .innerJoin(files, eq(files.id, documents.id))
    .where(eq(documents.userId, userId))
    .orderBy(desc(files.createdAt));
  return rows.map(row => ({ ...row.files, ...row.documents, fileKey: row.files.id }));
}

export async function addDocument(
  ctx: Context,
  userId: string,
  upload: File,
  { kind, vaeItemId }: Pick<DocumentRow, 'kind' | 'vaeItemId'>,
): Promise<DocumentView> {
  const title = parseInput(line(255), nameOf(upload) || 'Document');
  const file = await storeUpload(ctx, { ownerId: userId }, await inspectUpload(upload));
  return inTransaction(ctx, async tx => {
    await lockUser(tx, userId);
    const held = await documentsOf(tx, userId);
    // An upload whose reply was lost comes again with the same bytes.
    const twin = held.find(
      other =>
        other.digest === file.digest && other.vaeItemId === vaeItemId && other.title === title,
    );
    if (twin) return discardFiles(tx, eq(files.id, file.id)).then(() => twin);
    if (held.length >= limits.pageSize)
      throw new Failure('too_many_documents', { limit: limits.pageSize });

    const document = { id: file.id, userId, title, kind, vaeItemId };
    await tx.db.insert(documents).values(document);
    await keepFiles(tx, [file.id]);
    return { ...file, ...document, fileKey: file.id };
  });
}

export async function deleteDocument(tx: Context, userId: string, id: string): Promise<void> {
  await tx.db
    .delete(documents)
    .where(and(eq(documents.id, id), eq(documents.userId, userId)))
    .returning()
    .then(one);
  await discardFiles(tx, eq(files.id, id));
}
