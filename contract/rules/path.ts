import type { PathStep, Track } from '../api/guidance';
import type { WorkOf } from '../api/sync';

export type StepEdit = Omit<WorkOf<'pathStep'>, 'kind'>;

/** After a sign-out, unsent edits outlive their steps, which have no title until the next sync. */
export function orderedSteps(steps: readonly PathStep[]): PathStep[] {
  return steps
    .filter(step => step.title && !step.deleted)
    .sort((a, b) => a.order - b.order || (a.id < b.id ? -1 : 1));
}

export function appendSteps(
  path: readonly PathStep[],
  steps: Pick<PathStep, 'id' | 'trackId' | 'title'>[],
): StepEdit[] {
  const last = path.at(-1)?.order ?? 0;
  return steps
    .filter(step => !path.some(({ id }) => id === step.id))
    .map(({ id, ...fields }, index) => ({
      id,
      fields: { ...fields, order: last + index + 1, deleted: false },
    }));
}

/** A track's steps have the same ids on every phone, so trying it twice duplicates nothing. */
export function tryTrack(
  path: readonly PathStep[],
  { id, steps }: Pick<Track, 'id' | 'steps'>,
): StepEdit[] {
  return appendSteps(
    path,
    steps.map((title, index) => ({ id: `${id}.${index + 1}`, trackId: id, title })),
  );
}

/** The tick goes too, so that a track tried again starts afresh. */
export function removeStep({ id }: Pick<PathStep, 'id'>): StepEdit[] {
  return [{ id, fields: { deleted: true, done: false } }];
}

/** Edits the moved step alone, unless there is no room left between its new neighbours. */
export function moveStep(path: readonly PathStep[], from: number, to: number): StepEdit[] {
  const moved = path[from];
  if (!moved || !path[to] || from === to) return [];
  const others = path.filter(step => step !== moved);
  const before = others[to - 1]?.order ?? (others[to]?.order ?? 0) - 2;
  const after = others[to]?.order ?? before + 2;
  const order = (before + after) / 2;
  if (before < order && order < after) return [{ id: moved.id, fields: { order } }];
  others.splice(to, 0, moved);
  return others.map(({ id }, index) => ({ id, fields: { order: index + 1 } }));
}
