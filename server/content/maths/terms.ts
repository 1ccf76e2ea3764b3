import type { AbstractMmlTokenNode, MmlNode } from '@mathjax/src/js/core/MmlTree/MmlNode.js';
import { regroup } from './regroup';
import { printed, term, type Term } from './term';
import { isFunction, isUnit } from './words';

/** Invisible operators, and the spaces at the ends of `\text`. */
const unspoken = /[\u2061-\u2064]|^\s+|\s+$/g;

function tokenTerms(node: AbstractMmlTokenNode): Term[] {
  if (node.kind === 'mspace') {
    const isWide = parseFloat(String(node.attributes.get('width'))) >= 1;
    return [isWide ? term('sign', ',') : term('space', '')];
  }
  const text = node.getText().replace(unspoken, '');
  if (!text) return [];
  if (node.kind === 'mn') return [term('number', text)];
  if (node.kind === 'mtext') {
    const isMeasure = text.split(/[/.·]/).every(isUnit);
    if (!isMeasure) return [term('text', text)];
    return text.split(/([/.·])/).map(part => term(isUnit(part) ? 'upright' : 'sign', part));
  }
  if (isFunction(text)) return [term('function', text)];
  if (node.kind === 'mo') return [term(isUnit(text) ? 'upright' : 'sign', text)];
  const isUpright = node.attributes.get('mathvariant') === 'normal';
  return [term(isUpright ? 'upright' : 'letter', text)];
}

/** TeX hangs a script on the last thing before it, which may be nothing, as in a nuclide. */
function withScripts(base: Term[], sub?: MmlNode, sup?: MmlNode): Term[] {
  const last = base.at(-1) ?? term('nuclide', '');
  const scripts = { sub: sub ? termsOf(sub) : last.sub, sup: [...last.sup, ...termsOf(sup)] };
  return [...base.slice(0, -1), { ...last, ...scripts }];
}

function unfold(node: MmlNode | undefined): Term[] {
  if (!node || node.kind === 'mphantom') return [];
  if (node.isToken) return tokenTerms(node as AbstractMmlTokenNode);
  const [first, second, third] = node.childNodes;
  switch (node.kind) {
    case 'mfrac': {
      const hasBar = String(node.attributes.get('linethickness')) !== '0';
      return [term(hasBar ? 'fraction' : 'binomial', '', node.childNodes.map(termsOf))];
    }
    case 'msqrt':
    case 'mroot':
      return [term('root', '', node.childNodes.map(termsOf))];
    case 'mtable':
      return [term('rows', '', node.childNodes.map(termsOf))];
    case 'mover':
    case 'munder':
    case 'munderover': {
      const base = unfold(first);
      if (base[0]?.kind === 'function') return withScripts(base, second, third);
      return [term('accent', '', node.childNodes.map(termsOf))];
    }
    case 'msub':
    case 'msubsup':
      return withScripts(unfold(first), second, third);
    case 'msup':
      return withScripts(unfold(first), undefined, second);
    default: {
      const row = node.childNodes.flatMap(unfold);
      return node.kind === 'TeXAtom' && printed(row) === ',' ? [term('decimalComma', ',')] : row;
    }
  }
}

/** Turns MathML, which describes a layout, into the things that a reader names. */
export function termsOf(node: MmlNode | undefined): Term[] {
  return regroup(unfold(node));
}
