import { normalizeSearchText } from "./typedInput";

/** Ignores case and accents. Sort keys are precomputed, because `localeCompare` is slow on Hermes. */
export function sortByText<Item>(items: Item[], getText: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, key: normalizeSearchText(getText(item)) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ item }) => item);
}

export function sortByTitle<Item extends { title: string }>(items: Item[]): Item[] {
  return sortByText(items, (item) => item.title);
}
