import { z } from 'zod';
import { limits } from '../limits';
import { byUuid, instant, nothing, numberedPages, optionalText, page, text } from './fields';
import { upload } from './files';
import type { Routes } from './route';
import { childLinkCode, linkStatuses, studentNumber } from './school';
import { attendanceRow, documentRow, recordKey, reportCardRow, studentCardRow } from './schoolRows';

const access = 'school';

const batchOutcome = z.object({
  saved: z.int(),
  rejected: z.array(z.object({ position: z.int(), reason: z.string() })),
});
export type BatchOutcome = z.output<typeof batchOutcome>;

/** Rows are documented here and validated one by one, so that a bad one holds up no other. */
function batchOf(row: z.ZodType): z.ZodObject<{ items: z.ZodArray<z.ZodUnknown> }> {
  const { properties, required } = z.toJSONSchema(row, { io: 'input' });
  return z.object({
    items: z
      .array(z.unknown().meta({ type: 'object', properties, required }))
      .max(limits.schoolBatch),
  });
}

const link = z.object({
  id: z.string(),
  studentNumber: z.string(),
  name: z.string(),
  createdAt: instant,
});

export const schoolPlatformRoutes = {
  'GET /school/links': {
    summary: 'List pupils’ links',
    access,
    query: numberedPages.extend({
      status: z.enum(linkStatuses).optional(),
      studentNumber: studentNumber.optional(),
    }),
    reply: page(link.extend({ status: z.enum(linkStatuses) })),
  },
  'POST /school/links/:id/confirm': {
    summary: 'Confirm a link, with the code that the pupil shows',
    access,
    params: byUuid,
    body: z.object({ claimCode: text(40) }),
    reply: nothing,
  },
  'POST /school/links/:id/reject': {
    summary: 'Reject a pending link',
    access,
    params: byUuid,
    body: z.object({ reason: optionalText(300).optional() }),
    reply: nothing,
  },
  'DELETE /school/links/:id': { summary: 'End a link', access, params: byUuid, reply: nothing },
  'PUT /school/report-cards': {
    summary: 'Send report cards',
    access,
    body: batchOf(reportCardRow),
    reply: batchOutcome,
  },
  'PUT /school/attendance': {
    summary: 'Send attendance',
    access,
    body: batchOf(attendanceRow),
    reply: batchOutcome,
  },
  'PUT /school/student-cards': {
    summary: 'Send student cards',
    access,
    body: batchOf(studentCardRow),
    reply: batchOutcome,
  },
  'PUT /school/documents': {
    summary: 'Send documents',
    access,
    body: batchOf(documentRow),
    reply: batchOutcome,
  },
  'POST /school/removals': { summary: 'Remove a record', access, body: recordKey, reply: nothing },
  'POST /school/files': {
    summary: 'Upload a file for a record to name',
    access,
    form: z.object({ studentNumber, file: upload }),
    reply: z.object({ fileKey: z.string() }),
  },
  'POST /school/child-link-codes': {
    summary: 'Issue a code for a parent',
    access,
    body: z.object({ studentNumber }),
    reply: childLinkCode,
  },
  'GET /school/parent-links': {
    summary: 'List active parent links',
    access,
    query: numberedPages.extend({ studentNumber: studentNumber.optional() }),
    reply: page(link),
  },
  'DELETE /school/parent-links/:id': {
    summary: 'Revoke a parent link',
    access,
    params: byUuid,
    reply: nothing,
  },
} satisfies Routes;
