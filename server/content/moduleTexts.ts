import { join } from 'node:path';
import type { Figure } from './figures';
import { problemAt, type Passage, type Problem } from './problems';
import { setTypography } from './typography';

const figurePath = /(?<=\]\() *<?(?:\.\/)?(figures\/[^\s)>]+)>?/g;

export interface MarkdownPassage extends Passage {
  role: 'lesson' | 'option' | 'prose';
}

/** Turns a module's Markdown into what is published, and keeps what the checks need. */
export class ModuleTexts {
  readonly passages: MarkdownPassage[] = [];
  private readonly usedPaths = new Set<string>();

  constructor(
    private readonly figures: Map<string, Figure | undefined>,
    private readonly problems: Problem[],
  ) {}

  add(passage: Passage, role: MarkdownPassage['role'] = 'prose'): string {
    this.passages.push({ ...passage, role });
    const lines = passage.text.split('\n').map((text, row) =>
      text.replace(figurePath, (_, path: string) => {
        this.usedPaths.add(path);
        if (!this.figures.has(path)) {
          this.problems.push(problemAt(passage, `The figure ${path} is missing`, row));
        }
        return this.figures.get(path)?.key ?? path;
      }),
    );
    return setTypography(lines.join('\n'));
  }

  unusedFigures(moduleFolder: string): Problem[] {
    return [...this.figures.keys()]
      .filter(path => !this.usedPaths.has(path))
      .map(path => ({ file: join(moduleFolder, path), line: 1, message: 'This figure is unused' }));
  }
}
