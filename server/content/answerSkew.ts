import type { Question } from '../../contract/api/modules';
import { sum } from '../../contract/rules/numbers';

/** How often a fair module may fail each of the two checks by bad luck. */
const SIGNIFICANCE = 0.01;

type Choice = Pick<Question, 'options' | 'correct'>;

interface Trial {
  chance: number;
  hit: boolean;
}

/** The exact odds of so few hits and of so many, when each trial has its own chance. */
function oddsOf(trials: Trial[]): { soFew: number; soMany: number; tally: string } {
  let odds = [1];
  for (const { chance } of trials) {
    odds = [...odds, 0].map(
      (p, hits, before) => p * (1 - chance) + (before[hits - 1] ?? 0) * chance,
    );
  }
  const hits = trials.filter(trial => trial.hit).length;
  const expected = Math.round(sum(trials.map(trial => trial.chance)));
  return {
    soFew: sum(odds.slice(0, hits + 1)),
    soMany: sum(odds.slice(hits)),
    tally: `${hits} of ${trials.length} questions, where chance gives about ${expected}`,
  };
}

function guess({ options, correct }: Choice, position: number): Trial {
  return { chance: correct.length / options.length, hit: correct.includes(position) };
}

function printedLength(option: string): number {
  return option.replace(/\\[a-z]+/gi, 'x').replace(/[$*{}^_]/g, '').length;
}

/** Says how a learner who knows nothing could beat chance on these questions. */
export function findAnswerSkews(questions: Choice[]): string[] {
  const skews: string[] = [];
  const positions = Math.max(0, ...questions.map(({ options }) => options.length));
  for (let position = 0; position < positions; position++) {
    const offering = questions.filter(({ options }) => position < options.length);
    const { soFew, soMany, tally } = oddsOf(offering.map(question => guess(question, position)));
    if (Math.min(soFew, soMany) < SIGNIFICANCE / (2 * positions)) {
      skews.push(`Option ${position + 1} is right in ${tally}`);
    }
  }

  const longest = oddsOf(
    questions.flatMap(question => {
      const lengths = question.options.map(printedLength);
      const most = Math.max(...lengths);
      const standsOut = lengths.filter(length => length === most).length === 1;
      return standsOut ? guess(question, lengths.indexOf(most)) : [];
    }),
  );
  if (longest.soMany < SIGNIFICANCE) skews.push(`The longest option is right in ${longest.tally}`);
  return skews;
}
