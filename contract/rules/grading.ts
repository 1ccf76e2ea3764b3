import type { Attempt, AttemptWork } from '../api/learning';
import type { Question } from '../api/modules';
import { Failure } from '../errors';

/** An answer is right when it picks every right option and no other. */
export function isRight(choices: readonly number[], correct: readonly number[]): boolean {
  return (
    correct.every(option => choices.includes(option)) &&
    choices.every(option => correct.includes(option))
  );
}

/** The phone and the server both grade with this. */
export function gradeAttempt(
  work: AttemptWork,
  questions: readonly Pick<Question, 'id' | 'correct'>[],
): Omit<Attempt, 'id' | 'submittedAt'> {
  if (work.choices.length !== questions.length) throw new Failure('answers_mismatch');
  const answers = questions.map((question, index) => {
    const choices = work.choices[index] ?? [];
    return {
      questionId: question.id,
      choices,
      right: isRight(choices, question.correct),
      secondsBeforeEnd: work.secondsBeforeEnd[index] ?? 0,
    };
  });
  const { quizId, version, durationSec } = work;
  return {
    quizId,
    version,
    durationSec,
    answers,
    score: answers.filter(answer => answer.right).length,
  };
}
