/** When each field of a record was last edited, in the server's milliseconds. */
export type EditTimes = Record<string, number>;

/** Keeps the part of an edit that is later than what the record holds, field by field. */
export function laterFields<Fields extends object>(
  edit: Fields,
  at: number,
  editTimes: EditTimes,
): Partial<Fields> & { editTimes: EditTimes } {
  const winners = Object.entries(edit).filter(
    ([field, value]) => value !== undefined && at >= (editTimes[field] ?? 0),
  );
  return {
    ...(Object.fromEntries(winners) as Partial<Fields>),
    editTimes: { ...editTimes, ...Object.fromEntries(winners.map(([field]) => [field, at])) },
  };
}

interface Clocks {
  sentAt: number;
  receivedAt: number;
  notBefore: number;
  /** Work whose time can't be true is taken to have been done since then. */
  signedInAt?: number;
}

/**
 * Moves a phone's times onto the server's clock. A phone's work stays in the order that it was
 * done, and out of the future, even if its date was changed on the way.
 */
export function correctTimes(
  times: readonly number[],
  { sentAt, receivedAt, notBefore, signedInAt = notBefore }: Clocks,
): number[] {
  let floor = Math.min(notBefore, receivedAt);
  return times.map(time => {
    const corrected = time + receivedAt - sentAt;
    const dateHasChanged = corrected < floor || corrected > receivedAt;
    floor = dateHasChanged ? Math.max(floor, Math.min(signedInAt, receivedAt)) : corrected;
    return floor;
  });
}
