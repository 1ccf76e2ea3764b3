import { and, eq, ne } from 'drizzle-orm';
import type { chatRoutes } from '../../contract/api/chat';
import { inTransaction } from '../context';
import { limitGuesses } from '../counters';
import { one } from '../db/rows';
import { users } from '../db/schema/accounts';
import { blocks, members, messages } from '../db/schema/chat';
import type { Handlers } from '../http/handlers';
import { announceChange } from './audience';
import {
  byFirstName,
  createGroup,
  joinByCode,
  joinSchoolGroup,
  membersOf,
  removeMember,
  renewGroupCode,
  schoolGroupsOnOffer,
} from './groups';
import { postPhoto, readMessages } from './messages';
import { isVisibleTo, threadOfMember, threadsOf } from './threads';

export const chatHandlers: Handlers<typeof chatRoutes> = {
  'GET /threads': async (ctx, { user }) => ({
    items: await threadsOf(ctx, user.id),
    schoolGroups: await schoolGroupsOnOffer(ctx, user.id),
  }),

  async 'GET /threads/:id/messages'(ctx, { user, params, query }) {
    await threadOfMember(ctx, params.id, user.id);
    return readMessages(ctx, params.id, isVisibleTo(user.id), query);
  },

  'POST /threads/:id/photos': (ctx, { user, params, form }) =>
    postPhoto(ctx, user, params.id, form),

  'POST /groups': (ctx, { user, body }) => createGroup(ctx, user.id, body.name),
  'POST /groups/join': (ctx, { user, body }) =>
    limitGuesses(ctx, user, () => inTransaction(ctx, tx => joinByCode(tx, user.id, body.code))),
  'POST /schools/:id/group': (ctx, { user, params }) =>
    inTransaction(ctx, tx => joinSchoolGroup(tx, user.id, params.id)),

  async 'GET /groups/:id'(ctx, { user, params }) {
    const { title, code, ownerId } = await threadOfMember(ctx, params.id, user.id);
    return {
      name: title,
      creatorId: ownerId,
      code: ownerId === user.id ? code : null,
      members: await membersOf(ctx, params.id),
    };
  },

  'POST /groups/:id/code': (ctx, { user, params }) => renewGroupCode(ctx, user.id, params.id),
  'DELETE /groups/:id/members/:userId': (ctx, { user, params }) =>
    inTransaction(ctx, tx => removeMember(tx, user.id, params.id, params.userId)),

  'GET /blocks': async (ctx, { user }) => ({
    items: await ctx.db
      .select({ id: users.id, name: users.name })
      .from(blocks)
      .innerJoin(users, eq(users.id, blocks.blockedId))
      .where(eq(blocks.userId, user.id))
      .then(byFirstName),
  }),

  async 'PUT /blocks/:id'(ctx, { user, params }) {
    // Only someone who wrote where the user can read, or the list would give away strangers' names.
    await ctx.db
      .select({ seq: messages.seq })
      .from(messages)
      .innerJoin(members, eq(members.threadId, messages.threadId))
      .where(
        and(
          eq(messages.senderId, params.id),
          ne(messages.senderId, user.id),
          eq(members.userId, user.id),
        ),
      )
      .limit(1)
      .then(one);
    await ctx.db
      .insert(blocks)
      .values({ userId: user.id, blockedId: params.id })
      .onConflictDoNothing();
    await announceChange(ctx, user.id);
  },

  async 'DELETE /blocks/:id'(ctx, { user, params }) {
    await ctx.db
      .delete(blocks)
      .where(and(eq(blocks.userId, user.id), eq(blocks.blockedId, params.id)));
    await announceChange(ctx, user.id);
  },
};
