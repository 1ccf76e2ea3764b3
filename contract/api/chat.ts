import { z } from 'zod';
import type { ErrorReply } from '../errors';
import { limits } from '../limits';
import { reportReasons } from '../reports';
import {
  byUuid,
  instant,
  line,
  nothing,
  numberedPages,
  page,
  requestId,
  serial,
  text,
  uuid,
} from './fields';
import { upload } from './files';
import type { Routes } from './route';

export const threadKinds = ['support', 'tutoring', 'group'] as const;

export const message = z.object({
  id: z.string(),
  threadId: z.string(),
  /** Its place in the thread, from 1. */
  seq: z.int(),
  /** Null for a member of staff. */
  senderId: z.string().nullable(),
  senderName: z.string(),
  body: z.string(),
  fileKey: z.string().nullable(),
  sentAt: instant,
});

const thread = z.object({
  id: z.string(),
  kind: z.enum(threadKinds),
  title: z.string(),
  unread: z.int(),
  lastMessage: message.pick({ body: true, senderId: true, sentAt: true }).nullable(),
});

const person = z.object({ id: z.string(), name: z.string() });
const threadId = z.object({ id: z.string() });

export const messageSend = z.object({
  threadId: uuid,
  id: requestId,
  body: text(limits.messageLength, { empty: 'text_empty', tooLong: 'text_too_long' }),
});
export const messageReport = z.object({
  threadId: uuid,
  id: requestId,
  reason: z.enum(reportReasons.message),
});
export const threadRead = z.object({ threadId: uuid, seq: z.int32().min(0) });

export type Message = z.output<typeof message>;
export type Thread = z.output<typeof thread>;
export type ThreadView = z.input<typeof thread>;
export type MessageSend = z.output<typeof messageSend>;

export type Acknowledgement = ErrorReply | { error?: undefined; message?: Message };
type Acknowledged<Payload> = (
  payload: Payload,
  acknowledge: (result: Acknowledgement) => void,
) => void;

export interface PhoneEvents {
  'message:send': Acknowledged<MessageSend>;
  'message:report': Acknowledged<z.output<typeof messageReport>>;
  'thread:read': Acknowledged<z.output<typeof threadRead>>;
}

export interface ServerEvents {
  'message:new'(message: Message): void;
  /** Messages were hidden, or the user joined or left a thread. */
  'threads:changed'(): void;
  'threads:unread'(count: number): void;
}

export const chatRoutes = {
  'GET /threads': {
    summary: 'List my threads, and the school groups that I could join',
    reply: page(thread).extend({
      schoolGroups: z.array(z.object({ id: z.string(), name: z.string() })),
    }),
  },
  'GET /threads/:id/messages': {
    summary: 'Read messages in order: the latest, those before `cursor`, or those `after` a number',
    params: byUuid,
    query: numberedPages.extend({ after: serial.optional() }),
    reply: page(message),
  },
  'POST /threads/:id/photos': {
    summary: 'Send a photo to support or a tutor',
    params: byUuid,
    form: z.object({ id: requestId, file: upload }),
    reply: message,
  },

  'POST /groups': {
    summary: 'Create a study group',
    body: z.object({
      name: line(limits.nameLength, { empty: 'name_missing', tooLong: 'name_too_long' }),
    }),
    reply: threadId,
  },
  'POST /groups/join': {
    summary: 'Join a group by its code',
    body: z.object({ code: text(100) }),
    reply: threadId,
  },
  'POST /schools/:id/group': { summary: 'Join my school’s group', params: byUuid, reply: threadId },
  'GET /groups/:id': {
    summary: 'See a group’s members. Its creator also sees its code',
    params: byUuid,
    reply: z.object({
      name: z.string(),
      code: z.string().nullable(),
      creatorId: z.string().nullable(),
      members: z.array(person),
    }),
  },
  'POST /groups/:id/code': {
    summary: 'Renew the code of my group',
    params: byUuid,
    reply: nothing,
  },
  'DELETE /groups/:id/members/:userId': {
    summary: 'Leave a group, or remove a member of mine',
    params: byUuid.extend({ userId: uuid }),
    reply: nothing,
  },

  'GET /blocks': { summary: 'List the people I blocked', reply: page(person) },
  'PUT /blocks/:id': { summary: 'Block someone', params: byUuid, reply: nothing },
  'DELETE /blocks/:id': { summary: 'Unblock someone', params: byUuid, reply: nothing },
} satisfies Routes;
