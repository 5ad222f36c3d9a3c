import { describe, expect, test } from "vitest";
import {
  applyProgramCallable,
  assignElementsCallable,
  listAssignedCopiesCallable,
  saveMilestoneCallable,
  updateAssignedCopiesCallable,
  updateAssignmentCallable,
} from "@/domain/callables/training";
import { collections } from "@/domain/collections";
import type { Dog } from "@/domain/records/dog";
import type { MethodElement } from "@/domain/records/element";
import type { AssignmentChanges } from "@/domain/records/plan";
import { DEFAULT_ASSIGNMENT_SCHEDULE } from "@/domain/training/assignments";
import { getDogDate, seedClientFamily, seedDog, seedFamily } from "../../dev/seed/dogs";
import { seedAssignment, seedElement, seedRecord } from "../../dev/seed/plans";
import type { SeededUser } from "../../dev/seed/users";
import { setPlanTier } from "../../functions/src/accounts/setPlanTier";
import { commitWrites, getRecord, listRecords } from "../../functions/src/core/database";
import { updateDogAccess } from "../../functions/src/dogs/dogRecords";
import { callAs } from "../support/server";

const PRO_REQUIRED = { code: "proRequired" };

function assignElement(user: SeededUser, dog: Dog, element: MethodElement, frequencyPerDay = 1) {
  const assignments = [{ ...DEFAULT_ASSIGNMENT_SCHEDULE, frequencyPerDay, elementId: element.id }];
  return callAs(user, assignElementsCallable, { dogId: dog.id, assignments });
}

function updateAssignment(user: SeededUser, dog: Dog, element: MethodElement, changes: AssignmentChanges) {
  return callAs(user, updateAssignmentCallable, { dogId: dog.id, assignmentId: element.id, changes });
}

function listAssignments(dog: Dog) {
  return listRecords({ collection: collections.assignments(dog.id) });
}

function unlinkTrainer(dog: Dog) {
  return commitWrites((writer) => updateDogAccess(writer, dog.id, { trainerId: null, trainerName: null }));
}

async function seedAssignedClient(overrides = {}) {
  const family = await seedClientFamily();
  const element = await seedElement(family.trainer.id);
  await seedAssignment(family.dog, element, overrides);
  return { ...family, element };
}

describe("assigning", () => {
  test("the server copies the element's text", async () => {
    const { trainer, dog } = await seedClientFamily();
    const element = await seedElement(trainer.id);
    await assignElement(trainer, dog, element, 2);
    expect(await listAssignments(dog)).toMatchObject([
      { kind: "exercise", steps: element.steps, frequencyPerDay: 2, startDate: getDogDate(dog) },
    ]);
  });

  test("a skill cannot be assigned", async () => {
    const { trainer, dog } = await seedClientFamily();
    const skill = await seedElement(trainer.id, { type: "skill" });
    await expect(assignElement(trainer, dog, skill)).rejects.toMatchObject({ code: "notFound" });
  });

  test("assigning a paused exercise again resumes it with its tailoring", async () => {
    const tailoring = { steps: ["Use the blue mat."], hasCustomSteps: true, note: "Go slowly." };
    const { trainer, dog, element } = await seedAssignedClient({ ...tailoring, active: false });
    await assignElement(trainer, dog, element, 3);
    expect(await listAssignments(dog)).toMatchObject([{ ...tailoring, active: true, frequencyPerDay: 3 }]);
  });

  test("a last day before the start is refused", async () => {
    const { trainer, dog, element } = await seedAssignedClient();
    await expect(
      updateAssignment(trainer, dog, element, { endDate: getDogDate(dog, -1) }),
    ).rejects.toMatchObject({
      code: "invalidInput",
    });
  });
});

describe("updating the dogs that use an element", () => {
  async function seedEditedElement() {
    const family = await seedAssignedClient();
    const tailoredDog = await seedDog(family.household, { trainer: family.trainer, name: "Juno" });
    await seedAssignment(tailoredDog, family.element, { steps: ["Tailored."], hasCustomSteps: true });
    await seedElement(family.trainer.id, { id: family.element.id, title: "Mat work", steps: ["Edited."] });
    return { ...family, tailoredDog, elementId: family.element.id };
  }

  test("the list tells which dogs have tailored steps", async () => {
    const { trainer, elementId } = await seedEditedElement();
    const copies = await callAs(trainer, listAssignedCopiesCallable, { elementId });
    expect(Object.fromEntries(copies.map((copy) => [copy.dogName, copy.hasCustomSteps]))).toEqual({
      Biscuit: false,
      Juno: true,
    });
  });

  test("every copy gets the new text, and tailored steps are kept", async () => {
    const { trainer, dog, tailoredDog, elementId } = await seedEditedElement();
    await callAs(trainer, updateAssignedCopiesCallable, { elementId, replaceStepsDogIds: [] });
    expect(await listAssignments(dog)).toMatchObject([{ title: "Mat work", steps: ["Edited."] }]);
    expect(await listAssignments(tailoredDog)).toMatchObject([{ title: "Mat work", steps: ["Tailored."] }]);
  });

  test("tailored steps are replaced on request", async () => {
    const { trainer, tailoredDog, elementId } = await seedEditedElement();
    await callAs(trainer, updateAssignedCopiesCallable, { elementId, replaceStepsDogIds: [tailoredDog.id] });
    expect(await listAssignments(tailoredDog)).toMatchObject([{ steps: ["Edited."], hasCustomSteps: false }]);
  });

  test("a former client's copy is not changed", async () => {
    const { trainer, dog, elementId } = await seedEditedElement();
    await unlinkTrainer(dog);
    await callAs(trainer, updateAssignedCopiesCallable, { elementId, replaceStepsDogIds: [dog.id] });
    expect(await listAssignments(dog)).toMatchObject([{ title: "Settle on mat" }]);
  });

  test("it needs Pro for client dogs", async () => {
    const { trainer, elementId } = await seedEditedElement();
    await setPlanTier(trainer.id, "free");
    await expect(
      callAs(trainer, updateAssignedCopiesCallable, { elementId, replaceStepsDogIds: [] }),
    ).rejects.toMatchObject(PRO_REQUIRED);
  });
});

