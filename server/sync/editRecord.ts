import { and, eq, getTableColumns } from 'drizzle-orm';
import { Failure } from '../../contract/errors';
import { laterFields } from '../../contract/rules/merging';
import type { Context } from '../context';
import type { pathSteps, savedItems, vaeChecks } from '../db/schema/guidance';
import type { Stamp } from './stamp';

type Editable = typeof pathSteps | typeof savedItems | typeof vaeChecks;

/** Creates a record, or merges an edit into it, where the later edit of each field wins. */
export async function editRecord(
  tx: Context,
  table: Editable,
  { id, fields }: { id: string; fields: object },
  { userId, seq, at }: Stamp,
): Promise<void> {
  const which = and(eq(table.userId, userId), eq(table.id, id));
  const [held] = await tx.db.select({ editTimes: table.editTimes }).from(table).where(which);
  const values = { ...laterFields(fields, at.getTime(), held?.editTimes ?? {}), id, userId, seq };
  if (held) return void (await tx.db.update(table).set(values).where(which));

  const whole = Object.entries(getTableColumns(table)).every(
    ([field, column]) => field in values || column.hasDefault || !column.notNull,
  );
  if (!whole) throw new Failure('not_found');
  await tx.db.insert(table).values(values as Editable['$inferInsert']);
}
