import { and, eq, isNull } from 'drizzle-orm';
import type { fileRoutes } from '../../contract/api/files';
import { Failure } from '../../contract/errors';
import { MINUTE } from '../../contract/time';
import { readSession } from '../accounts/sessions';
import { readToken, signToken } from '../accounts/tokens';
import { fromNow, inTransaction, type Context } from '../context';
import { one } from '../db/rows';
import { files, type FileRow } from '../db/schema/files';
import type { Handlers } from '../http/handlers';
import { maySeeStudent } from '../schools/student';
import { addDocument, deleteDocument, documentsOf } from './documents';
import { sendFile, sendPortrait } from './serve';

const LINK_LIFETIME = 5 * MINUTE;

async function fileFor(ctx: Context, userId: string, id: string): Promise<FileRow> {
  const file = await ctx.db
    .select()
    .from(files)
    .where(and(eq(files.id, id), isNull(files.discardAt)))
    .then(one);
  const { ownerId, schoolId, studentNumber } = file;
  const allowed =
    schoolId && studentNumber
      ? await maySeeStudent(ctx, userId, { schoolId, studentNumber })
      : ownerId === userId;
  if (!allowed) throw new Failure('not_found');
  return file;
}

export const fileHandlers: Handlers<typeof fileRoutes> = {
  'GET /documents': async (ctx, { user }) => ({ items: await documentsOf(ctx, user.id) }),
  'POST /documents': (ctx, { user, form: { file, kind, vaeItemId = null } }) =>
    addDocument(ctx, user.id, file, { kind, vaeItemId }),
  'DELETE /documents/:id': (ctx, { user, params }) =>
    inTransaction(ctx, tx => deleteDocument(tx, user.id, params.id)),

  async 'GET /files/:id/link'(ctx, { user, session, params: { id } }) {
    await fileFor(ctx, user.id, id);
    return {
      url: `/files/${id}?token=${await signToken(ctx, 'file', { sid: session.id, fileId: id }, fromNow(ctx, LINK_LIFETIME))}`,
    };
  },

  async 'GET /files/:id'(ctx, { params, query, http }) {
    const claims = await readToken(ctx, 'file', query.token);
    if (claims?.fileId !== params.id) throw new Failure('forbidden');
    // The address only names its viewer. What they may see is decided now.
    const { user } = await readSession(ctx, claims.sid);
    const send = query.size === 'portrait' ? sendPortrait : sendFile;
    return send(ctx, http, await fileFor(ctx, user.id, params.id));
  },
};
