import { LiteElement } from '@mathjax/src/js/adaptors/lite/Element.js';
import type { Formula } from '../../../contract/api/modules';
import {
  boxOf,
  compose,
  numbersIn,
  project,
  spanOf,
  squeeze,
  type Box,
  type Frame,
} from './geometry';
import { FormulaError } from './mathjax';

/** A `Formula` before its glyphs are numbered within a pack. */
export interface Drawing {
  size: Formula['size'];
  marks: { path: string; placement: number[] }[];
  bars: number[][];
}

/** A glyph or, with no path, a bar. Lengths are in thousandths of an em. */
interface Shape {
  path?: string;
  frame: Frame;
  ink: Box;
}

function round(value: number, decimals: number): number {
  return Number(value.toFixed(decimals)) || 0;
}

function hundredths(thousandths: number, decimals = 0): number {
  return round(thousandths / 10, decimals);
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

function glyphShape(path: string, clipped: Frame): Shape {
  const [across, up] = boxOf(path);
  const frame: Frame = [squeeze(clipped[0], across), squeeze(clipped[1], up)];
  return { path, frame, ink: [project(frame[0], across), project(frame[1], up)] };
}

function shapesOf(element: LiteElement, outer: Frame): Shape[] {
  const { kind, attributes } = element;
  const { x = 0, y = 0, width = 0, height = 0, fill = 'currentColor' } = attributes;
  if (kind === 'text') throw new FormulaError('a character is missing from the maths font');
  const framed = attributes['data-mml-node'] === 'menclose' || 'data-frame' in attributes;
  if (framed || fill !== 'currentColor' || !['g', 'path', 'rect', 'svg'].includes(kind)) {
    throw new FormulaError("phones can't draw frames, rules or colours");
  }

  const frame = transformed(outer, attributes.transform);
  if (kind === 'g') return shapesIn(element, frame);
  if (kind === 'path') return attributes.d ? [glyphShape(attributes.d, frame)] : [];
  const box: Box = [
    project(compose(frame[0], Number(x)), [0, Number(width)]),
    project(compose(frame[1], Number(y)), [0, Number(height)]),
  ];
  if (kind === 'rect') return [{ frame, ink: box }];
  const [viewX = 0, viewY = 0] = numbersIn(attributes.viewBox);
  return shapesIn(element, [
    { ...compose(frame[0], Number(x) - viewX), clip: box[0] },
    { ...compose(frame[1], Number(y) - viewY), clip: box[1] },
  ]);
}

function shapesIn({ children }: LiteElement, frame: Frame): Shape[] {
  return children.flatMap(child => (child instanceof LiteElement ? shapesOf(child, frame) : []));
}

/** Reduces MathJax's tree of groups to placed glyphs and bars. */
export function flatten(svg: LiteElement): Drawing {
  if (!svg.attributes.viewBox) throw new FormulaError('formulas have no tags or line breaks');
  const shapes = shapesIn(svg, [
    { shift: 0, scale: 1 },
    { shift: 0, scale: -1 },
  ]);
  if (!shapes.length) throw new FormulaError('it shows nothing');

  // MathJax lets accents and italics spill out of its box, where a phone would cut them off.
  const [, viewY = 0, width = 0, height = 0] = numbersIn(svg.attributes.viewBox);
  const [leftmost, right] = spanOf([0, width, ...shapes.flatMap(({ ink }) => ink[0])]);
  const left = 10 * hundredths(leftmost);
  const [bottom, top] = spanOf([-viewY, -viewY - height, ...shapes.flatMap(({ ink }) => ink[1])]);
  const size: Formula['size'] = [hundredths(right - left), hundredths(top), hundredths(-bottom)];
  const drawing: Drawing = { size, marks: [], bars: [] };

  for (const { path, frame, ink } of shapes) {
    if (path) {
      const [x, y] = frame;
      const [scaleX, scaleY] = [round(x.scale, 3), round(y.scale, 3)];
      const scales = scaleX !== scaleY ? [scaleX, scaleY] : scaleX !== 1 ? [scaleX] : [];
      const placement = [hundredths(x.shift - left), hundredths(y.shift), ...scales];
      drawing.marks.push({ path, placement });
    } else {
      const [across, [low, high]] = ink;
      const [from, to] = [hundredths(across[0] - left), hundredths(across[1] - left)];
      drawing.bars.push([from, hundredths(low), to - from, hundredths(high - low, 1)]);
    }
  }
  return drawing;
}
