import { printed, splitAt, type Term } from './term';
import { isUnit } from './words';

/** TeX cuts `12\,500{,}5` into five pieces. */
function joinNumber(row: Term[], next: Term): Term[] {
  const last = row.at(-1);
  const mark = last?.kind === 'space' || last?.kind === 'decimalComma' ? last : undefined;
  const start = mark ? -2 : -1;
  const number = row.at(start);
  if (next.kind !== 'number' || number?.kind !== 'number' || number.sup.length) {
    return [...row, next];
  }
  return [...row.slice(0, start), { ...next, text: printed([...row.slice(start), next]) }];
}

/** An upright `m` is metres after a quantity, and `N` is no newton when it has an index. */
function markUnit(row: Term[], next: Term): Term[] {
  const [before, last] = [row.at(-2), row.at(-1)];
  if (!last || next.kind !== 'upright' || !isUnit(next.text) || next.sub.length) {
    return [...row, next];
  }
  const divides = last.text === '/' || printed(next.sup).startsWith('−');
  const unit: Term = { ...next, kind: divides ? 'perUnit' : 'unit' };
  if (/^[/.·⋅]$/.test(last.text) && (before?.kind === 'unit' || before?.kind === 'perUnit')) {
    return [...row.slice(0, -1), unit];
  }
  return [...row, ['sign', 'upright', 'nuclide'].includes(last.kind) ? next : unit];
}

function joinCelsius(row: Term[], next: Term): Term[] {
  if (row.at(-1)?.text !== '°' || next.text !== 'C') return [...row, next];
  return [...row.slice(0, -1), { ...next, kind: 'unit', text: '°C' }];
}

function joinNuclide(row: Term[], next: Term): Term[] {
  const last = row.at(-1);
  if (last?.kind !== 'nuclide' || !last.sub.length) return [...row, next];
  return [...row.slice(0, -1), { ...last, parts: [[next], last.sup, last.sub], sub: [], sup: [] }];
}

function closeGroup(row: Term[], next: Term): Term[] {
  const start = row.findLastIndex((opening, index) => {
    if (opening.kind !== 'sign' || next.kind !== 'sign') return false;
    const brackets = opening.text + next.text;
    // The brackets of an interval may face either way.
    const isInterval = /^[[\]]{2}$/.test(brackets) && splitAt(row.slice(index), /[;,]/);
    return isInterval || ['()', '[]', '[)', '{}', '||', '‖‖'].includes(brackets);
  });
  const opening = row[start];
  if (!opening) return [...row, next];
  const parts = [row.slice(start + 1).reduce(markUnit, [])];
  return [
    ...row.slice(0, start),
    { ...next, kind: 'group', text: opening.text + next.text, parts },
  ];
}

/** Finds the numbers, units, nuclides and bracketed groups in a row of printed symbols. */
export function regroup(row: Term[]): Term[] {
  return row
    .reduce(joinNumber, [])
    .reduce(joinCelsius, [])
    .filter(({ kind }) => kind !== 'space')
    .reduce(joinNuclide, [])
    .reduce(closeGroup, [])
    .reduce(markUnit, []);
}
