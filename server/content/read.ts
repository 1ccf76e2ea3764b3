import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Lesson, Quiz } from '../../contract/api/modules';
import { findFormulas } from '../../contract/rules/markup';
import type { Figure } from './figures';
import { listFolder } from './files';
import { problemAt, type Problem } from './problems';
import { checkQuestions } from './questions';
import { readModule, type Draft } from './readModule';
import type { ModuleFields } from './schemas';

/** Raise this when formulas are drawn or spoken differently, so that they are published again. */
const MATHS_REVISION = 1;

/** All that goes into a pack, before its formulas are typeset. */
export interface SourceModule {
  id: string;
  fields: ModuleFields;
  lessons: Lesson[];
  quizzes: Quiz[];
  figures: Figure[];
  formulas: string[];
  fingerprint: string;
}

export interface Curriculum {
  /** Fit to publish only when there are no problems. */
  modules: SourceModule[];
  problems: Problem[];
}

/** Modules whose fingerprint is among `published` have passed the slow checks, and skip them. */
export async function readCurriculum(
  folder: string,
  published: ReadonlySet<string> = new Set(),
): Promise<Curriculum> {
  const problems: Problem[] = [];
  const root = join(folder, 'modules');
  const drafts: Draft[] = [];
  for (const entry of existsSync(root) ? listFolder(root) : []) {
    if (!entry.isFile()) drafts.push(await readModule(join(root, entry.name), problems));
  }
  // Otherwise a mistyped folder would retire the whole catalogue.
  if (!drafts.length) problems.push({ file: root, line: 1, message: 'No modules found' });

  problems.push(...checkQuestions(drafts.flatMap(draft => draft.questions)));
  nameTopics(drafts, problems);

  const modules: SourceModule[] = [];
  for (const draft of drafts) {
    const module = draft.fields && finish(draft, draft.fields);
    if (module) modules.push(module);
    if (!module || !published.has(module.fingerprint)) await checkMarkup(draft, problems);
  }
  return { modules, problems };
}

/** Gives each mock exam the titles of the lessons that it tests, which live in other modules. */
function nameTopics(drafts: Draft[], problems: Problem[]): void {
  const lessons = drafts.flatMap(draft => draft.lessons);
  for (const { quizzes, questions } of drafts) {
    const topics = quizzes[0]?.paper?.topics;
    if (!topics) continue;
    for (const { question, placeOf } of questions) {
      const lesson = lessons.find(({ id }) => id === question.lessonId);
      const written = question.lessonId?.replace('.', '/');
      if (lesson) topics[lesson.id] = lesson.title;
      else problems.push(problemAt(placeOf('lesson'), `There is no lesson ${written}`));
    }
  }
}

function finish(
  { id, lessons, quizzes, figures, texts }: Draft,
  fields: ModuleFields,
): SourceModule {
  const formulas = [...new Set(texts.passages.flatMap(({ text }) => findFormulas(text)))];
  // Figures count through their keys, which are in the text.
  const fingerprint = createHash('sha256')
    .update(JSON.stringify([id, fields, lessons, quizzes, formulas.length && MATHS_REVISION]))
    .digest('hex');
  return { id, fields, lessons, quizzes, figures, formulas, fingerprint };
}

async function checkMarkup({ texts }: Draft, problems: Problem[]): Promise<void> {
  const { checkMarkdown } = await import('./checkMarkdown');
  const { checkFormulas } = await import('./checkFormulas');
  for (const passage of texts.passages) {
    problems.push(...checkMarkdown(passage), ...(await checkFormulas(passage)));
  }
}
