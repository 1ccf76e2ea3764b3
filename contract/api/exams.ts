import { z } from 'zod';
import { exams } from '../schooling';
import { countryCode, page } from './fields';
import type { Routes } from './route';

const examDate = z.object({ exam: z.enum(exams), date: z.string() });
export type ExamDate = z.output<typeof examDate>;

export const examRoutes = {
  'GET /exam-dates': {
    summary: 'List a country’s exam dates',
    query: z.object({ country: countryCode }),
    reply: page(examDate),
  },
} satisfies Routes;
