import { and, eq, sql } from 'drizzle-orm';
import { Hono } from 'hono';
import { z } from 'zod';
import { contentId, uuid } from '../../../contract/api/fields';
import { timeZoneOf } from '../../../contract/countries';
import { limits } from '../../../contract/limits';
import { readUser } from '../../accounts/users';
import { postAsStaff } from '../../chat/messages';
import type { Context } from '../../context';
import { one } from '../../db/rows';
import { users } from '../../db/schema/accounts';
import { threads } from '../../db/schema/chat';
import type { StaffRow } from '../../db/schema/staff';
import { slots, type SlotRow } from '../../db/schema/tutoring';
import { listModules } from '../../modules/catalogue';
import { offerSlot, slotEnd } from '../../tutoring/bookings';
import { action, type ConsoleEnv, type Desk } from '../desk';
import { localTime, Panel, Table } from '../ui/blocks';
import { Form, Input, Select } from '../ui/forms';
import { show } from '../ui/layout';

const newSlot = {
  moduleId: contentId,
  startsAt: z.iso
    .datetime({ offset: true })
    .regex(/^2/, 'Expected a year from 2000 to 2999')
    .transform(written => new Date(written)),
  minutes: z.coerce.number().int().min(15).max(180),
};

/** Tells the student, in their own language and time. */
async function announceCancellation(
  tx: Context,
  tutor: StaffRow,
  { moduleId, startsAt }: SlotRow,
  studentId: string,
): Promise<void> {
  const { language, country } = await readUser(tx, studentId);
  const thread = await tx.db
    .select()
    .from(threads)
    .where(
      and(
        eq(threads.ownerId, studentId),
        eq(threads.staffId, tutor.id),
        eq(threads.moduleId, moduleId),
      ),
    )
    .then(one);
  const when = startsAt.toLocaleString(language, {
    day: 'numeric',
    month: 'long',
    hour: 'numeric',
    minute: 'numeric',
    timeZoneName: 'short',
    timeZone: timeZoneOf(country),
  });
  const body =
    language === 'fr'
      ? `Je dois annuler notre séance du ${when}.`
      : `I have to cancel our session of ${when}.`;
  await postAsStaff(tx, tutor, { threadId: thread.id, id: crypto.randomUUID(), body });
}

const pages = new Hono<ConsoleEnv>()
  .get('/', async visit => {
    const { ctx, say, me } = visit.var;
    const { items: courses } = await listModules(ctx, { kind: 'lmd' });
    const mine = await ctx.db
      .select({ slot: slots, student: users.name })
      .from(slots)
      .leftJoin(users, eq(users.id, slots.bookedBy))
      .where(and(eq(slots.tutorId, me.id), sql`${slotEnd} > ${ctx.now()}`))
      .orderBy(slots.startsAt)
      .limit(limits.pageSize);
    return show(
      visit,
      say('Mes créneaux', 'My slots'),
      <>
        <Panel title={say('Proposer un créneau', 'Offer a slot')}>
          <Form action="/console/slots" submit={say('Ajouter', 'Add')}>
            <Select
              label="Module"
              name="moduleId"
              options={courses.map(({ id, title }) => [id, title])}
            />
            <Input
              label={say('Début, à votre heure', 'Start, in your time')}
              name="startsAt"
              type="datetime-local"
            />
            <Input label="Minutes" name="minutes" type="number" value="45" min={15} max={180} />
          </Form>
        </Panel>
        <Panel>
          <Table
            rows={mine}
            empty={say('Aucun créneau à venir.', 'No upcoming slots.')}
            columns={[
              [
                say('Début', 'Start'),
                ({ slot }) => (
                  <>
                    {localTime(slot.startsAt)}
                    <small>{slot.minutes} min</small>
                  </>
                ),
              ],
              [
                'Module',
                ({ slot }) =>
                  courses.find(({ id }) => id === slot.moduleId)?.title ?? slot.moduleId,
              ],
              [say('Réservé par', 'Booked by'), ({ student }) => student ?? '—'],
              [
                'Action',
                ({ slot }) => (
                  <Form
                    action={`/console/slots/${slot.id}/remove`}
                    submit={say('Supprimer', 'Remove')}
                    look="danger"
                  />
                ),
              ],
            ]}
          />
        </Panel>
      </>,
    );
  })
  .post(
    '/',
    action('slot.add', newSlot, async (tx, form, { me }) => {
      await offerSlot(tx, { ...form, tutorId: me.id });
      return { detail: `${form.moduleId} ${form.startsAt.toISOString()}` };
    }),
  )
  .post(
    '/:id/remove',
    action('slot.remove', { id: uuid }, async (tx, { id }, { me }) => {
      const slot = await tx.db
        .delete(slots)
        .where(and(eq(slots.id, id), eq(slots.tutorId, me.id)))
        .returning()
        .then(one);
      if (slot.bookedBy) await announceCancellation(tx, me, slot, slot.bookedBy);
      return { userId: slot.bookedBy, detail: `${slot.moduleId} ${slot.startsAt.toISOString()}` };
    }),
  );

export const slotDesk: Desk = {
  path: '/slots',
  title: ['Créneaux', 'Slots'],
  roles: ['tutor'],
  pages,
};
