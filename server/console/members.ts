import { eq, sql } from 'drizzle-orm';
import { parseEmail } from '../accounts/contact';
import type { Context } from '../context';
import type { Db } from '../db/connect';
import { one } from '../db/rows';
import { staff, type StaffRow } from '../db/schema/staff';

/** Adding an address again restores its access, with the new name and role. */
export function enrolStaff(
  db: Db,
  { email, name, role }: Pick<StaffRow, 'email' | 'name' | 'role'>,
): Promise<StaffRow> {
  return db
    .insert(staff)
    .values({ email: parseEmail(email), name, role })
    .onConflictDoUpdate({ target: staff.email, set: { name, role, active: true } })
    .returning()
    .then(one);
}

/** Any change ends the member's sign-ins. */
export function changeStaff(
  ctx: Context,
  id: string,
  fields: Partial<Pick<StaffRow, 'role' | 'active'>>,
): Promise<StaffRow> {
  return ctx.db
    .update(staff)
    .set({ ...fields, generation: sql`${staff.generation} + 1` })
    .where(eq(staff.id, id))
    .returning()
    .then(one);
}
