import { act, fireEvent, screen } from "@testing-library/react-native";
import { fakeNotifications } from "expo-notifications";
import { watchAuthState } from "@/data/auth/authState";
import { collections } from "@/domain/collections";
import { getEpochMs, getLocalTime, MINUTE_MS } from "@/domain/dates";
import { planTasks } from "@/domain/day/planTasks";
import { routes } from "@/domain/routes";
import { buildLog, PILL_FIELDS } from "../../../dev/seed/logs";
import { buildPlan, buildRoutineItem } from "../../../dev/seed/records";
import { fakeBackend } from "../../../test/unit/fakeBackend";
import { renderApp, signInWithDog } from "../../../test/unit/renderApp";

const DATE = "2027-03-01";
const TIMEZONE = "Europe/London";
const walk = buildRoutineItem({ id: "walk", kind: "walk", title: "Walk", times: ["12:00"] });

beforeEach(() => fakeNotifications.resetState());

async function applyChange(change) {
  await act(async () => change());
  await act(() => jest.advanceTimersByTimeAsync(1_000));
}

async function setClock(time) {
  jest.setSystemTime(getEpochMs(DATE, time, TIMEZONE) - MINUTE_MS);
  await applyChange(() => jest.advanceTimersByTimeAsync(MINUTE_MS));
}

async function renderTodayWith(routineItem) {
  const { dog } = signInWithDog();
  fakeBackend.addRecord(collections.routineItems(dog.id), routineItem);
  await renderApp(routes.today);
  await setClock("11:45");
  return dog;
}

function listReminderTimes() {
  return fakeNotifications.scheduledRequests
    .filter(({ content }) => content.data.taskId.startsWith(DATE))
    .map(({ trigger }) => getLocalTime(trigger.date, TIMEZONE));
}

test("case 5: moving a pending 16:00 dose to 17:50 leaves one reminder, at 17:50", async () => {
  const dog = await renderTodayWith(buildRoutineItem({ ...PILL_FIELDS, times: ["16:00"] }));
  expect(listReminderTimes()).toEqual(["16:00"]);

  const movedPill = buildRoutineItem({ ...PILL_FIELDS, times: ["17:50"] });
  await applyChange(() => fakeBackend.addRecord(collections.routineItems(dog.id), movedPill));

  expect(listReminderTimes()).toEqual(["17:50"]);
});

test("case 9: a helper's log at 11:45 shows to the owner and cancels the 12:00 reminder", async () => {
  const dog = await renderTodayWith(walk);
  expect(listReminderTimes()).toEqual(["12:00"]);

  const [task] = planTasks(buildPlan({ routineItems: [walk] }), DATE);
  await applyChange(() =>
    fakeBackend.addRecord(collections.logs(dog.id), buildLog(task, { authorName: "Priya" })),
  );

  expect(screen.getByText("12:00 · Done by Priya")).toBeOnTheScreen();
  expect(listReminderTimes()).toEqual([]);
});

test("Undo brings a reminder back", async () => {
  await renderTodayWith(walk);
  await applyChange(() => fireEvent.press(screen.getByRole("button", { name: "Log Walk" })));
  expect(listReminderTimes()).toEqual([]);

  await applyChange(() => fireEvent.press(screen.getByRole("button", { name: "Undo" })));

  expect(listReminderTimes()).toEqual(["12:00"]);
});

test("losing membership cancels the dog's reminders", async () => {
  const dog = await renderTodayWith(walk);
  await applyChange(() => fakeBackend.addRecord(collections.dogs, { ...dog, memberIds: [] }));
  expect(fakeNotifications.scheduledRequests).toEqual([]);
});

test("signing out cancels every reminder", async () => {
  await renderTodayWith(walk);
  fakeBackend.userId = null;
  await applyChange(watchAuthState);
  expect(fakeNotifications.scheduledRequests).toEqual([]);
});

test("the reminder that started the app opens its task", async () => {
  const { dog } = signInWithDog();
  fakeBackend.addRecord(collections.routineItems(dog.id), walk);
  const taskId = `${DATE}_walk_slot1`;
  fakeNotifications.tapNotification({
    identifier: "reminder_walk",
    content: { data: { dogId: dog.id, taskId } },
  });

  await renderApp(routes.start);
  await setClock("12:01");

  expect(await screen.findByRole("button", { name: "Mark done" })).toBeOnTheScreen();
});

test("accepting the prompt on Today schedules reminders", async () => {
  fakeNotifications.permission = { granted: false, canAskAgain: true };
  await renderTodayWith(walk);
  await applyChange(() => fireEvent.press(screen.getByRole("button", { name: "Turn on reminders" })));
  expect(listReminderTimes()).toEqual(["12:00"]);
});

test("with permission denied, a due reminder shows in the app", async () => {
  fakeNotifications.permission = { granted: false, canAskAgain: false };
  await renderTodayWith(walk);
  await setClock("12:01");
  expect(screen.getByText("Biscuit: Walk")).toBeOnTheScreen();
});
