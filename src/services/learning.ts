import { v4 as newId } from 'uuid';
import type { Quiz } from '../../contract/api/modules';
import { gradeAttempt } from '../../contract/rules/grading';
import { moduleIdOf } from '../../contract/rules/outline';
import type { Material } from '../offline/library';
import type { Paper } from '../offline/paper';
import { attemptOf, type Sitting } from '../offline/sitting';
import type { Account } from './account';

export interface OpenQuiz {
  quiz: Quiz;
  material: Material;
  /** The sitting that was left unfinished, if any. */
  saved?: Sitting;
}

export function completeLesson(account: Account, lessonId: string): Promise<void> {
  const completedAt = new Date(account.clock.now()).toISOString();
  return account.queue({ kind: 'completion', lessonId }, [
    { collection: 'completions', fields: { id: lessonId, completedAt } },
  ]);
}

/** An unfinished sitting carries on with the version that it began on. */
export async function openQuiz(
  account: Account,
  quizId: string,
  begun?: Sitting,
): Promise<OpenQuiz> {
  const read = async (version: number, saved?: Sitting): Promise<OpenQuiz> => {
    const { part, material } = await account.library.read<Quiz>(quizId, version);
    return { quiz: part, material, saved };
  };
  const { module } = await account.downloader.open(moduleIdOf(quizId));
  if (begun) return read(begun.version, begun);
  const saved = await account.drafts.get<Sitting>(quizId);
  if (!saved || account.replica.state.getState().records.attempts?.[saved.id])
    return read(module.version);
  // Its version is gone only if the user removed that download.
  return read(saved.version, saved).catch(() => read(module.version));
}

export function saveSitting(account: Account, sitting: Sitting): Promise<void> {
  return account.drafts.set({ [sitting.quizId]: sitting });
}

export async function submitSitting(
  account: Account,
  sitting: Sitting,
  quiz: Pick<Paper, 'questions'>,
): Promise<void> {
  const now = account.clock.now();
  const work = attemptOf(sitting, now);
  const fields = {
    ...gradeAttempt(work, quiz.questions),
    id: sitting.id,
    submittedAt: new Date(now).toISOString(),
  };
  await account.queue(work, [{ collection: 'attempts', fields }], sitting.id);
  await account.drafts.remove([sitting.quizId]);
}

export function recordReview(account: Account, itemId: string, right: boolean): Promise<void> {
  const fields = {
    id: newId(),
    itemId,
    right,
    reviewedAt: new Date(account.clock.now()).toISOString(),
  };
  return account.queue(
    { kind: 'review', itemId, right },
    [{ collection: 'reviews', fields }],
    fields.id,
  );
}
