import { expect, test } from "vitest";
import {
  deleteMilestoneCallable,
  moveMilestoneCallable,
  removeSkillLevelCallable,
  saveMilestoneCallable,
  setSkillLevelCallable,
  tickMilestoneCallable,
} from "@/domain/callables/training";
import { collections } from "@/domain/collections";
import { seedClientFamily } from "../../dev/seed/dogs";
import { seedElement } from "../../dev/seed/plans";
import { seedSkillLevel } from "../../dev/seed/progress";
import { commitWrites, deleteRecord, getRecord } from "../../functions/src/core/database";
import { endTrainerLink } from "../../functions/src/households/membership";
import { callAs } from "../support/server";

/** A client's dog with two milestones: "greetings", which needs Sit at 3, and then "cafe", which has no targets. */
async function seedMilestones() {
  const { trainer, dog } = await seedClientFamily();
  const dogId = dog.id;
  await seedElement(trainer.id, { id: "sit", type: "skill", title: "Sit" });
  await callAs(trainer, saveMilestoneCallable, {
    dogId,
    milestoneId: "greetings",
    goal: { title: "Calm greetings", targets: [{ skillId: "sit", title: "Sit", level: 3 }] },
  });
  await callAs(trainer, saveMilestoneCallable, {
    dogId,
    milestoneId: "cafe",
    goal: { title: "Cafe visit", targets: [] },
  });
  return {
    trainer,
    dogId,
    setLevel: (level: number) =>
      callAs(trainer, setSkillLevelCallable, { dogId, skillId: "sit", level, comment: "" }),
    getSkill: () => getRecord(collections.skillLevels(dogId), "sit"),
    getSummary: () => getRecord(collections.summaries, dogId),
  };
}

test("a level can fall, and its history is kept", async () => {
  const { setLevel, getSkill } = await seedMilestones();
  await setLevel(2);
  await setLevel(1);
  expect(await getSkill()).toMatchObject({ level: 1, history: [{ level: 2 }, { level: 1 }] });
});

test("setting the same level again copies a renamed skill's title", async () => {
  const { trainer, setLevel, getSkill } = await seedMilestones();
  await setLevel(2);
  await seedElement(trainer.id, { id: "sit", type: "skill", title: "Sit and wait" });
  await setLevel(2);
  expect((await getSkill()).title).toBe("Sit and wait");
});

test("a repeated call adds one history entry", async () => {
  const { setLevel, getSkill } = await seedMilestones();
  await setLevel(2);
  await setLevel(2);
  expect((await getSkill()).history).toHaveLength(1);
});

test("a level can be set after its element is deleted", async () => {
  const { trainer, setLevel, getSkill } = await seedMilestones();
  await commitWrites((writer) => deleteRecord(writer, collections.elements(trainer.id), "sit"));
  await setLevel(2);
  expect(await getSkill()).toMatchObject({ title: "Sit", level: 2 });
});

test("a milestone is met when its skills reach their targets", async () => {
  const { setLevel, getSummary } = await seedMilestones();
  await setLevel(3);
  expect((await getSummary()).nextMilestoneTitle).toBe("Cafe visit");
});

test("badges are kept when the level that earned them falls", async () => {
  const { setLevel, getSummary } = await seedMilestones();
  await setLevel(3);
  await setLevel(2);
  expect((await getSummary()).badgeCodes).toEqual(["level3", "milestone"]);
});

test("removing a skill reopens the milestone that it met", async () => {
  const { trainer, dogId, setLevel, getSummary } = await seedMilestones();
  await setLevel(3);
  await callAs(trainer, removeSkillLevelCallable, { dogId, skillId: "sit" });
  expect((await getSummary()).nextMilestoneTitle).toBe("Calm greetings");
});

test("a tick meets a milestone whatever the levels are", async () => {
  const { trainer, dogId, getSummary } = await seedMilestones();
  await callAs(trainer, tickMilestoneCallable, { dogId, milestoneId: "greetings", isTicked: true });
  expect(await getSummary()).toMatchObject({ nextMilestoneTitle: "Cafe visit", badgeCodes: ["milestone"] });
});

test("moving a milestone to the top makes it the next", async () => {
  const { trainer, dogId, getSummary } = await seedMilestones();
  await callAs(trainer, moveMilestoneCallable, { dogId, milestoneId: "cafe", targetIndex: 0 });
  expect((await getSummary()).nextMilestoneTitle).toBe("Cafe visit");
});

test("deleting the next milestone moves on without a badge", async () => {
  const { trainer, dogId, getSummary } = await seedMilestones();
  await callAs(trainer, deleteMilestoneCallable, { dogId, milestoneId: "greetings" });
  expect(await getSummary()).toMatchObject({ nextMilestoneTitle: "Cafe visit", badgeCodes: [] });
});

test("deleting a former trainer's milestone does not count as self-training", async () => {
  const { trainer, owner, dog } = await seedClientFamily();
  const reference = { dogId: dog.id, milestoneId: "cafe" };
  await callAs(trainer, saveMilestoneCallable, { ...reference, goal: { title: "Cafe visit", targets: [] } });
  await endTrainerLink(dog.householdId, trainer.id);

  await callAs(owner, deleteMilestoneCallable, reference);

  expect(await getRecord(collections.dogs, dog.id)).toMatchObject({ isSelfTrained: false });
});

test("removing a former trainer's skill level does not count as self-training", async () => {
  const { trainer, owner, dog } = await seedClientFamily();
  await seedSkillLevel(dog, { id: "sit", title: "Sit" }, { level: 2 });
  await endTrainerLink(dog.householdId, trainer.id);

  await callAs(owner, removeSkillLevelCallable, { dogId: dog.id, skillId: "sit" });

  expect(await getRecord(collections.dogs, dog.id)).toMatchObject({ isSelfTrained: false });
});
