import { normalizeSearchText } from "../typedInput";

/** Ignores case and accents. Sort keys are precomputed, because `localeCompare` is slow on Hermes. */
export function sortByTitle<Item extends { title: string }>(items: Item[]): Item[] {
  return items
    .map((item) => ({ item, key: normalizeSearchText(item.title) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ item }) => item);
}
