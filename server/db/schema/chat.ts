import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { threadKinds } from '../../../contract/api/chat';
import { ownedByUser, users } from './accounts';
import { bytea, instant, serialNumber } from './columns';
import { schools } from './schools';
import { staff } from './staff';

export const threads = pgTable(
  'threads',
  {
    id: uuid().primaryKey().defaultRandom(),
    kind: text({ enum: threadKinds }).notNull(),
    title: text().notNull().default(''),
    /** The user whom staff are helping, or the group's creator. */
    ownerId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    /** The assigned agent, or the tutor. */
    staffId: uuid().references(() => staff.id),
    moduleId: text(),
    schoolId: uuid()
      .unique()
      .references(() => schools.id),
    code: text().unique(),
    lastSeq: integer().notNull().default(0),
    /** When the user wrote the first message that staff haven't answered. */
    waitingSince: instant(),
    /** Whether it shows in the staff's inbox. */
    open: boolean().notNull().default(false),
  },
  table => [
    uniqueIndex('one_support_thread')
      .on(table.ownerId)
      .where(sql`kind = 'support'`),
    unique('one_tutoring_thread').on(table.ownerId, table.staffId, table.moduleId),
    index()
      .on(table.kind, table.waitingSince)
      .where(sql`open`),
  ],
);

export type ThreadRow = typeof threads.$inferSelect;

const inThread = {
  threadId: uuid()
    .notNull()
    .references(() => threads.id, { onDelete: 'cascade' }),
};

export const members = pgTable(
  'thread_members',
  { ...inThread, ...ownedByUser, number: serialNumber(), readSeq: integer().notNull().default(0) },
  table => [primaryKey({ columns: [table.threadId, table.userId] }), index().on(table.userId)],
);

export const messages = pgTable(
  'messages',
  {
    ...inThread,
    seq: integer().notNull(),
    id: text().notNull(),
    senderId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    staffId: uuid().references(() => staff.id),
    senderName: text().notNull(),
    body: text().notNull(),
    fileKey: uuid(),
    sentAt: instant().notNull(),
    removed: boolean().notNull().default(false),
  },
  table => [
    primaryKey({ columns: [table.threadId, table.seq] }),
    unique('one_message_per_id').on(table.threadId, table.id),
    index().on(table.senderId),
  ],
);

export type MessageRow = typeof messages.$inferSelect;

export const blocks = pgTable(
  'blocks',
  {
    ...ownedByUser,
    blockedId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
  },
  table => [primaryKey({ columns: [table.userId, table.blockedId] }), index().on(table.blockedId)],
);

/** Socket.IO's adapter passes through here what is too long for NOTIFY. */
export const socketAttachments = pgTable('socket_io_attachments', {
  id: serialNumber().primaryKey(),
  createdAt: instant().defaultNow(),
  payload: bytea(),
});
