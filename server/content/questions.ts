import type { Question } from '../../contract/api/modules';
import { replaceFormulas } from '../../contract/rules/markup';
import { moduleIdOf } from '../../contract/rules/outline';
import type { ModuleTexts } from './moduleTexts';
import { findRepeats, problemAt, type Place, type Problem } from './problems';
import type { WrittenQuestion } from './schemas';
import type { YamlFile } from './yamlFile';

export interface PlacedQuestion {
  question: Question;
  placeOf(...path: PropertyKey[]): Place;
}

export function readQuestions(
  file: YamlFile<WrittenQuestion[] | { questions: WrittenQuestion[] }>,
  quiz: { id: string; lessonId: string | null },
  texts: ModuleTexts,
): PlacedQuestion[] {
  const [list, listPath] = Array.isArray(file.value)
    ? [file.value, []]
    : [file.value.questions, ['questions']];
  return list.map(({ id, lesson, options }, index) => {
    const path = [...listPath, index];
    const correct = options.flatMap(({ right }, position) => (right ? position : []));
    return {
      placeOf: (...rest) => file.placeOf(...path, ...rest),
      question: {
        id: `${moduleIdOf(quiz.id)}.${id}`,
        parentId: quiz.id,
        lessonId: lesson?.replace('/', '.') ?? quiz.lessonId,
        type: correct.length > 1 ? 'multi' : 'single',
        prompt: texts.add(file.passageAt(...path, 'prompt')),
        options: options.map(({ right }, position) => {
          const passage = file.passageAt(...path, 'options', position, right ? 'right' : 'wrong');
          return texts.add(passage, 'option');
        }),
        correct,
        explanation: texts.add(file.passageAt(...path, 'explanation')),
      },
    };
  });
}

/** Case, accents and punctuation all count: they are what a spelling question is about. */
function withoutSpacing(markdown: string): string {
  return replaceFormulas(markdown, formula => formula.replace(/\s/g, '')).replace(/\s+/g, ' ');
}

function checkOptions({ question, placeOf }: PlacedQuestion): Problem[] {
  const { options, correct, type } = question;
  const most = type === 'multi' ? 5 : 4;
  const messages = [
    correct.length === 0 && 'The question has no right option',
    correct.length === options.length && 'The question has no wrong option',
    (options.length < 3 || options.length > most) && `The question needs 3 to ${most} options`,
  ];
  const placed = options.map((option, position) => ({
    ...placeOf('options', position),
    text: withoutSpacing(option),
  }));
  return [
    ...messages.flatMap(message => (message ? problemAt(placeOf(), message) : [])),
    ...findRepeats('option', placed),
  ];
}

/** Takes the questions of all modules together, so that no mock exam repeats a quiz. */
export function checkQuestions(questions: PlacedQuestion[]): Problem[] {
  const wordings = questions.map(({ question: { prompt, options }, placeOf }) => ({
    ...placeOf(),
    text: [withoutSpacing(prompt).toLowerCase(), ...options.map(withoutSpacing).sort()].join('\n'),
  }));
  return [...questions.flatMap(checkOptions), ...findRepeats('question', wordings)];
}
