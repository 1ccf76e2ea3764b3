/** `$$…$$` is a displayed formula and `$…$` an inline one. */
const formulaPattern = /\$\$[^$]+\$\$|\$[^$\n]+\$/g;

export function findFormulas(markdown: string): string[] {
  return markdown.match(formulaPattern) ?? [];
}

export function replaceFormulas(markdown: string, replace: (formula: string) => string): string {
  return markdown.replace(formulaPattern, formula => replace(formula));
}

export const boxKinds = ['aim', 'example', 'mistake', 'summary'] as const;
export type BoxKind = (typeof boxKinds)[number];

export interface LessonBlock {
  box?: { kind: BoxKind; title: string };
  markdown: string;
}

/** Cuts a lesson at its `::: kind title` … `:::` boxes and at the headings between them. */
export function splitLesson(bodyMarkdown: string): LessonBlock[] {
  let current: LessonBlock = { markdown: '' };
  const blocks = [current];
  for (const line of bodyMarkdown.split('\n')) {
    const [fence, name, title = ''] = /^:::\s*(\w*)\s*(.*)$/.exec(line) ?? [];
    if (fence || (!current.box && line.startsWith('## '))) {
      const kind = boxKinds.find(known => known === name);
      current = { box: kind && { kind, title }, markdown: '' };
      blocks.push(current);
    }
    if (!fence) current.markdown += `${line}\n`;
  }
  return blocks.filter(block => block.markdown.trim());
}
