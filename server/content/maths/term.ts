type Word = 'number' | 'letter' | 'upright' | 'text' | 'sign' | 'function';
type Separator = 'space' | 'decimalComma';
type Measure = 'unit' | 'perUnit';
type Structure = 'fraction' | 'binomial' | 'root' | 'rows' | 'accent' | 'group' | 'nuclide';

/** One thing that is said when a formula is read aloud. */
export interface Term {
  kind: Word | Separator | Measure | Structure;
  /** A word as printed, or a group's two brackets. */
  text: string;
  /** What a structure holds, such as a numerator and a denominator. */
  parts: Term[][];
  sub: Term[];
  sup: Term[];
}

export function term(kind: Term['kind'], text: string, parts: Term[][] = []): Term {
  return { kind, text, parts, sub: [], sup: [] };
}

/** A row's own characters, for matching its shape. Each structure counts as a `□`. */
export function printed(row: Term[]): string {
  return row.map(({ text, parts }) => (parts.length ? '□' : text)).join('');
}

export function splitAt(row: Term[], sign: RegExp): [Term[], Term[]] | undefined {
  const at = row.findIndex(({ kind, text }) => kind === 'sign' && sign.test(text));
  return at < 0 ? undefined : [row.slice(0, at), row.slice(at + 1)];
}

/** Whether a listener can tell where the row ends without being told: `−3`, `x` or `AB`. */
export function isShort(row: Term[]): boolean {
  const hasPower = row.some(({ sup }) => /[^′″]/.test(printed(sup)));
  return !hasPower && /^−?([\d,.]+|[\p{L}∞]|\p{Lu}+)$/u.test(printed(row));
}
