import { fakeNotifications, requestPermissionsAsync, setNotificationChannelAsync } from "expo-notifications";
import { Platform } from "react-native";
import { EMPTY_REMINDER_PLAN } from "@/domain/reminders/planReminders";
import { reminderScheduler } from "./reminders";

const reminder = {
  id: "walk",
  dogId: "biscuit",
  taskId: "2027-03-01_walk_slot1",
  kind: "walk",
  dueAt: Date.parse("2027-03-01T12:00Z"),
  title: "Biscuit: Walk",
  body: "Planned for 12:00.",
};
const plan = { upcoming: [reminder], due: [] };

beforeEach(() => {
  fakeNotifications.resetState();
  jest.clearAllMocks();
});

test("schedules a reminder at its time, with its task", async () => {
  await reminderScheduler.applyPlan(plan);
  expect(fakeNotifications.scheduledRequests).toMatchObject([
    {
      content: { title: reminder.title, data: { dogId: reminder.dogId, taskId: reminder.taskId } },
      trigger: { date: reminder.dueAt, channelId: "reminders" },
    },
  ]);
});

test("replaces a reminder whose text changed", async () => {
  await reminderScheduler.applyPlan(plan);
  await reminderScheduler.applyPlan({ upcoming: [{ ...reminder, title: "Biscuit: Long walk" }], due: [] });
  expect(fakeNotifications.scheduledRequests).toMatchObject([{ content: { title: "Biscuit: Long walk" } }]);
});

test("keeps a due reminder that the system has not delivered yet", async () => {
  await reminderScheduler.applyPlan(plan);
  await reminderScheduler.applyPlan({ upcoming: [], due: [reminder] });
  expect(fakeNotifications.scheduledRequests).toHaveLength(1);
});

test("the later of two overlapping plans wins", async () => {
  await Promise.all([reminderScheduler.applyPlan(plan), reminderScheduler.applyPlan(EMPTY_REMINDER_PLAN)]);
  expect(fakeNotifications.scheduledRequests).toEqual([]);
});

test("dismisses an obsolete reminder from the tray and leaves other notifications", async () => {
  await reminderScheduler.applyPlan(plan);
  const pushRequest = { identifier: "push", content: {} };
  fakeNotifications.presentedRequests = [...fakeNotifications.scheduledRequests, pushRequest];
  await reminderScheduler.applyPlan(EMPTY_REMINDER_PLAN);
  expect(fakeNotifications.presentedRequests).toEqual([pushRequest]);
});

test("on Android, the channel exists before the permission prompt", async () => {
  await reminderScheduler.requestPermission();
  const [promptOrder] = requestPermissionsAsync.mock.invocationCallOrder;
  const earlierChannelCalls = setNotificationChannelAsync.mock.invocationCallOrder.filter(
    (order) => order < promptOrder,
  );
  expect(earlierChannelCalls).toHaveLength(Platform.OS === "android" ? 1 : 0);
});
