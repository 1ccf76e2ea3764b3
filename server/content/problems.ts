export interface Place {
  file: string;
  line: number;
}

export interface Problem extends Place {
  message: string;
}

/** A piece of text and the place where it starts. */
export interface Passage extends Place {
  text: string;
}

export function problemAt({ file, line }: Place, message: string, linesBelow = 0): Problem {
  return { file, line: line + linesBelow, message };
}

function formatPlace({ file, line }: Place): string {
  return `${file}:${line}`;
}

/** One `file:line: message` a line, in reading order. */
export function formatProblems(problems: Problem[]): string {
  return problems
    .toSorted((a, b) => a.file.localeCompare(b.file) || a.line - b.line)
    .map(problem => `${formatPlace(problem)}: ${problem.message}`)
    .join('\n');
}

/** Reports each passage whose text an earlier one already has. */
export function findRepeats(what: string, passages: Passage[]): Problem[] {
  const firsts = new Map<string, Place>();
  return passages.flatMap(passage => {
    const first = firsts.get(passage.text);
    if (first) return problemAt(passage, `This ${what} repeats the one at ${formatPlace(first)}`);
    firsts.set(passage.text, passage);
    return [];
  });
}

export class ContentError extends Error {
  constructor(readonly problems: Problem[]) {
    super(`Nothing was published:\n${formatProblems(problems)}`);
  }
}
