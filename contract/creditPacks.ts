/** The credits in each consumable product, by its id in both stores. */
export const creditPacks: ReadonlyMap<string, number> = new Map([
  ['credits_10', 10],
  ['credits_30', 30],
  ['credits_100', 100],
]);
