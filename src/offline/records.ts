import type { Changes, Collection, RecordOf } from '../../contract/api/sync';

export type Records = { [C in Collection]?: Record<string, RecordOf<C>> };

/** Some or all of the fields of one record. */
export type Patch = {
  [C in Collection]: { collection: C; fields: Partial<RecordOf<C>> & { id: string } };
}[Collection];

export function patchesOf(changes: Changes): Patch[] {
  return Object.entries(changes).flatMap(([collection, records]) =>
    records.map(fields => ({ collection, fields }) as Patch),
  );
}

/** Collections that no patch touches keep their identity, so their screens don't redraw. */
export function applyPatches(records: Records, patches: readonly Patch[]): Records {
  const touched: Record<string, Record<string, object>> = {};
  for (const { collection, fields } of patches) {
    const byId = (touched[collection] ??= { ...records[collection] });
    byId[fields.id] = { ...byId[fields.id], ...fields };
  }
  return { ...records, ...touched };
}
