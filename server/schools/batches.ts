import { and, eq, getTableColumns, inArray, isNull, notExists, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { z } from 'zod';
import type { BatchOutcome } from '../../contract/api/schoolPlatform';
import type { recordKey } from '../../contract/api/schoolRows';
import { inTransaction, type Context } from '../context';
import { files, type FileRow } from '../db/schema/files';
import {
  attendance,
  reportCards,
  schoolDocuments,
  schools,
  studentCards,
} from '../db/schema/schools';
import { upsertRows } from '../db/upsert';
import { discardFiles, isStillStored, keepFiles } from '../files/storage';
import { firstProblem } from '../http/errors';
import { isStudent } from './student';

const recordTables = {
  reportCard: reportCards,
  attendance,
  studentCard: studentCards,
  document: schoolDocuments,
};
type RecordTable = (typeof recordTables)[keyof typeof recordTables];
type RowFor<Table extends RecordTable> = Omit<Table['$inferInsert'], 'schoolId'> & {
  studentNumber: string;
  fileKey?: string | null;
};

/** A school's changes run one at a time, so that none discards a file that another is attaching. */
function changeRecords<T>(
  ctx: Context,
  schoolId: string,
  change: (tx: Context) => Promise<T>,
): Promise<T> {
  return inTransaction(ctx, async tx => {
    await tx.db.select().from(schools).where(eq(schools.id, schoolId)).for('no key update');
    return change(tx);
  });
}

async function discardReplacedFiles(
  tx: Context,
  schoolId: string,
  studentNumbers: string[],
): Promise<void> {
  const unused = [reportCards, studentCards, schoolDocuments].map(table =>
    notExists(
      tx.db
        .select()
        .from(table)
        .where(and(isStudent(table, files), eq(table.fileKey, files.id))),
    ),
  );
  await discardFiles(
    tx,
    sql`${and(eq(files.schoolId, schoolId), inArray(files.studentNumber, studentNumbers), isNull(files.discardAt), ...unused)}`,
  );
}

function fileProblem(
  table: RecordTable,
  studentNumber: string,
  file: FileRow | undefined,
): string | undefined {
  if (file?.studentNumber !== studentNumber)
    return 'No such file was uploaded for this student number';
  if (table === reportCards && file.mime !== 'application/pdf')
    return 'A report card’s file must be a PDF';
  return table === studentCards && !file.mime.startsWith('image/')
    ? 'The photo must be a JPG or a PNG'
    : undefined;
}

function isEmptyRow(item: unknown): boolean {
  return (
    typeof item === 'object' &&
    Object.values(item ?? {}).every(cell => cell === '' || cell === null)
  );
}

/** Saves the good rows, and reports each bad one by its position, counted from 1. */
export function saveBatch<Table extends RecordTable>(
  ctx: Context,
  schoolId: string,
  table: Table,
  schema: z.ZodType<RowFor<Table>>,
  items: unknown[],
): Promise<BatchOutcome> {
  const parsed = items.map(item => (isEmptyRow(item) ? undefined : schema.safeParse(item)));
  return changeRecords(ctx, schoolId, async tx => {
    const named = await tx.db
      .select()
      .from(files)
      .where(
        and(
          eq(files.schoolId, schoolId),
          inArray(
            files.id,
            parsed.flatMap(result => result?.data?.fileKey ?? []),
          ),
          isStillStored(tx),
        ),
      );
    const filesById = new Map(named.map(file => [file.id, file]));

    const rows: RowFor<Table>[] = [];
    const rejected: BatchOutcome['rejected'] = [];
    parsed.forEach((result, index) => {
      const row = result?.data;
      const reason = result?.error
        ? firstProblem(result.error)
        : row?.fileKey && fileProblem(table, row.studentNumber, filesById.get(row.fileKey));
      if (reason) rejected.push({ position: index + 1, reason });
      else if (row) rows.push(row);
    });

    await upsertRows<PgTable>(
      tx.db,
      table,
      rows.map(row => ({ ...row, schoolId })),
    );
    if ('fileKey' in table) {
      await keepFiles(
        tx,
        rows.flatMap(row => row.fileKey ?? []),
      );
      await discardReplacedFiles(tx, schoolId, [...new Set(rows.map(row => row.studentNumber))]);
    }
    return { saved: rows.length, rejected };
  });
}

export function removeRecord(
  ctx: Context,
  schoolId: string,
  { record, ...key }: z.output<typeof recordKey>,
): Promise<void> {
  const table: PgTable = recordTables[record];
  const matches = Object.entries({ ...key, schoolId }).map(
    ([field, value]) => sql`${getTableColumns(table)[field]} = ${value}`,
  );
  return changeRecords(ctx, schoolId, async tx => {
    await tx.db.delete(table).where(and(...matches));
    await discardReplacedFiles(tx, schoolId, [key.studentNumber]);
  });
}
