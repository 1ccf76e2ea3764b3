import { LiteElement } from '@mathjax/src/js/adaptors/lite/Element.js';
import type { Formula } from '../../../contract/api/modules';
import { FormulaError } from './mathjax';

/** A `Formula` before its glyphs are numbered within a pack. */
export interface Drawing {
  size: Formula['size'];
  marks: { path: string; placement: number[] }[];
  bars: number[][];
}

/** MathJax only moves and scales, so each axis is handled on its own. */
interface Axis {
  shift: number;
  scale: number;
  /** What a nested <svg> lets through, in the formula's own coordinates. */
  clip?: Span;
}
type Span = [from: number, to: number];
type Frame = [x: Axis, y: Axis];

function numbersIn(text: unknown): number[] {
  return (String(text).match(/-?\d*\.?\d+/g) ?? []).map(Number);
}

function round(value: number, decimals = 0): number {
  return Number(value.toFixed(decimals)) || 0;
}

function hundredths(thousandths: number, decimals = 0): number {
  return round(thousandths / 10, decimals);
}

function compose(axis: Axis, shift: number, scale = 1): Axis {
  return { ...axis, shift: axis.shift + axis.scale * shift, scale: axis.scale * scale };
}

function project({ shift, scale }: Axis, start: number, length: number): Span {
  const [from, to] = [shift + scale * start, shift + scale * (start + length)];
  return scale > 0 ? [from, to] : [to, from];
}

function transformed([x, y]: Frame, transform = ''): Frame {
  for (const [, name, values] of transform.matchAll(/(\w+)\((.*?)\)/g)) {
    const [first = 0, second] = numbersIn(values);
    if (name === 'translate') [x, y] = [compose(x, first), compose(y, second ?? 0)];
    else if (name === 'scale') [x, y] = [compose(x, 0, first), compose(y, 0, second ?? first)];
    else throw new FormulaError(`phones can't draw a ${name} transform`);
  }
  return [x, y];
}

/** The shaft of an arrow or brace is the same all along, so squeezing it equals clipping it. */
function squeezed(axis: Axis, coordinates: number[]): Axis {
  if (!axis.clip) return axis;
  const start = Math.min(...coordinates);
  const [from, to] = project(axis, start, Math.max(...coordinates) - start);
  const [shownFrom, shownTo] = [Math.max(from, axis.clip[0]), Math.min(to, axis.clip[1])];
  const ratio = Math.max(0, shownTo - shownFrom) / (to - from);
  return { shift: shownFrom + (axis.shift - from) * ratio, scale: axis.scale * ratio };
}

function placementOf(path: string, frame: Frame): number[] {
  const points = frame[0].clip ? numbersIn(path) : [];
  const [x, y] = frame.map((axis, parity) =>
    squeezed(
      axis,
      points.filter((_, index) => index % 2 === parity),
    ),
  ) as Frame;
  const [scaleX, scaleY] = [round(x.scale, 3), round(y.scale, 3)];
  const position = [hundredths(x.shift), hundredths(y.shift)];
  if (scaleX !== scaleY) return [...position, scaleX, scaleY];
  return scaleX === 1 ? position : [...position, scaleX];
}

function collect(element: LiteElement, outer: Frame, drawing: Drawing): void {
  const { kind, attributes } = element;
  const { x = 0, y = 0, width = 0, height = 0, fill = 'currentColor' } = attributes;
  let frame = transformed(outer, attributes.transform);
  const [left, right] = project(frame[0], Number(x), Number(width));
  const [bottom, top] = project(frame[1], Number(y), Number(height));

  if (kind === 'text') throw new FormulaError('a character is missing from the maths font');
  const framed = attributes['data-mml-node'] === 'menclose' || 'data-frame' in attributes;
  if (framed || fill !== 'currentColor' || !['g', 'path', 'rect', 'svg'].includes(kind)) {
    throw new FormulaError("phones can't draw frames, rules or colours");
  }

  if (kind === 'path' && attributes.d) {
    drawing.marks.push({ path: attributes.d, placement: placementOf(attributes.d, frame) });
  } else if (kind === 'rect' && right > left && top > bottom) {
    const [from, to] = [hundredths(left), hundredths(right)];
    drawing.bars.push([from, hundredths(bottom), to - from, hundredths(top - bottom, 1)]);
  } else if (kind === 'svg') {
    const [viewX = 0, viewY = 0] = numbersIn(attributes.viewBox);
    frame = [
      { ...compose(frame[0], Number(x) - viewX), clip: [left, right] },
      { ...compose(frame[1], Number(y) - viewY), clip: [bottom, top] },
    ];
  }
  collectChildren(element, frame, drawing);
}

function collectChildren({ children }: LiteElement, frame: Frame, drawing: Drawing): void {
  for (const child of children) if (child instanceof LiteElement) collect(child, frame, drawing);
}

/** Reduces MathJax's tree of groups to placed glyphs and bars. */
export function flatten(svg: LiteElement): Drawing {
  const [, top = 0, width = 0, height = 0] = numbersIn(svg.attributes.viewBox);
  const drawing: Drawing = {
    size: [hundredths(width), hundredths(-top), hundredths(height + top)],
    marks: [],
    bars: [],
  };
  if (!svg.attributes.viewBox) throw new FormulaError('formulas have no tags or line breaks');
  const upright: Frame = [
    { shift: 0, scale: 1 },
    { shift: 0, scale: -1 },
  ];
  collectChildren(svg, upright, drawing);
  if (!drawing.marks.length && !drawing.bars.length) throw new FormulaError('it shows nothing');
  return drawing;
}
