import { z } from 'zod';
import { limits } from '../limits';
import { typedCode, typedContact, user } from './accounts';
import { bytes, byUuid, instant, nothing, page, uuid } from './fields';
import type { Routes } from './route';

const signIn = z.object({
  id: z.string(),
  deviceName: z.string(),
  seenAt: instant,
  current: z.boolean(),
});

const userIds = z.object({ ids: z.array(uuid).max(limits.pageSize) });

export const privacyRoutes = {
  'PUT /me/contact': {
    summary: 'Add or change my number or e-mail, with a code sent to it',
    body: typedContact.extend({ code: typedCode }),
    reply: user,
  },
  'GET /me/sessions': { summary: 'List my signed-in devices', reply: page(signIn) },
  'DELETE /me/sessions/:id': { summary: 'Sign a device out', params: byUuid, reply: nothing },
  'GET /me/export': {
    summary: 'Download my records and files',
    produces: 'application/zip',
    reply: bytes,
  },
  'DELETE /me': { summary: 'Delete my account and its family profiles', reply: nothing },
  'POST /auth/deleted': {
    summary: 'Say which of a phone’s former users are deleted, so that it erases their work',
    access: 'public',
    body: userIds,
    reply: userIds,
  },
} satisfies Routes;
