import { eq } from 'drizzle-orm';
import type { tutoringRoutes } from '../../contract/api/tutoring';
import { inTransaction } from '../context';
import { one } from '../db/rows';
import { slots } from '../db/schema/tutoring';
import type { Handlers } from '../http/handlers';
import { bookSlot, cancelBookings, enrol, slotsFor } from './bookings';

export const tutoringHandlers: Handlers<typeof tutoringRoutes> = {
  'POST /modules/:id/enrolment': (ctx, { user, params }) =>
    inTransaction(ctx, tx => enrol(tx, user.id, params.id)),
  'GET /modules/:id/slots': async (ctx, { user, params }) => ({
    items: await slotsFor(ctx, user.id, params.id),
  }),
  'POST /slots/:id/booking': (ctx, { user, params }) =>
    inTransaction(ctx, async tx => ({ threadId: (await bookSlot(tx, user.id, params.id)).id })),
  'DELETE /slots/:id/booking': (ctx, { user, params }) =>
    cancelBookings(ctx, user.id, eq(slots.id, params.id)).then(one),
};