describe("applying a program", () => {
  async function seedProgram() {
    const { trainer, dog } = await seedClientFamily();
    const element = await seedElement(trainer.id);
    await seedRecord(collections.programs(trainer.id), {
      id: "puppy",
      title: "Puppy foundations",
      assignments: [element.id, "deleted"].map((elementId) => ({
        ...DEFAULT_ASSIGNMENT_SCHEDULE,
        elementId,
      })),
      milestones: ["Calm greetings", "Cafe visit"].map((title) => ({ title, targets: [] })),
      updatedAt: 0,
    });
    return {
      dog,
      applyProgram: () => callAs(trainer, applyProgramCallable, { dogId: dog.id, programId: "puppy" }),
    };
  }

  test("it adds assignments and milestones, and counts deleted elements", async () => {
    const { dog, applyProgram } = await seedProgram();
    expect(await applyProgram()).toEqual({ assignmentCount: 1, milestoneCount: 2, missingCount: 1 });
    expect(await listAssignments(dog)).toMatchObject([{ title: "Settle on mat" }]);
    expect(await getRecord(collections.summaries, dog.id)).toMatchObject({
      nextMilestoneTitle: "Calm greetings",
    });
  });

  test("a repeated call adds nothing", async () => {
    const { applyProgram } = await seedProgram();
    await applyProgram();
    expect(await applyProgram()).toMatchObject({ assignmentCount: 0, milestoneCount: 0 });
  });
});

describe("payment gates", () => {
  async function seedTwoOwnDogs() {
    const family = await seedFamily();
    const secondDog = await seedDog(family.household, { name: "Juno" });
    return { ...family, secondDog, element: await seedElement(family.owner.id) };
  }

  test("changing a client's plan needs Pro", async () => {
    const { trainer, dog, element } = await seedAssignedClient();
    await setPlanTier(trainer.id, "free");
    await expect(updateAssignment(trainer, dog, element, { active: false })).rejects.toMatchObject(
      PRO_REQUIRED,
    );
  });

  test("any trainer tool on a second dog needs Pro", async () => {
    const { owner, dog, secondDog, element } = await seedTwoOwnDogs();
    await assignElement(owner, dog, element);
    const input = {
      dogId: secondDog.id,
      milestoneId: "first",
      goal: { title: "Calm greetings", targets: [] },
    };
    await expect(callAs(owner, saveMilestoneCallable, input)).rejects.toMatchObject(PRO_REQUIRED);
  });

  test("a second dog that came from a trainer needs Pro too", async () => {
    const { owner, household, dog: formerClientDog } = await seedClientFamily();
    await unlinkTrainer(formerClientDog);
    const element = await seedElement(owner.id);
    await assignElement(owner, await seedDog(household), element);
    await expect(assignElement(owner, formerClientDog, element)).rejects.toMatchObject(PRO_REQUIRED);
  });

  test("of simultaneous calls for two dogs, one is free", async () => {
    const { owner, dog, secondDog, element } = await seedTwoOwnDogs();
    const results = await Promise.allSettled(
      [dog, secondDog].map((target) => assignElement(owner, target, element)),
    );
    expect(results.filter(({ status }) => status === "rejected")).toMatchObject([{ reason: PRO_REQUIRED }]);
  });

  test("after a lapse an owner can pause the second dog's exercise but not resume it", async () => {
    const { owner, dog, secondDog, element } = await seedTwoOwnDogs();
    await setPlanTier(owner.id, "pro");
    await assignElement(owner, dog, element);
    await assignElement(owner, secondDog, element);
    await setPlanTier(owner.id, "free");

    await updateAssignment(owner, secondDog, element, { active: false });

    await expect(updateAssignment(owner, secondDog, element, { active: true })).rejects.toMatchObject(
      PRO_REQUIRED,
    );
  });

  test("a family tailors a former trainer's assignment for free, beside a self-trained dog", async () => {
    const { owner, household, dog, element } = await seedAssignedClient();
    await unlinkTrainer(dog);
    await assignElement(owner, await seedDog(household), await seedElement(owner.id));

    await updateAssignment(owner, dog, element, { frequencyPerDay: 2 });

    expect(await listAssignments(dog)).toMatchObject([{ frequencyPerDay: 2 }]);
  });
});

test("a trainer's copies include a starter exercise that the owner had assigned", async () => {
  const { trainer, owner, dog } = await seedClientFamily();
  const element = await seedElement(trainer.id);
  await seedAssignment(dog, { ...element, steps: ["The owner's step."] }, { createdBy: owner.id });

  const copies = await callAs(trainer, listAssignedCopiesCallable, { elementId: element.id });

  expect(copies).toMatchObject([{ dogId: dog.id, isOutdated: true }]);
});
