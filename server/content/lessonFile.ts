import { boxKinds } from '../../contract/rules/markup';
import { readText } from './files';
import { problemAt, type Passage, type Problem } from './problems';

const markup = /[$*`]/;
const PLAIN_TITLE = 'A title is plain text, with no formula or Markdown';

export function readLessonFile(
  file: string,
  problems: Problem[],
): { title: string; body: Passage } | undefined {
  const source = readText(file, problems);
  if (source === undefined) return;
  const [heading = '', title = ''] = /^\s*# +(.+)\n*/.exec(source) ?? [];
  if (!title) problems.push({ file, line: 1, message: 'A lesson starts with "# Its title"' });
  if (markup.test(title)) problems.push({ file, line: 1, message: PLAIN_TITLE });
  const text = source.slice(heading.length).trimEnd();
  const body = { file, line: heading.split('\n').length, text };
  problems.push(...checkBoxes(body));
  return { title, body };
}

function checkBoxes(body: Passage): Problem[] {
  const problems: Problem[] = [];
  const boxes: { kind: string; rank: number; row: number; filled: boolean; closed: boolean }[] = [];
  function report(row: number, message: string): void {
    problems.push(problemAt(body, message, row));
  }

  body.text.split('\n').forEach((text, row) => {
    const last = boxes.at(-1);
    const open = last?.closed ? undefined : last;
    const [fence, kind = '', title = ''] = /^:::\s*(\S*)\s*(.*)$/.exec(text) ?? [];
    if (!fence) {
      if (open && text) open.filled = true;
    } else if (kind) {
      const rank = boxKinds.findIndex(known => known === kind);
      if (rank < 0) report(row, `Unknown box "${kind}": use ${boxKinds.join(', ')}`);
      else if (last && (rank < last.rank || (rank === last.rank && kind !== 'example'))) {
        report(row, `Boxes come in the order ${boxKinds.join(', ')}, and only example repeats`);
      }
      if (markup.test(title)) report(row, PLAIN_TITLE);
      boxes.push({ kind, rank, row, filled: false, closed: false });
    } else if (open) open.closed = true;
    else report(row, 'This ":::" closes no box');
  });

  for (const { row, filled, closed } of boxes) {
    if (!closed) report(row, 'This box is not closed by ":::"');
    else if (!filled) report(row, 'This box is empty');
  }
  for (const kind of boxKinds) {
    if (!boxes.some(box => box.kind === kind)) report(0, `The lesson has no "::: ${kind}" box`);
  }
  return problems;
}
