export interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

/** `rows` holds at least one more than `size` when there is another page. */
export function pageOf<Item>(
  rows: Item[],
  size: number,
  cursorOf: (last: Item) => string | number,
): Page<Item> {
  const last = rows.length > size ? rows[size - 1] : undefined;
  return {
    items: rows.slice(0, size),
    nextCursor: last === undefined ? undefined : String(cursorOf(last)),
  };
}
