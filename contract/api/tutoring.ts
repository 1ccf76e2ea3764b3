import { z } from 'zod';
import { byContentId, byUuid, instant, nothing, page } from './fields';
import type { Routes } from './route';

/** Its id is the module's. */
export const enrolment = z.object({ id: z.string(), createdAt: instant });

const slot = z.object({
  id: z.string(),
  tutorName: z.string(),
  startsAt: instant,
  minutes: z.int(),
  booked: z.boolean(),
});
export type Slot = z.output<typeof slot>;

export const tutoringRoutes = {
  'POST /modules/:id/enrolment': {
    summary: 'Enrol in an LMD module',
    params: byContentId,
    reply: enrolment,
  },
  'GET /modules/:id/slots': {
    summary: 'List free tutor slots, and those that I booked',
    params: byContentId,
    reply: page(slot),
  },
  'POST /slots/:id/booking': {
    summary: 'Book a tutor slot',
    params: byUuid,
    reply: z.object({ threadId: z.string() }),
  },
  'DELETE /slots/:id/booking': { summary: 'Cancel my booking', params: byUuid, reply: nothing },
} satisfies Routes;
