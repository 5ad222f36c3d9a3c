import { expect, test } from "vitest";
import { buildElement } from "../../../dev/seed/records";
import { addLink } from "./links";

const recall = buildElement({
  id: "recall",
  title: "Recall",
  links: [{ relation: "requires", targetId: "focus" }],
});
const focus = buildElement({
  id: "focus",
  title: "Focus",
  links: [{ relation: "requires", targetId: "marker" }],
});
const marker = buildElement({ id: "marker", title: "Marker" });
const elements = [recall, focus, marker];

test("a loop of requires is refused with its chain", () => {
  expect(() => addLink(marker, { relation: "requires", targetId: "recall" }, elements)).toThrow(
    "“Recall” already requires “Focus”, which requires “Marker”.",
  );
});

test("another relation may point back along a chain of requires", () => {
  const link = { relation: "helpsWith", targetId: "recall" } as const;
  expect(addLink(marker, link, elements)).toEqual([link]);
});

test("a second path to a requirement is not a loop", () => {
  expect(addLink(recall, { relation: "requires", targetId: "marker" }, elements)).toHaveLength(2);
});

test("an existing link is not added twice", () => {
  expect(addLink(recall, { relation: "requires", targetId: "focus" }, elements)).toEqual(recall.links);
});
