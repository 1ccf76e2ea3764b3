import { z } from 'zod';
import { limits } from '../limits';
import { profileEdit, user } from './accounts';
import { studioSet } from './ai';
import { unlock } from './credits';
import { errorCode, phoneTime, uuid } from './fields';
import { guidanceWork, pathStep, savedItem, vaeCheck } from './guidance';
import {
  attempt,
  attemptWork,
  completion,
  completionWork,
  mistakeWork,
  review,
  reviewWork,
} from './learning';
import type { Routes } from './route';
import { enrolment } from './tutoring';

/** All that a phone can do without a connection. */
const work = z.discriminatedUnion('kind', [
  attemptWork,
  completionWork,
  reviewWork,
  mistakeWork,
  ...guidanceWork,
  z.object({ kind: z.literal('profile'), fields: profileEdit }),
]);

/** All that a phone keeps a copy of. */
const changes = z
  .object({
    users: z.array(user),
    attempts: z.array(attempt),
    completions: z.array(completion),
    unlocks: z.array(unlock),
    enrolments: z.array(enrolment),
    pathSteps: z.array(pathStep),
    savedItems: z.array(savedItem),
    vaeChecks: z.array(vaeCheck),
    studioSets: z.array(studioSet),
    reviews: z.array(review),
  })
  .partial();

const request = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,9}\.[\w-]+$/)
    .optional(),
  sentAt: phoneTime,
  // Malformed work becomes null, to be refused alone without blocking the rest.
  items: z
    .array(z.object({ id: uuid, at: phoneTime, work: work.nullable().catch(null) }))
    .max(limits.syncBatch, 'batch_too_large'),
});

const reply = z.object({
  results: z.array(
    z.object({
      id: z.string(),
      refusal: errorCode.optional(),
    }),
  ),
  changes,
  cursor: z.string(),
  more: z.boolean(),
});

export type Work = z.output<typeof work>;
export type WorkOf<Kind extends Work['kind']> = Extract<Work, { kind: Kind }>;
export type Changes = z.output<typeof changes>;
export type Collection = keyof Changes;
export type RecordOf<C extends Collection> = Required<Changes>[C][number];
export type SyncRequest = z.output<typeof request>;
export type SyncOutcome = z.input<typeof reply>;

export const syncRoutes = {
  'POST /sync': {
    summary: 'Send queued work and get what changed',
    beforePin: true,
    body: request,
    reply,
  },
} satisfies Routes;
