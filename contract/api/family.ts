import { z } from 'zod';
import { limits } from '../limits';
import { profileEdit, tokens, typedCode, user } from './accounts';
import { debitFields } from './credits';
import { byUuid, nothing, page } from './fields';
import type { Routes } from './route';

const signedInProfile = tokens.extend({ user });
const pin = z.string().regex(new RegExp(`^\\d{${limits.pinDigits}}$`));

export const familyRoutes = {
  'GET /profiles': { summary: 'List my family’s profiles', beforePin: true, reply: page(user) },
  'POST /profiles': {
    summary: 'Add a family profile',
    body: profileEdit.required({ name: true, role: true }),
    reply: signedInProfile,
  },
  'POST /profiles/:id/session': {
    summary: 'Open one of my profiles on this phone',
    beforePin: true,
    params: byUuid,
    reply: signedInProfile,
  },
  'POST /profiles/:id/gift': {
    summary: 'Give `expectedCost` credits to one of my profiles',
    params: byUuid,
    body: z.object({ ...debitFields, expectedCost: debitFields.expectedCost.min(1) }),
    reply: user,
  },
  'DELETE /profiles/:id': { summary: 'Delete one of my profiles', params: byUuid, reply: nothing },

  'PUT /me/pin': {
    summary: 'Set or remove my PIN',
    body: z.object({ pin: pin.nullable() }),
    reply: user,
  },
  'POST /me/pin/check': {
    summary: 'Prove my PIN on this phone',
    beforePin: true,
    body: z.object({ pin }),
    reply: user,
  },
  'POST /me/pin/reset-code': {
    summary: 'Send the account holder a code that resets my PIN',
    beforePin: true,
    reply: z.object({ sentTo: z.string() }),
  },
  'POST /me/pin/reset': {
    summary: 'Remove a forgotten PIN',
    beforePin: true,
    body: z.object({ code: typedCode }),
    reply: user,
  },
} satisfies Routes;
