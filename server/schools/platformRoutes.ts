// The school's own average prevails where it gives one.
import { and, eq, getTableColumns } from 'drizzle-orm';
import type { schoolPlatformRoutes } from '../../contract/api/schoolPlatform';
import {
  attendanceRow,
  documentRow,
  reportCardRow,
  studentCardRow,
} from '../../contract/api/schoolRows';
import { limits } from '../../contract/limits';
import { averageOf } from '../../contract/rules/marks';
import { inTransaction } from '../context';
import { eqIfGiven, one } from '../db/rows';
import { users } from '../db/schema/accounts';
import {
  attendance,
  parentLinks,
  reportCards,
  schoolDocuments,
  schoolLinks,
  studentCards,
} from '../db/schema/schools';
import { inspectUpload } from '../files/inspect';
import { storeUpload } from '../files/storage';
import type { Handlers } from '../http/handlers';
import { newestFirst } from '../http/paging';
import { removeRecord, saveBatch } from './batches';
import { confirmLink, endLinks, rejectLink } from './links';
import { issueChildLinkCode, revokeParentLinks } from './parents';
import { isActiveParent } from './student';

const reportCardWithAverage = reportCardRow.transform(card => ({
  ...card,
  average: card.average ?? averageOf(card.subjects, card.scale),
}));
const studentCardWithFile = studentCardRow.transform(card => ({ ...card, fileKey: card.photoKey }));

export const schoolPlatformHandlers: Handlers<typeof schoolPlatformRoutes> = {
  'GET /school/links': (ctx, { school, query }) =>
    newestFirst(
      ctx.db
        .select({ ...getTableColumns(schoolLinks), name: users.name })
        .from(schoolLinks)
        .innerJoin(users, eq(users.id, schoolLinks.userId))
        .$dynamic(),
      {
        where: and(
          eq(schoolLinks.schoolId, school.id),
          eqIfGiven(schoolLinks.status, query.status),
          eqIfGiven(schoolLinks.studentNumber, query.studentNumber),
        ),
        by: schoolLinks.number,
        numberOf: link => link.number,
        cursor: query.cursor,
        size: limits.pageSize,
      },
    ),
  'POST /school/links/:id/confirm': (ctx, { school, params, body }) =>
    confirmLink(ctx, school.id, params.id, body.claimCode),
  'POST /school/links/:id/reject': (ctx, { school, params, body }) =>
    rejectLink(ctx, school.id, params.id, body.reason),
  'DELETE /school/links/:id': (ctx, { school, params }) =>
    inTransaction(ctx, tx =>
      endLinks(tx, eq(schoolLinks.id, params.id), eq(schoolLinks.schoolId, school.id)),
    ).then(one),

  'PUT /school/report-cards': (ctx, { school, body }) =>
    saveBatch(ctx, school.id, reportCards, reportCardWithAverage, body.items),
  'PUT /school/attendance': (ctx, { school, body }) =>
    saveBatch(ctx, school.id, attendance, attendanceRow, body.items),
  'PUT /school/student-cards': (ctx, { school, body }) =>
    saveBatch(ctx, school.id, studentCards, studentCardWithFile, body.items),
  'PUT /school/documents': (ctx, { school, body }) =>
    saveBatch(ctx, school.id, schoolDocuments, documentRow, body.items),
  'POST /school/removals': (ctx, { school, body }) => removeRecord(ctx, school.id, body),

  async 'POST /school/files'(ctx, { school, form: { studentNumber, file } }) {
    const { id } = await storeUpload(
      ctx,
      { schoolId: school.id, studentNumber },
      await inspectUpload(file),
    );
    return { fileKey: id };
  },

  'POST /school/child-link-codes': (ctx, { school, body }) =>
    issueChildLinkCode(ctx, { ...body, schoolId: school.id }),
  'GET /school/parent-links': (ctx, { school, query }) =>
    newestFirst(
      ctx.db
        .select({ ...getTableColumns(parentLinks), name: users.name })
        .from(parentLinks)
        .innerJoin(users, eq(users.id, parentLinks.parentId))
        .$dynamic(),
      {
        where: and(
          eq(parentLinks.schoolId, school.id),
          isActiveParent,
          eqIfGiven(parentLinks.studentNumber, query.studentNumber),
        ),
        by: parentLinks.number,
        numberOf: link => link.number,
        cursor: query.cursor,
        size: limits.pageSize,
      },
    ),
  'DELETE /school/parent-links/:id': (ctx, { school, params }) =>
    revokeParentLinks(ctx, eq(parentLinks.id, params.id), eq(parentLinks.schoolId, school.id)).then(
      one,
    ),
};
