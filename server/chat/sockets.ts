import type { Socket } from 'socket.io';
import type { z } from 'zod';
import {
  message,
  messageReport,
  messageSend,
  threadRead,
  type Acknowledgement,
  type PhoneEvents,
} from '../../contract/api/chat';
import { authenticate, readSession } from '../accounts/sessions';
import { staffFromCookies } from '../console/signIn';
import type { Context } from '../context';
import type { UserRow } from '../db/schema/accounts';
import { requirePin } from '../family/permissions';
import { asFailure, errorReply, parseInput } from '../http/errors';
import { createPace, type Pace } from '../http/pace';
import { staffRoom } from '../live';
import { postAsUser } from './messages';
import { reportMessage } from './moderation';
import { markRead, unreadCount } from './threads';

function serveUser(
  ctx: Context,
  socket: Socket,
  sessionId: string,
  userId: string,
  pace: Pace,
): void {
  /** Every event is answered, and none is trusted to come with a callback. */
  function handle<Schema extends z.ZodType>(
    event: keyof PhoneEvents,
    schema: Schema,
    perform: (user: UserRow, payload: z.output<Schema>) => Promise<Acknowledgement | void>,
  ): void {
    socket.on(event, async (...sent: unknown[]) => {
      const result = await pace(userId)
        .then(() => readSession(ctx, sessionId))
        .then(signedIn => {
          requirePin(signedIn);
          return perform(signedIn.user, parseInput(schema, sent[0]));
        })
        .catch((error: unknown) => errorReply(asFailure(error, ctx.log)));
      const acknowledge = sent.at(-1);
      if (typeof acknowledge === 'function') acknowledge(result ?? {});
    });
  }

  const sendUnread = async (): Promise<void> =>
    void socket.emit('threads:unread', await unreadCount(ctx, userId));

  handle('message:send', messageSend, async (user, draft) => ({
    message: message.parse(await postAsUser(ctx, user, draft)),
  }));
  handle('message:report', messageReport, (user, report) => reportMessage(ctx, user.id, report));
  handle('thread:read', threadRead, (user, { threadId, seq }) =>
    markRead(ctx, user.id, threadId, seq).then(sendUnread),
  );

  const recount = (): void =>
    void sendUnread().catch((error: unknown) => asFailure(error, ctx.log));
  socket.onAnyOutgoing(event => event === 'threads:changed' && recount());
  recount();
}

/** A token is checked when the socket opens. From then on its sign-in counts, not its expiry. */
export function serveSockets(ctx: Context): void {
  const pace = createPace();

  async function admit(socket: Socket): Promise<void> {
    const { auth, headers } = socket.handshake;
    const member = auth.token ? undefined : await staffFromCookies(ctx, headers.cookie);
    if (member) {
      socket.data = { room: staffRoom(member) };
      return;
    }
    const { user, session } = await authenticate(ctx, String(auth.token));
    await pace(user.id);
    socket.data = { room: session.id, userId: user.id };
  }

  ctx.live.use(
    (socket, next) =>
      void admit(socket).then(
        () => next(),
        (error: unknown) => next(asFailure(error, ctx.log)),
      ),
  );
  ctx.live.on('connection', socket => {
    const { room, userId } = socket.data as { room: string; userId?: string };
    void socket.join(room);
    if (userId) serveUser(ctx, socket, room, userId, pace);
  });
}
