import type { TextStyle } from 'react-native';
import type { ASTNode } from 'react-native-markdown-display';
import { markPattern, type Lifted } from './lifted';

/** A stretch of text in one style, or a formula's source. */
export interface Run {
  text: string;
  formula: boolean;
  style: TextStyle;
}

const emphases: Record<string, TextStyle> = {
  strong: { fontWeight: '700' },
  em: { fontStyle: 'italic' },
  s: { textDecorationLine: 'line-through' },
};

export function runsOf(node: ASTNode, lifted: Lifted, inherited: TextStyle = {}): Run[] {
  const style = { ...inherited, ...emphases[node.type] };
  if (node.children.length > 0) return node.children.flatMap(child => runsOf(child, lifted, style));
  const content = node.type === 'softbreak' ? '\n' : node.content;
  return content
    .split(markPattern)
    .filter(Boolean)
    .map(piece => {
      const original = markPattern.test(piece) ? lifted[piece] : undefined;
      return { text: original ?? piece, formula: original?.startsWith('$') ?? false, style };
    });
}

/** Cuts runs at their spaces, keeping a formula with the punctuation that touches it. */
export function wordsOf(runs: Run[]): Run[][] {
  const words: Run[][] = [[]];
  for (const run of runs) {
    (run.formula ? [run.text] : run.text.split(/[ \n]+/)).forEach((text, index) => {
      if (index > 0) words.push([]);
      if (text) words.at(-1)?.push({ ...run, text });
    });
  }
  return words.filter(word => word.length > 0);
}
