import { expect, test } from "vitest";
import { mergeMilestones, mergeSkillLevels } from "./mergeProgress";

function buildSkillLevel(level, setAt) {
  return { id: "sit", title: "Sit", level, history: [{ level, comment: "", setAt }], updatedAt: setAt };
}

function buildMilestone(id, position) {
  return { id, title: id, targets: [], position, isTicked: false, metAt: null };
}

test("a shared skill takes the latest level and keeps both histories in order", () => {
  expect(mergeSkillLevels([buildSkillLevel(2, 200)], [buildSkillLevel(4, 100)])).toMatchObject([
    { level: 2, history: [{ level: 4 }, { level: 2 }] },
  ]);
});

test("arriving milestones follow the dog's own", () => {
  expect(mergeMilestones([buildMilestone("own", 3)], [buildMilestone("arriving", 0)])).toMatchObject([
    { id: "own", position: 3 },
    { id: "arriving", position: 4 },
  ]);
});
