import { DOMParser, ParseError, type Element } from '@xmldom/xmldom';
import type { Problem } from './problems';

/** What react-native-svg's SvgXml draws alike on Android and iOS. */
const elements = new Set('g path line rect circle ellipse polygon polyline text tspan'.split(' '));
const attributes = new Set(
  `xmlns version id viewBox width height transform opacity d points x y dx dy x1 y1 x2 y2 cx cy
  r rx ry fill fill-opacity fill-rule stroke stroke-width stroke-opacity stroke-linecap
  stroke-linejoin stroke-miterlimit stroke-dasharray stroke-dashoffset font-family font-size
  font-style font-weight text-anchor text-decoration letter-spacing word-spacing`.split(/\s+/),
);

export interface Size {
  width: number;
  height: number;
}

/** Checks that phones can draw the figure, and gives its size. */
export function measureSvg(file: string, source: string, problems: Problem[]): Size | undefined {
  function report(line: number | undefined, message: string): undefined {
    problems.push({ file, line: line || 1, message });
  }

  let root: Element | null;
  let cause = '';
  try {
    const parser = new DOMParser({
      onError(_, message) {
        cause ||= message;
        throw new Error(message);
      },
    });
    root = parser.parseFromString(source, 'image/svg+xml').documentElement;
  } catch (error) {
    if (!(error instanceof ParseError)) throw error;
    return report(error.locator?.lineNumber, `Bad SVG: ${cause}`);
  }
  if (root?.tagName !== 'svg') return report(1, 'A figure starts with <svg>');

  for (const element of [root, ...root.getElementsByTagName('*')]) {
    if (element !== root && !elements.has(element.tagName)) {
      report(element.lineNumber, `Figures can't use <${element.tagName}>`);
      continue;
    }
    for (const { name, lineNumber } of element.attributes) {
      if (!attributes.has(name)) report(lineNumber, `Figures can't use the attribute "${name}"`);
    }
  }
  source.split('\n').forEach((text, row) => {
    const [entity] = /&#?\w+;/.exec(text) ?? [];
    const advice = 'type the character itself, or <![CDATA[a < b]]> for < and &';
    if (entity) report(row + 1, `Phones would show "${entity}" as typed: ${advice}`);
  });

  const viewBox = (root.getAttribute('viewBox') ?? '').trim().split(/[\s,]+/);
  const [, , width = 0, height = 0] = viewBox.map(Number);
  if (width > 0 && height > 0) return { width, height };
  report(root.lineNumber, 'A figure needs a viewBox, such as "0 0 320 200"');
}
