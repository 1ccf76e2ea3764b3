import { LRUCache } from 'lru-cache';
import { flatten, type Drawing } from './flatten';
import { toSvg } from './mathjax';

// A formula is drawn to be checked and again to be published, and many recur across modules.
const drawings = new LRUCache<string, Promise<Drawing>>({
  max: 20_000,
  memoMethod: formula => toSvg(formula).then(flatten),
});

export function drawFormula(formula: string): Promise<Drawing> {
  return drawings.memo(formula);
}
