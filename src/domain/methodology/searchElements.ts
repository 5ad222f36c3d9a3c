import type { MethodElement } from "../records/element";
import { sortByTitle } from "../sorting";
import { normalizeSearchText } from "../typedInput";

/** Indexes the whole text of `elements` once. The returned search lists matches in a title before other matches. */
export function createElementSearch(elements: MethodElement[]): (searchText: string) => MethodElement[] {
  const entries = sortByTitle(elements).map((element) => {
    const { title, body, steps, successCriteria } = element;
    return {
      element,
      title: normalizeSearchText(title),
      fullText: normalizeSearchText([title, body, ...steps, successCriteria].join(" ")),
    };
  });
  return (searchText) => {
    const words = normalizeSearchText(searchText).split(" ");
    const hasEveryWord = (text: string): boolean => words.every((word) => text.includes(word));
    const matches = entries.filter(({ fullText }) => hasEveryWord(fullText));
    return [
      ...matches.filter(({ title }) => hasEveryWord(title)),
      ...matches.filter(({ title }) => !hasEveryWord(title)),
    ].map(({ element }) => element);
  };
}
