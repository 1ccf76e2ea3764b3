import { and, desc, eq, gte } from 'drizzle-orm';
import type { StudentRecordRows } from '../../contract/api/school';
import type { Context } from '../context';
import { files } from '../db/schema/files';
import { attendance, reportCards, schoolDocuments, studentCards } from '../db/schema/schools';
import { isStudent, type Student } from './student';

const LATEST_MISSES = 10;
const AUGUST = 7;

function schoolYearStart(now: Date): string {
  return `${now.getUTCFullYear() - (now.getUTCMonth() < AUGUST ? 1 : 0)}-08-01`;
}

export async function recordsOf(
  { db, now }: Context,
  student: Student,
): Promise<StudentRecordRows> {
  const [cards, days, documents, [card]] = await Promise.all([
    db
      .select()
      .from(reportCards)
      .where(isStudent(reportCards, student))
      .orderBy(reportCards.year, reportCards.term),
    db
      .select({ date: attendance.date, status: attendance.status })
      .from(attendance)
      .where(and(isStudent(attendance, student), gte(attendance.date, schoolYearStart(now()))))
      .orderBy(desc(attendance.date)),
    db
      .select({ file: files, document: schoolDocuments })
      .from(schoolDocuments)
      .innerJoin(files, eq(files.id, schoolDocuments.fileKey))
      .where(isStudent(schoolDocuments, student))
      .orderBy(desc(files.createdAt)),
    db.select().from(studentCards).where(isStudent(studentCards, student)),
  ]);
  const daysOf = (wanted: string): number => days.filter(({ status }) => status === wanted).length;
  return {
    reportCards: cards,
    attendance: {
      present: daysOf('present'),
      absent: daysOf('absent'),
      late: daysOf('late'),
      latestMisses: days.filter(({ status }) => status !== 'present').slice(0, LATEST_MISSES),
    },
    documents: documents.map(({ file, document }) => ({ ...file, ...document })),
    card: card && { ...card, photoKey: card.fileKey },
  };
}
