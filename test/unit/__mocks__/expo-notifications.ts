// An in-memory expo-notifications. Jest applies it to every test, because this directory is in one of its roots.

type Request = {
  identifier: string;
  content: { title: string; body: string; data: Record<string, unknown> };
  trigger?: { date: number; channelId: string };
};
type Response = { notification: { request: Request } };

function createInitialState() {
  return {
    permission: { granted: true, canAskAgain: true },
    scheduledRequests: [] as Request[],
    presentedRequests: [] as Request[],
    lastResponse: null as Response | null,
  };
}

const responseListeners = new Set<(response: Response) => void>();

export const fakeNotifications = {
  ...createInitialState(),
  tapNotification(request: Request) {
    const response = { notification: { request } };
    fakeNotifications.lastResponse = response;
    responseListeners.forEach((listener) => listener(response));
  },
  resetState() {
    Object.assign(fakeNotifications, createInitialState());
  },
};

function removeRequest(requests: Request[], identifier: string) {
  return requests.filter((request) => request.identifier !== identifier);
}

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: "date" };
export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = jest.fn();

export const requestPermissionsAsync = jest.fn(async () => {
  fakeNotifications.permission = { granted: true, canAskAgain: true };
  return fakeNotifications.permission;
});

export async function getPermissionsAsync() {
  return fakeNotifications.permission;
}

export async function getAllScheduledNotificationsAsync() {
  return fakeNotifications.scheduledRequests;
}

export async function scheduleNotificationAsync(request: Request) {
  fakeNotifications.scheduledRequests = [
    ...removeRequest(fakeNotifications.scheduledRequests, request.identifier),
    request,
  ];
  return request.identifier;
}

export async function cancelScheduledNotificationAsync(identifier: string) {
  fakeNotifications.scheduledRequests = removeRequest(fakeNotifications.scheduledRequests, identifier);
}

export async function getPresentedNotificationsAsync() {
  return fakeNotifications.presentedRequests.map((request) => ({ request }));
}

export async function dismissNotificationAsync(identifier: string) {
  fakeNotifications.presentedRequests = removeRequest(fakeNotifications.presentedRequests, identifier);
}

export function getLastNotificationResponse() {
  return fakeNotifications.lastResponse;
}

export function clearLastNotificationResponse() {
  fakeNotifications.lastResponse = null;
}

export function addNotificationResponseReceivedListener(listener: (response: Response) => void) {
  responseListeners.add(listener);
  return { remove: () => responseListeners.delete(listener) };
}
