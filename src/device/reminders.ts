import * as Notifications from "expo-notifications";
import { AppState, Platform } from "react-native";
import { z } from "zod";
import type { Reminder, ReminderPlan, ReminderTarget } from "@/domain/reminders/planReminders";
import type { ReminderPermission, ReminderScheduler } from "./reminderTypes";

const CHANNEL_ID = "reminders";
/** Separates reminders from push messages, which share the notification tray. */
const IDENTIFIER_PREFIX = "reminder_";

const targetSchema = z.object({ dogId: z.string(), taskId: z.string() });

// Without a handler, a notification that fires while the app is in the foreground is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Reminders",
    importance: Notifications.AndroidImportance.HIGH,
  });
}

// Android reports the status "denied" before its first prompt, so `status` is not used.
function mapPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): ReminderPermission {
  if (granted) return "granted";
  return canAskAgain ? "requestable" : "denied";
}

function getIdentifier(reminder: Reminder): string {
  return `${IDENTIFIER_PREFIX}${reminder.id}`;
}

function isReminderRequest({ identifier }: Notifications.NotificationRequest): boolean {
  return identifier.startsWith(IDENTIFIER_PREFIX);
}

function matchesReminder(
  { identifier, content }: Notifications.NotificationRequest,
  reminder: Reminder,
): boolean {
  return (
    identifier === getIdentifier(reminder) &&
    content.title === reminder.title &&
    content.body === reminder.body
  );
}

function listObsoleteIdentifiers(
  requests: Notifications.NotificationRequest[],
  plan: ReminderPlan,
): string[] {
  // Due reminders are kept, because Android can deliver an alarm well after its time.
  const reminders = [...plan.upcoming, ...plan.due];
  return requests
    .filter(isReminderRequest)
    .filter((request) => !reminders.some((reminder) => matchesReminder(request, reminder)))
    .map((request) => request.identifier);
}

function scheduleReminder(reminder: Reminder): Promise<string> {
  const { title, body, dogId, taskId, dueAt } = reminder;
  return Notifications.scheduleNotificationAsync({
    identifier: getIdentifier(reminder),
    content: { title, body, sound: true, data: { dogId, taskId } },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: dueAt, channelId: CHANNEL_ID },
  });
}

/**
 * Android picks an exact or an inexact alarm only when scheduling, and still lists the alarms that a force-stop
 * cancelled. They are therefore scheduled again at start and on each return to the foreground.
 */
let areAlarmsStale = Platform.OS === "android";

async function reconcileNotifications(plan: ReminderPlan): Promise<void> {
  const [scheduledRequests, presentedNotifications] = await Promise.all([
    Notifications.getAllScheduledNotificationsAsync(),
    Notifications.getPresentedNotificationsAsync(),
    createAndroidChannel(),
  ]);
  const presentedRequests = presentedNotifications.map((notification) => notification.request);
  // Cancelling comes first, so that the pending count never passes the iOS limit.
  await Promise.all([
    ...listObsoleteIdentifiers(scheduledRequests, plan).map((identifier) =>
      Notifications.cancelScheduledNotificationAsync(identifier),
    ),
    ...listObsoleteIdentifiers(presentedRequests, plan).map((identifier) =>
      Notifications.dismissNotificationAsync(identifier),
    ),
  ]);
  const missingReminders = plan.upcoming.filter(
    (reminder) =>
      (areAlarmsStale && reminder.dueAt > Date.now()) ||
      !scheduledRequests.some((request) => matchesReminder(request, reminder)),
  );
  areAlarmsStale = false;
  await Promise.all(missingReminders.map(scheduleReminder));
}

let latestReconciliation: Promise<void> = Promise.resolve();
let latestPlan: ReminderPlan | null = null;

/** Plans are applied in sequence, so that a slow earlier one cannot restore a cancelled reminder. */
function applyPlan(plan: ReminderPlan): Promise<void> {
  latestPlan = plan;
  const reconcilePlan = (): Promise<void> => reconcileNotifications(plan);
  latestReconciliation = latestReconciliation.then(reconcilePlan, reconcilePlan);
  return latestReconciliation;
}

AppState.addEventListener("change", (state) => {
  if (Platform.OS !== "android" || state !== "active" || !latestPlan) return;
  areAlarmsStale = true;
  applyPlan(latestPlan).catch(console.error);
});

function subscribeToTaps(listener: (target: ReminderTarget) => void): () => void {
  function handleResponse({ notification: { request } }: Notifications.NotificationResponse): void {
    if (!isReminderRequest(request)) return;
    Notifications.clearLastNotificationResponse();
    listener(targetSchema.parse(request.content.data));
  }
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export const reminderScheduler: ReminderScheduler = {
  getPermission: async () => mapPermission(await Notifications.getPermissionsAsync()),
  async requestPermission() {
    // Android 13 shows its prompt only once a channel exists.
    await createAndroidChannel();
    return mapPermission(await Notifications.requestPermissionsAsync());
  },
  applyPlan,
  subscribeToTaps,
};
