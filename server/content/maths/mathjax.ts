import { MathJaxFiraFont } from '@mathjax/mathjax-fira-font/js/svg.js';
import type { LiteElement } from '@mathjax/src/js/adaptors/lite/Element.js';
import { liteAdaptor } from '@mathjax/src/js/adaptors/liteAdaptor.js';
import { STATE } from '@mathjax/src/js/core/MathItem.js';
import type { MmlNode } from '@mathjax/src/js/core/MmlTree/MmlNode.js';
import { RegisterHTMLHandler } from '@mathjax/src/js/handlers/html.js';
import { TeX } from '@mathjax/src/js/input/tex.js';
import '@mathjax/src/js/input/tex/ams/AmsConfiguration.js';
import '@mathjax/src/js/input/tex/configmacros/ConfigMacrosConfiguration.js';
import { mathjax } from '@mathjax/src/js/mathjax.js';
import { SVG } from '@mathjax/src/js/output/svg.js';
import '@mathjax/src/js/util/asyncLoad/esm.js';

/** A formula that its author has to mend. */
export class FormulaError extends Error {}

RegisterHTMLHandler(liteAdaptor());

const document = mathjax.document('', {
  InputJax: new TeX({
    packages: ['base', 'ams', 'configmacros'],
    // The font has no glyph of its own for this.
    macros: { setminus: '\\mathbin{\\backslash}' },
    formatError(_: unknown, { message }: { message: string }): never {
      throw new FormulaError(message);
    },
  }),
  // Fira's outlines weigh well under half of the default font's, and suit sans-serif lessons.
  OutputJax: new SVG({
    fontData: MathJaxFiraFont,
    fontCache: 'none',
    linebreaks: { inline: false },
  }),
});

function convert<Result>(formula: string, end: number | undefined): Promise<Result> {
  const options = { display: formula.startsWith('$$'), end };
  // Raised, the font's small ring looks like a dot rather than a degree sign.
  const tex = formula.replaceAll('$', '').replace(/\^\\circ|\^\{\\circ\}/g, '\\text{°}');
  return document.convertPromise(tex, options);
}

export function toMathml(formula: string): Promise<MmlNode> {
  return convert(formula, STATE.CONVERT);
}

export async function toSvg(formula: string): Promise<LiteElement> {
  const container = await convert<LiteElement>(formula, STATE.LAST);
  return container.children[0] as LiteElement;
}
