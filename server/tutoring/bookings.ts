import { and, eq, getTableColumns, gt, isNull, lt, or, sql, type SQL } from 'drizzle-orm';
import { Failure } from '../../contract/errors';
import { limits } from '../../contract/limits';
import { DAY, MINUTE } from '../../contract/time';
import { lockUser, updateUser } from '../accounts/users';
import { alertStaff } from '../chat/audience';
import { openThread } from '../chat/threads';
import { fromNow, type Context } from '../context';
import { one } from '../db/rows';
import { threads, type ThreadRow } from '../db/schema/chat';
import { staff } from '../db/schema/staff';
import { enrolments, slots, type SlotRow } from '../db/schema/tutoring';
import { openVersion } from '../modules/access';
import { readModule } from '../modules/catalogue';

export const slotEnd = sql`${slots.startsAt} + ${slots.minutes} * interval '1 minute'`;

async function refuseOverlap(
  ctx: Context,
  { startsAt, minutes }: Pick<SlotRow, 'startsAt' | 'minutes'>,
  among: SQL,
): Promise<void> {
  const endsAt = new Date(startsAt.getTime() + minutes * MINUTE);
  const overlaps = and(among, lt(slots.startsAt, endsAt), sql`${slotEnd} > ${startsAt}`);
  if (await ctx.db.$count(slots, overlaps)) throw new Failure('slot_overlaps');
}

function isEnrolment(userId: string, moduleId: string): SQL | undefined {
  return and(eq(enrolments.userId, userId), eq(enrolments.id, moduleId));
}

export async function enrol(
  tx: Context,
  userId: string,
  moduleId: string,
): Promise<typeof enrolments.$inferSelect> {
  await openVersion(tx, userId, moduleId);
  if ((await readModule(tx, moduleId)).listing.kind !== 'lmd') throw new Failure('not_found');
  const seq = (await lockUser(tx, userId)).syncSeq + 1;
  await updateUser(tx, userId, { syncSeq: seq });
  await tx.db
    .insert(enrolments)
    .values({ id: moduleId, userId, seq, createdAt: tx.now() })
    .onConflictDoNothing();
  return tx.db.select().from(enrolments).where(isEnrolment(userId, moduleId)).then(one);
}

async function requireEnrolment(ctx: Context, userId: string, moduleId: string): Promise<void> {
  if (!(await ctx.db.$count(enrolments, isEnrolment(userId, moduleId))))
    throw new Failure('enrolled_only');
}

export async function slotsFor(
  ctx: Context,
  userId: string,
  moduleId: string,
): Promise<(SlotRow & { tutorName: string; booked: boolean })[]> {
  await requireEnrolment(ctx, userId, moduleId);
  const free = and(
    isNull(slots.bookedBy),
    gt(slots.startsAt, ctx.now()),
    eq(staff.active, true),
    eq(staff.role, 'tutor'),
  );
  const mine = and(eq(slots.bookedBy, userId), sql`${slotEnd} > ${ctx.now()}`);
  return ctx.db
    .select({
      ...getTableColumns(slots),
      tutorName: staff.name,
      booked: sql<boolean>`${slots.bookedBy} is not null`,
    })
    .from(slots)
    .innerJoin(staff, eq(staff.id, slots.tutorId))
    .where(
      and(eq(slots.moduleId, moduleId), gt(slots.startsAt, fromNow(ctx, -DAY)), or(free, mine)),
    )
    .orderBy(slots.startsAt)
    .limit(limits.pageSize);
}

/** Gives the thread that the student has with that tutor. */
export async function bookSlot(tx: Context, userId: string, slotId: string): Promise<ThreadRow> {
  await lockUser(tx, userId);
  const slot = await tx.db.select().from(slots).where(eq(slots.id, slotId)).for('update').then(one);
  const { moduleId, tutorId } = slot;
  await requireEnrolment(tx, userId, moduleId);
  const tutor = await tx.db.select().from(staff).where(eq(staff.id, tutorId)).then(one);
  if (slot.bookedBy !== userId) {
    const offered = tutor.active && tutor.role === 'tutor' && slot.startsAt > tx.now();
    if (slot.bookedBy || !offered) throw new Failure('slot_taken');
    const upcoming = await tx.db.$count(
      slots,
      and(eq(slots.bookedBy, userId), gt(slots.startsAt, tx.now())),
    );
    if (upcoming >= limits.upcomingBookings)
      throw new Failure('too_many_bookings', { limit: limits.upcomingBookings });
    await refuseOverlap(tx, slot, eq(slots.bookedBy, userId));
    await tx.db.update(slots).set({ bookedBy: userId }).where(eq(slots.id, slotId));
  }

  const title = `${tutor.name} · ${(await readModule(tx, moduleId)).listing.title}`;
  await openThread(tx, { kind: 'tutoring', ownerId: userId, staffId: tutorId, moduleId, title });
  const thread = await tx.db
    .update(threads)
    .set({ open: true })
    .where(
      and(
        eq(threads.ownerId, userId),
        eq(threads.staffId, tutorId),
        eq(threads.moduleId, moduleId),
      ),
    )
    .returning()
    .then(one);
  await alertStaff(tx, thread);
  return thread;
}

export function cancelBookings(ctx: Context, userId: string, which?: SQL): Promise<SlotRow[]> {
  return ctx.db
    .update(slots)
    .set({ bookedBy: null })
    .where(and(eq(slots.bookedBy, userId), which))
    .returning();
}

export async function offerSlot(
  tx: Context,
  slot: Omit<SlotRow, 'id' | 'bookedBy'>,
): Promise<void> {
  if (slot.startsAt <= tx.now()) throw new Failure('date_past');
  if ((await readModule(tx, slot.moduleId)).listing.kind !== 'lmd') throw new Failure('not_found');
  await tx.db.select().from(staff).where(eq(staff.id, slot.tutorId)).for('no key update');
  await refuseOverlap(tx, slot, eq(slots.tutorId, slot.tutorId));
  await tx.db.insert(slots).values(slot);
}
