import { desc, eq } from 'drizzle-orm';
import type { privacyRoutes } from '../../contract/api/privacy';
import { limits } from '../../contract/limits';
import { withCode } from '../accounts/codes';
import { parseContact } from '../accounts/contact';
import { attachContact } from '../accounts/contactChange';
import { endSessions } from '../accounts/sessions';
import { lockUser } from '../accounts/users';
import { inTransaction } from '../context';
import { sessions } from '../db/schema/accounts';
import { requireNoPause } from '../family/permissions';
import { leaveFamily } from '../family/profiles';
import type { Handlers } from '../http/handlers';
import { deletedAmong, requestDeletion } from './deletion';
import { exportUser } from './export';

export const privacyHandlers: Handlers<typeof privacyRoutes> = {
  async 'PUT /me/contact'(ctx, call) {
    // Or whoever reset the PIN could take the account away, and wait out the pause.
    requireNoPause(ctx, call);
    const contact = parseContact(call.body);
    return withCode(ctx, contact.address, call.body.code, async tx => {
      await leaveFamily(tx, call.user);
      await lockUser(tx, call.user.id);
      return attachContact(tx, call.user.id, contact);
    });
  },

  async 'GET /me/sessions'(ctx, { user, session }) {
    const rows = await ctx.db
      .select()
      .from(sessions)
      .where(eq(sessions.userId, user.id))
      .orderBy(desc(sessions.seenAt))
      .limit(limits.pageSize);
    return { items: rows.map(row => ({ ...row, current: row.id === session.id })) };
  },

  async 'DELETE /me/sessions/:id'(ctx, call) {
    await endSessions(ctx, eq(sessions.id, call.params.id), eq(sessions.userId, call.user.id));
  },

  async 'GET /me/export'(ctx, call) {
    return call.http.body(exportUser(ctx, call.user), 200, { 'content-type': 'application/zip' });
  },

  async 'DELETE /me'(ctx, call) {
    requireNoPause(ctx, call);
    await inTransaction(ctx, tx => requestDeletion(tx, call.user));
  },

  'POST /auth/deleted': async (ctx, { body }) => ({ ids: await deletedAmong(ctx, body.ids) }),
};
