import { liteAdaptor } from '@mathjax/src/js/adaptors/liteAdaptor.js';
import sharp from 'sharp';
import { toSvg } from '../../server/content/maths/mathjax';

const MARGIN = 30;

/** Paints in hundredths of an em, one to a pixel. */
export function paint(body, [width, height, depth]) {
  const [across, down] = [width + 2 * MARGIN, height + depth + 2 * MARGIN];
  const box = `width="${across}" height="${down}" viewBox="${-MARGIN} ${-height - MARGIN} ${across} ${down}"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${box}>${body}</svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: 'white' });
}

export function asOnPhone({ marks, bars = [] }, glyphs) {
  const paths = marks.map(
    ([glyph, x, y, scaleX = 1, scaleY = scaleX]) =>
      `<path d="${glyphs[glyph]}" transform="translate(${x} ${y}) scale(${0.1 * scaleX} ${0.1 * scaleY})"/>`,
  );
  const rects = bars.map(
    ([x, y, width, height]) => `<rect x="${x}" y="${y}" width="${width}" height="${height}"/>`,
  );
  return `<g transform="scale(1 -1)">${paths.join('')}${rects.join('')}</g>`;
}

export async function asByMathjax(tex) {
  const markup = liteAdaptor().innerHTML(await toSvg(tex));
  return `<g transform="scale(0.1)">${markup.replace(/ data-[\w-]+="[^"]*"/g, '')}</g>`;
}

/** Rounding moves an edge by half a pixel, so only a real difference turns white to black. */
export async function countWrongPixels(tex, formula, glyphs) {
  const [ours, theirs] = await Promise.all(
    [asOnPhone(formula, glyphs), await asByMathjax(tex)].map(body =>
      paint(body, formula.size).greyscale().raw().toBuffer(),
    ),
  );
  // Ours starts further right when ink spills over the left of MathJax's box.
  let fewest = Infinity;
  for (let shift = 0; shift < MARGIN && fewest; shift++) {
    const wrong = ours.filter((grey, pixel) => Math.abs(grey - theirs[pixel - shift]) > 220);
    fewest = Math.min(fewest, wrong.length);
  }
  return fewest;
}

/** Ink outside a formula's size, which a phone would cut off. */
export async function countCutPixels(formula, glyphs) {
  const [width, height, depth] = formula.size;
  const cover = `<rect y="${-height}" width="${width}" height="${height + depth}" fill="white"/>`;
  const rest = await paint(asOnPhone(formula, glyphs) + cover, formula.size)
    .greyscale()
    .raw()
    .toBuffer();
  return rest.filter(grey => grey < 35).length;
}
