import type { SubjectMark } from '../api/school';
import { sum } from './numbers';

/** The weighted average out of `scale`. An absence counts for nothing, but a real 0 counts. */
export function averageOf(
  subjects: readonly Pick<SubjectMark, 'mark' | 'scale' | 'coefficient'>[],
  scale: number,
): number | null {
  const marked = subjects.filter(subject => subject.mark !== null);
  const weight = sum(marked.map(subject => subject.coefficient));
  if (weight === 0) return null;
  const share =
    sum(marked.map(subject => ((subject.mark ?? 0) / subject.scale) * subject.coefficient)) /
    weight;
  // The nudge keeps 10.005, which floats store as 10.00499…, from rounding down.
  return Math.round(share * scale * 100 + 1e-7) / 100;
}
