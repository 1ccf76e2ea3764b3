import { z } from 'zod';
import { byUuid, instant, line, nothing, page, text } from './fields';
import { document } from './files';
import type { Routes } from './route';

export const linkStatuses = ['pending', 'linked', 'rejected'] as const;
export const attendanceStatuses = ['present', 'absent', 'late'] as const;

/** Text, so that leading zeros are kept. */
export const studentNumber = line(40, {
  empty: 'student_number_invalid',
  tooLong: 'student_number_invalid',
}).toUpperCase();

const subjectMark = z.object({
  name: z.string(),
  mark: z.number().nullable(),
  scale: z.number(),
  coefficient: z.number(),
  remark: z.string().nullish(),
});

const reportCard = z.object({
  year: z.string(),
  /** `T1` to `T3` for trimesters, `S1` or `S2` for semesters. */
  term: z.string(),
  subjects: z.array(subjectMark),
  average: z.number().nullable(),
  scale: z.number(),
  rank: z.int().nullable(),
  classSize: z.int().nullable(),
  remark: z.string().nullable(),
  fileKey: z.string().nullable(),
});

const studentCard = z.object({
  name: z.string(),
  className: z.string(),
  photoKey: z.string().nullable(),
  validUntil: z.string(),
});

const studentRecords = z.object({
  /** Oldest first. */
  reportCards: z.array(reportCard),
  /** For the current school year. */
  attendance: z.object({
    present: z.int(),
    absent: z.int(),
    late: z.int(),
    latestMisses: z.array(z.object({ date: z.string(), status: z.enum(attendanceStatuses) })),
  }),
  documents: z.array(document),
  card: studentCard.optional(),
});

const schoolLink = z.object({
  id: z.string(),
  schoolName: z.string(),
  schoolCode: z.string(),
  studentNumber: z.string(),
  status: z.enum(linkStatuses),
  claimCode: z.string(),
  rejectionReason: z.string().nullable(),
  linkedAt: instant.nullable(),
  /** These two come only once the school has confirmed the link. */
  records: studentRecords.optional(),
  parents: z.array(z.object({ id: z.string(), name: z.string() })).optional(),
});

/** Its id is the parent link's. */
const child = z.object({
  id: z.string(),
  name: z.string(),
  schoolName: z.string(),
  records: studentRecords,
});

export const childLinkCode = z.object({ code: z.string(), expiresAt: instant });

export type SubjectMark = z.output<typeof subjectMark>;
export type ReportCard = z.output<typeof reportCard>;
export type StudentCard = z.output<typeof studentCard>;
export type StudentRecords = z.output<typeof studentRecords>;
export type StudentRecordRows = z.input<typeof studentRecords>;
export type SchoolLink = z.output<typeof schoolLink>;
export type SchoolLinkView = z.input<typeof schoolLink>;
export type LinkedChild = z.output<typeof child>;
export type LinkedChildView = z.input<typeof child>;

export const schoolRoutes = {
  'GET /school-links': {
    summary: 'List my school links, with the records of the confirmed ones',
    reply: page(schoolLink),
  },
  'POST /school-links': {
    summary: 'Ask to be linked to a school',
    body: z.object({ schoolCode: text(100), studentNumber }),
    reply: schoolLink,
  },
  'DELETE /school-links/:id': { summary: 'Unlink a school', params: byUuid, reply: nothing },
  'POST /school-links/:id/child-link-code': {
    summary: 'Issue a code for a parent',
    params: byUuid,
    reply: childLinkCode,
  },
  'GET /children': { summary: 'List my children, with their school records', reply: page(child) },
  'POST /children': {
    summary: 'Add a child',
    body: z.object({ schoolCode: text(100), childLinkCode: text(100) }),
    reply: z.object({ id: z.string() }),
  },
  'DELETE /parent-links/:id': {
    summary: 'Revoke a parent link, as the parent or the child',
    params: byUuid,
    reply: nothing,
  },
} satisfies Routes;
