/** Replaces the item that has the same `key` as `item`, or appends `item`. */
export function upsertItem<Item>(items: Item[], item: Item, key: keyof Item): Item[] {
  if (!items.some((existing) => existing[key] === item[key])) return [...items, item];
  return items.map((existing) => (existing[key] === item[key] ? item : existing));
}
