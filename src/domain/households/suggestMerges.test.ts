import { expect, test } from "vitest";
import { suggestMerges } from "./suggestMerges";

const OWN_DOGS = [{ id: "own", name: "Chloé" }];

test("names match without case or accents", () => {
  expect(suggestMerges([{ id: "arriving", name: "chloe" }], OWN_DOGS)).toEqual([
    { arrivingDogId: "arriving", ownDogId: "own" },
  ]);
});

test("a dog with another name is not suggested", () => {
  expect(suggestMerges([{ id: "arriving", name: "Juno" }], OWN_DOGS)).toEqual([]);
});

test("an own dog is suggested only once", () => {
  const arrivingDogs = ["first", "second"].map((id) => ({ id, name: "Chloé" }));
  expect(suggestMerges(arrivingDogs, OWN_DOGS)).toHaveLength(1);
});
