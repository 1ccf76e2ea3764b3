import { eq } from 'drizzle-orm';
import type { WorkOf } from '../../contract/api/sync';
import { gradeAttempt } from '../../contract/rules/grading';
import { moduleIdOf, quizIdOf } from '../../contract/rules/outline';
import { remember, type Context } from '../context';
import { one, preparedInsert } from '../db/rows';
import { attempts, completions, reviews } from '../db/schema/learning';
import { markingKeys } from '../db/schema/modules';
import { qualifyInvitee } from '../earnings/referrals';
import { openVersion } from '../modules/access';
import { readModule } from '../modules/catalogue';
import { markingKey } from '../modules/published';
import { fileReport } from '../reports';
import type { Stamp } from '../sync/stamp';

const insertAttempt = preparedInsert(attempts);
const insertCompletion = preparedInsert(completions);
const insertReview = preparedInsert(reviews);

export async function saveAttempt(
  tx: Context,
  work: WorkOf<'attempt'>,
  stamp: Stamp,
): Promise<typeof attempts.$inferSelect> {
  const { questions, moduleId, paid } = await markingKey(tx, work.quizId, work.version);
  // Marking would give away a locked module's answers.
  if (paid) await openVersion(tx, stamp.userId, moduleId);
  const attempt = { ...stamp, ...gradeAttempt(work, questions), submittedAt: stamp.at };
  await insertAttempt(tx.db, attempt);
  return attempt;
}

export async function saveReview(
  tx: Context,
  work: WorkOf<'review'>,
  stamp: Stamp,
): Promise<typeof reviews.$inferSelect> {
  const review = { ...work, ...stamp, reviewedAt: stamp.at };
  await insertReview(tx.db, review);
  return review;
}

export async function reportMistake(
  tx: Context,
  work: WorkOf<'mistake'>,
  { userId }: Stamp,
): Promise<void> {
  await readModule(tx, moduleIdOf(work.subjectId));
  await fileReport(tx, { ...work, userId, kind: 'content' });
}

export async function saveCompletion(
  tx: Context,
  { lessonId }: WorkOf<'completion'>,
  stamp: Stamp,
): Promise<void> {
  // Every lesson ever published has a quiz, even one that a newer version dropped.
  await remember(tx, `lesson ${lessonId}`, () =>
    tx.db
      .select({ version: markingKeys.version })
      .from(markingKeys)
      .where(eq(markingKeys.quizId, quizIdOf(lessonId)))
      .limit(1)
      .then(one),
  );
  await insertCompletion(tx.db, { ...stamp, id: lessonId, completedAt: stamp.at });
  await qualifyInvitee(tx, stamp.userId);
}
