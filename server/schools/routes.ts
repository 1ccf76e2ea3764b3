import { and, eq } from 'drizzle-orm';
import type { schoolRoutes } from '../../contract/api/school';
import { inTransaction } from '../context';
import { limitGuesses } from '../counters';
import { one } from '../db/rows';
import { schoolLinks } from '../db/schema/schools';
import type { Handlers } from '../http/handlers';
import { endLinks, linksOf, requestLink } from './links';
import { addChild, childrenOf, issueChildLinkCode, revokeAsFamily } from './parents';
import { schoolWithCode } from './schools';
import { isLinked } from './student';

export const schoolHandlers: Handlers<typeof schoolRoutes> = {
  'GET /school-links': async (ctx, { user }) => ({ items: await linksOf(ctx, user.id) }),

  async 'POST /school-links'(ctx, { user, body }) {
    const school = await limitGuesses(ctx, user, () => schoolWithCode(ctx, body.schoolCode));
    return requestLink(ctx, user.id, school, body.studentNumber);
  },

  'DELETE /school-links/:id': (ctx, { user, params }) =>
    inTransaction(ctx, tx =>
      endLinks(tx, eq(schoolLinks.id, params.id), eq(schoolLinks.userId, user.id)),
    ).then(one),

  'POST /school-links/:id/child-link-code': (ctx, { user, params }) =>
    inTransaction(ctx, async tx => {
      const link = await tx.db
        .select()
        .from(schoolLinks)
        .where(and(eq(schoolLinks.id, params.id), eq(schoolLinks.userId, user.id), isLinked))
        .for('share')
        .then(one);
      return issueChildLinkCode(tx, link);
    }),

  'GET /children': async (ctx, { user }) => ({ items: await childrenOf(ctx, user.id) }),
  'POST /children': (ctx, { user, body }) =>
    limitGuesses(ctx, user, () =>
      inTransaction(ctx, tx => addChild(tx, user.id, body.schoolCode, body.childLinkCode)),
    ),
  'DELETE /parent-links/:id': (ctx, { user, params }) => revokeAsFamily(ctx, user.id, params.id),
};
