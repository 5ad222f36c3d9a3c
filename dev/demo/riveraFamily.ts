import { collections, SCHEDULE_ID } from "@/domain/collections";
import { ALL_WEEKDAYS, getLocalTime } from "@/domain/dates";
import { getSlotKey } from "@/domain/day/planTasks";
import type { Dog } from "@/domain/records/dog";
import { routes } from "@/domain/routes";
import { createNotices } from "../../functions/src/notices/createNotices";
import { updateLogFlag } from "../../functions/src/sessions/updateFlags";
import { getDogDate, seedDog, seedHousehold } from "../seed/dogs";
import { seedHistory, type ChooseLog } from "../seed/history";
import { seedInvite } from "../seed/invites";
import { seedMessages } from "../seed/messages";
import { seedAssignment, seedRecord, seedRoutineItem } from "../seed/plans";
import { seedMilestone, seedSkillLevel } from "../seed/progress";
import { seedDraft, seedQuickEntry, seedSession } from "../seed/sessions";
import type { SeededUser } from "../seed/users";
import { getStarterElement } from "./library";
import { seedMealsAndWalk } from "./routine";

type People = { trainer: SeededUser; owner: SeededUser; walker: SeededUser };

const MAT_EXERCISE = getStarterElement("Relax on a mat");
const LOOK_EXERCISE = getStarterElement("Look, then look back");

async function seedPlan(dog: Dog): Promise<void> {
  await seedMealsAndWalk(dog);
  await seedRoutineItem(dog, { kind: "medication", title: "Fluoxetine", dose: "20 mg", times: ["08:00"] });
  await seedAssignment(dog, MAT_EXERCISE, {
    currentStepIndex: 1,
    note: "Use the blue mat, away from the door.",
  });
  await seedAssignment(dog, LOOK_EXERCISE, { currentStepIndex: 2 });
  await seedAssignment(dog, getStarterElement("Block the view of the street"));
  const placements = {
    [getSlotKey({ sourceId: MAT_EXERCISE.id, slotId: "1" })]: { time: "18:00", isHandPlaced: false },
    [getSlotKey({ sourceId: LOOK_EXERCISE.id, slotId: "1" })]: { time: "18:15", isHandPlaced: false },
  };
  await seedRecord(collections.schedules(dog.id), {
    id: SCHEDULE_ID,
    placementsByWeekday: Object.fromEntries(ALL_WEEKDAYS.map((weekday) => [weekday, placements])),
    placementsByDate: {},
    restDates: [getDogDate(dog, -9)],
  });
  const windows = ALL_WEEKDAYS.flatMap((weekday) => [
    { weekday, start: "12:30", end: "13:15" },
    { weekday, start: "18:00", end: "18:30" },
  ]);
  await seedRecord(collections.availability, { id: dog.householdId, windows, isManual: false });
}

function createLogChooser(dog: Dog, { owner, walker }: People): ChooseLog {
  const currentTime = getLocalTime(Date.now(), dog.timezone);
  return (task, daysAgo) => {
    const isStillAhead =
      daysAgo === 0 && (task.kind === "exercise" || (task.scheduledTime ?? "24:00") > currentTime);
    if (isStillAhead || (daysAgo === 13 && task.kind === "exercise")) return null;
    if (task.sourceId === LOOK_EXERCISE.id)
      return { by: owner, stepIndex: 2, outcome: daysAgo % 2 === 1 ? "tooHard" : "ok" };
    if (task.sourceId !== MAT_EXERCISE.id) return { by: task.kind === "walk" ? walker : owner };
    const flag = daysAgo === 1 ? { note: "Got up when the doorbell rang.", isFlagged: true } : {};
    return { by: owner, stepIndex: 1, outcome: "easy", ...flag };
  };
}

async function seedProgress(dog: Dog): Promise<void> {
  const sit = getStarterElement("Sit");
  const settle = getStarterElement("Settle");
  await seedSkillLevel(dog, sit, { level: 2, ageDays: 21 });
  await seedSkillLevel(dog, sit, { level: 3, ageDays: 7, comment: "Held it while the kettle boiled." });
  await seedSkillLevel(dog, settle, { level: 2, ageDays: 7 });
  await seedSkillLevel(dog, getStarterElement("Check in"), { level: 1, ageDays: 7 });
  await seedMilestone(dog, "Calm greetings", [
    [sit, 3],
    [settle, 3],
  ]);
  await seedMilestone(dog, "A quiet coffee outside", [[settle, 4]]);
}

async function seedCoaching(dog: Dog, { trainer, owner, walker }: People): Promise<void> {
  const recap =
    "Biscuit sits with mild distractions now. This week, keep mat practice short and end while it is going well.";
  const session = await seedSession(dog, -7, "14:00");
  await seedRecord(collections.sessions(trainer.id), { ...session, status: "done" });
  await seedDraft(dog, session, { state: "confirmed", recap });
  await seedRecord(collections.recaps(dog.id), {
    id: session.id,
    trainerId: trainer.id,
    trainerName: trainer.displayName,
    sessionStart: session.start,
    text: recap,
    createdAt: session.end,
  });
  await createNotices(
    {
      eventKey: `recap:${session.id}`,
      recipientIds: [owner.id],
      kind: "recap",
      title: "Your recap from Dana",
      body: recap,
      href: routes.recaps(dog.id),
      dogId: dog.id,
      actorIds: [trainer.id],
    },
    session.end,
  );
  await seedSession(dog, 0, "17:00");
  await seedSession(dog, 7, "17:00");
  await seedQuickEntry(dog, walker, {
    note: "Watched a scooter go by, then looked at me.",
    isFlagged: false,
  });
  await seedMessages(dog, MAT_EXERCISE.id, [
    { by: owner, text: "He chews the mat. Should we stop?", minutesAgo: 3_000 },
    { by: trainer, text: "Feed faster, and end after a minute.", minutesAgo: 2_900 },
    { by: owner, text: "That worked! Can we try it in the kitchen?", minutesAgo: 90 },
  ]);
}

/** A family with a helper, five weeks of history and every kind of coaching record. */
export async function seedRiveraFamily(people: People): Promise<void> {
  const { trainer, owner, walker } = people;
  const household = await seedHousehold({ name: "Rivera", owner, helpers: [walker], trainer });
  const dog = await seedDog(household, {
    trainer,
    ageDays: 35,
    name: "Biscuit",
    breed: "Beagle mix",
    birthDate: getDogDate(household, -900),
    weightKg: 12.5,
    safety: {
      triggers: "Doorbells and scooters. Cross the street and scatter treats.",
      equipment: "Front-clip harness and the 6 ft leash.",
      vetName: "Maple Street Vets",
      vetPhone: "555-0142",
    },
  });
  await seedInvite(household, { label: "Grandma" });
  await seedPlan(dog);
  const logs = await seedHistory(dog, createLogChooser(dog, people));
  await seedProgress(dog);
  await seedCoaching(dog, people);
  for (const log of logs.filter(({ isFlagged }) => isFlagged)) await updateLogFlag(dog.id, log, Date.now());
}
