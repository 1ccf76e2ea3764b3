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

/**
 * Moves a phone's times onto the server's clock. A phone's work stays in the order that it was
 * done, and out of the future, even if its date was changed on the way.
 */
export function correctTimes(
  times: readonly number[],
  { sentAt, receivedAt, notBefore }: { sentAt: number; receivedAt: number; notBefore: number },
): number[] {
  let floor = Math.min(notBefore, receivedAt);
  return times.map(time => {
    // A time after the sending was read from a date that has since been turned back.
    if (time <= sentAt) floor = Math.max(floor, time + receivedAt - sentAt);
    return floor;
  });
}
