import { eq } from 'drizzle-orm';
import type { accountRoutes } from '../../contract/api/accounts';
import { inTransaction } from '../context';
import { sessions } from '../db/schema/accounts';
import type { Handlers } from '../http/handlers';
import { callerAddress } from '../http/request';
import { sendCode } from './codeDelivery';
import { parseContact } from './contact';
import { endSessions, refreshSession } from './sessions';
import { signIn } from './signIn';
import { editProfile } from './users';

export const accountHandlers: Handlers<typeof accountRoutes> = {
  async 'POST /auth/request-code'(ctx, { body, http }) {
    const contact = parseContact(body);
    const delivery = await sendCode(ctx, contact, body.language, callerAddress(ctx, http));
    return { ...delivery, sentTo: contact.address };
  },
  'POST /auth/verify': (ctx, { body }) => signIn(ctx, body),
  'POST /auth/refresh': (ctx, { body }) => refreshSession(ctx, body.refreshToken),
  'POST /auth/sign-out': (ctx, { session }) => endSessions(ctx, eq(sessions.id, session.id)),
  'GET /me': async (_, { user }) => user,
  'PATCH /me': (ctx, { user, body }) =>
    inTransaction(ctx, tx => editProfile(tx, user.id, body, tx.now())),
};
