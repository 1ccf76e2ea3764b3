import type { Outline, Pack } from '../api/modules';

/** What anyone may see of a module, even a locked one. */
export function outlineOf({ lessons, quizzes }: Pack): Outline {
  return {
    lessons: lessons.map(({ id, title }) => ({ id, title })),
    quizzes: quizzes.map(({ id, title, lessonId, paper, questions }) => ({
      id,
      title,
      lessonId,
      questionIds: questions.map(question => question.id),
      minutes: paper?.minutes,
    })),
  };
}

export function quizIdOf(lessonId: string): string {
  return `${lessonId}.quiz`;
}

export function isPaperId(quizId: string): boolean {
  return quizId === `${moduleIdOf(quizId)}.paper`;
}

/** The id of a lesson, quiz or question starts with its module's. */
export function moduleIdOf(partId: string): string {
  return partId.replace(/\..*/, '');
}
