import { expect, test } from "vitest";
import { elementSchema, elementTypeSchema } from "../../records/element";
import { addLink } from "../links";
import { starterElements } from ".";
import { FIRST_STARTER_ID } from "./starterElement";

const starterIds = starterElements.map(({ id }) => id);

test("every element is valid", () => {
  expect(starterElements.filter((element) => !elementSchema.safeParse(element).success)).toEqual([]);
});

test("ids are unique", () => {
  expect(new Set(starterIds).size).toBe(starterIds.length);
});

test("FIRST_STARTER_ID is the id of the first element", () => {
  expect(starterIds[0]).toBe(FIRST_STARTER_ID);
});

test("every type has elements", () => {
  expect(new Set(starterElements.map(({ type }) => type))).toEqual(new Set(elementTypeSchema.options));
});

test("a dozen or more activities have steps, success criteria and something that they train", () => {
  const completeActivities = starterElements.filter(
    ({ steps, successCriteria, links }) =>
      steps.length > 2 && successCriteria && links.some(({ relation }) => relation === "trains"),
  );
  expect(completeActivities.length).toBeGreaterThanOrEqual(12);
});

test("every link has its target in the library", () => {
  const links = starterElements.flatMap((element) => element.links);
  expect(links.filter(({ targetId }) => !starterIds.includes(targetId))).toEqual([]);
});

test("no links form a loop of requires", () => {
  for (const element of starterElements) {
    for (const link of element.links) expect(() => addLink(element, link, starterElements)).not.toThrow();
  }
});
