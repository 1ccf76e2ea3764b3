import { z } from 'zod';
import { interestThemes, offerLevels, opportunityTypes, trackKinds } from '../guidance';
import { limits } from '../limits';
import { languages } from '../schooling';
import {
  byContentId,
  contentId,
  countryCode,
  line,
  numberedPages,
  page,
  searchText,
} from './fields';
import type { Routes } from './route';

const section = z.object({
  heading: z.enum([
    'suits',
    'entry',
    'subjects',
    'tasks',
    'qualities',
    'start',
    'steps',
    'documents',
    'caution',
    'ask',
    'description',
  ]),
  lines: z.array(z.string()),
});

const reference = z.object({ id: z.string(), title: z.string() });

const track = reference.extend({
  summary: z.string(),
  after: z.enum(['BEPC', 'BAC']),
  kind: z.enum(trackKinds),
  /** The strongest first. */
  themes: z.array(z.enum(interestThemes)),
  length: z.string(),
  sections: z.array(section),
  steps: z.array(z.string()),
  careers: z.array(reference),
});

const opportunity = reference.extend({
  type: z.enum(opportunityTypes),
  summary: z.string().optional(),
  sector: z.string().optional(),
  country: z.string().optional(),
  url: z.string().optional(),
  deadline: z.string().optional(),
  employer: z.string().optional(),
  place: z.string().optional(),
  level: z.enum(offerLevels).optional(),
});

const opportunityDetail = opportunity.extend({
  sections: z.array(section),
  selfEmployed: z.boolean().optional(),
  tracks: z.array(reference).optional(),
  checklist: z.array(reference.extend({ detail: z.string(), evidence: z.boolean() })).optional(),
});

const inLanguage = z.object({ language: z.enum(languages).optional() });
const opportunityFilter = inLanguage.extend({
  type: z.enum(opportunityTypes).optional(),
  sector: contentId.optional(),
  country: countryCode.optional(),
  q: searchText.optional(),
});

const pathStepFields = z.object({
  trackId: contentId.nullable(),
  title: line(limits.stepLength),
  order: z.number().min(-1e15).max(1e15),
  done: z.boolean(),
  /** A deleted step stays as a marker, so that an earlier edit can't bring it back. */
  deleted: z.boolean(),
});
const savedItemFields = z.object({
  type: z.enum(opportunityTypes),
  title: line(limits.stepLength),
  saved: z.boolean(),
});
const vaeCheckFields = z.object({ done: z.boolean() });

export const pathStep = pathStepFields.extend({ id: z.string() });
export const savedItem = savedItemFields.extend({ id: z.string() });
export const vaeCheck = vaeCheckFields.extend({ id: z.string() });

export const guidanceWork = [
  z.object({ kind: z.literal('pathStep'), id: contentId, fields: pathStepFields.partial() }),
  z.object({ kind: z.literal('savedItem'), id: contentId, fields: savedItemFields }),
  z.object({ kind: z.literal('vaeCheck'), id: contentId, fields: vaeCheckFields }),
] as const;

export type GuideSection = z.output<typeof section>;
export type Track = z.output<typeof track>;
export type Opportunity = z.output<typeof opportunity>;
export type OpportunityDetail = z.output<typeof opportunityDetail>;
export type OpportunityFilter = z.output<typeof opportunityFilter>;
export type PathStep = z.output<typeof pathStep>;

export const guidanceRoutes = {
  'GET /tracks': {
    summary: 'List the tracks',
    query: inLanguage.extend({ q: searchText.optional() }),
    reply: page(track),
  },
  'GET /sectors': {
    summary: 'List the sectors, with their open offers',
    query: inLanguage,
    reply: page(reference.extend({ summary: z.string(), openOffers: z.int() })),
  },
  'GET /opportunities': {
    summary: 'Search careers, open offers and guides',
    query: opportunityFilter.extend(numberedPages.shape),
    reply: page(opportunity),
  },
  'GET /opportunities/:id': {
    summary: 'Read a career, an offer or a guide',
    params: byContentId,
    query: inLanguage,
    reply: opportunityDetail.extend({ open: z.boolean() }),
  },
} satisfies Routes;
