import { basename, join } from 'node:path';
import type { Lesson, Quiz } from '../../contract/api/modules';
import { findAnswerSkews } from './answerSkew';
import { readFigures, type Figure } from './figures';
import { listFolder } from './files';
import { readLessonFile } from './lessonFile';
import { ModuleTexts } from './moduleTexts';
import { findRepeats, problemAt, type Passage, type Problem } from './problems';
import { readQuestions, type PlacedQuestion } from './questions';
import { moduleFile, paperFile, questionsFile, slug, type ModuleFields } from './schemas';
import { setTypography } from './typography';
import { readYaml } from './yamlFile';

const fewest = { lessons: 4, quizQuestions: 5, paperQuestions: 30 };
const lessonName = /^(\d+)-([a-z0-9-]{1,60})\.md$/;

/** As much of a module's folder as could be read. */
export interface Draft {
  id: string;
  fields?: ModuleFields;
  lessons: Lesson[];
  quizzes: Quiz[];
  questions: PlacedQuestion[];
  figures: Figure[];
  texts: ModuleTexts;
}

export async function readModule(folder: string, problems: Problem[]): Promise<Draft> {
  const unread = new Set(listFolder(folder).map(entry => entry.name));
  const home = { file: join(folder, 'module.yaml'), line: 1 };
  function take(name: string): string | undefined {
    const file = join(folder, name);
    if (unread.delete(name)) return file;
    problems.push({ file, line: 1, message: 'This file is missing' });
  }

  unread.delete('figures');
  const figures = await readFigures(folder, problems);
  const sound = [...figures.values()].filter(figure => figure !== undefined);
  const draft: Draft = {
    id: basename(folder),
    fields: take('module.yaml') ? readYaml(home.file, moduleFile, problems)?.value : undefined,
    lessons: [],
    quizzes: [],
    questions: [],
    figures: [...new Map(sound.map(figure => [figure.key, figure])).values()],
    texts: new ModuleTexts(figures, problems),
  };
  const faults = slug.safeParse(draft.id).error?.issues.map(issue => issue.message) ?? [];
  const ids: Passage[] = [];
  const numbers: Passage[] = [];

  if (unread.delete('paper.yaml')) addPaper(draft, join(folder, 'paper.yaml'), problems);
  else {
    for (const name of [...unread]) {
      const [, number, lessonSlug] = lessonName.exec(name) ?? [];
      const file = number && take(name);
      if (!file) continue;
      const id = `${draft.id}.${lessonSlug}`;
      ids.push({ file, line: 1, text: id });
      numbers.push({ file, line: 1, text: String(Number(number)) });
      const title = addLesson(draft, id, file, problems);
      const quizFile = take(name.replace(/md$/, 'yaml'));
      const written = quizFile && readYaml(quizFile, questionsFile, problems);
      if (written) addQuiz(draft, { id: `${id}.quiz`, title, lessonId: id }, written, problems);
    }
    if (ids.length < fewest.lessons) {
      faults.push(`A module needs ${fewest.lessons} lessons or more, and this has ${ids.length}`);
    }
  }

  for (const name of unread) {
    const message =
      'Unexpected file: a module holds paper.yaml, or pairs like 01-id.md, 01-id.yaml';
    problems.push({ file: join(folder, name), line: 1, message });
  }
  ids.push(
    ...draft.questions.map(({ question, placeOf }) => ({ ...placeOf('id'), text: question.id })),
  );
  faults.push(...findAnswerSkews(draft.quizzes.flatMap(quiz => quiz.questions)));
  problems.push(
    ...faults.map(fault => problemAt(home, fault)),
    ...findRepeats('id', ids),
    ...findRepeats('lesson number', numbers),
    ...draft.texts.unusedFigures(folder),
  );
  return draft;
}

function addLesson(draft: Draft, id: string, file: string, problems: Problem[]): string {
  const written = readLessonFile(file, problems);
  const title = setTypography(written?.title ?? '');
  const bodyMarkdown = written ? draft.texts.add(written.body, 'lesson') : '';
  const mediaKeys = draft.figures.map(({ key }) => key).filter(key => bodyMarkdown.includes(key));
  const order = draft.lessons.length + 1;
  draft.lessons.push({ id, moduleId: draft.id, order, title, bodyMarkdown, mediaKeys });
  return title;
}

function addPaper(draft: Draft, file: string, problems: Problem[]): void {
  const written = readYaml(file, paperFile, problems);
  if (!written) return;
  const instructions = draft.texts.add(written.passageAt('instructions'));
  const paper = { minutes: written.value.minutes, instructions, topics: {} };
  const title = draft.fields?.title ?? '';
  addQuiz(draft, { id: `${draft.id}.paper`, title, lessonId: null, paper }, written, problems);
}

function addQuiz(
  draft: Draft,
  quiz: Omit<Quiz, 'questions'>,
  file: Parameters<typeof readQuestions>[0],
  problems: Problem[],
): void {
  const placed = readQuestions(file, quiz, draft.texts);
  const [what, least] = quiz.paper
    ? ['mock exam', fewest.paperQuestions]
    : ['lesson', fewest.quizQuestions];
  if (placed.length < least) {
    const message = `A ${what} needs ${least} questions or more, and this has ${placed.length}`;
    problems.push(problemAt(file.placeOf(), message));
  }
  draft.questions.push(...placed);
  draft.quizzes.push({ ...quiz, questions: placed.map(({ question }) => question) });
}
