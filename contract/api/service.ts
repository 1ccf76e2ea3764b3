import { z } from 'zod';
import type { Routes } from './route';

const operator = z.object({ name: z.string(), address: z.string(), email: z.string() });
export type Operator = z.output<typeof operator>;

export const serviceRoutes = {
  'GET /health': {
    summary: 'Check the server and its database',
    access: 'public',
    reply: z.object({ status: z.literal('ok') }),
  },
  'GET /operator': { summary: 'Say who runs this service', access: 'public', reply: operator },
} satisfies Routes;
