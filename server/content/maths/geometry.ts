export type Span = [from: number, to: number];

/** MathJax only moves and scales, so each axis is handled on its own. */
export interface Axis {
  shift: number;
  scale: number;
  /** What a nested <svg> lets through, in the formula's own coordinates. */
  clip?: Span;
}

export type Frame = [x: Axis, y: Axis];
export type Box = [x: Span, y: Span];

export function numbersIn(text = ''): number[] {
  return (text.match(/-?\d*\.?\d+/g) ?? []).map(Number);
}

export function spanOf(values: number[]): Span {
  return [Math.min(...values), Math.max(...values)];
}

/** The font's paths hold nothing but absolute points, so their numbers alternate x and y. */
export function boxOf(path: string): Box {
  const numbers = numbersIn(path);
  return [
    spanOf(numbers.filter((_, index) => index % 2 === 0)),
    spanOf(numbers.filter((_, index) => index % 2 === 1)),
  ];
}

export function compose(axis: Axis, shift: number, scale = 1): Axis {
  return { ...axis, shift: axis.shift + axis.scale * shift, scale: axis.scale * scale };
}

export function project({ shift, scale }: Axis, span: Span): Span {
  return spanOf(span.map(value => shift + scale * value));
}

/** The shaft of an arrow or brace is the same all along, so squeezing it equals clipping it. */
export function squeeze(axis: Axis, span: Span): Axis {
  if (!axis.clip) return axis;
  const [from, to] = project(axis, span);
  const [shownFrom, shownTo] = [Math.max(from, axis.clip[0]), Math.min(to, axis.clip[1])];
  const ratio = Math.max(0, shownTo - shownFrom) / (to - from);
  return { shift: shownFrom + (axis.shift - from) * ratio, scale: axis.scale * ratio };
}
