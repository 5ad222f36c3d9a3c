/* eslint-disable @typescript-eslint/no-require-imports -- A jest.mock factory cannot use import bindings. */
import "react-native-gesture-handler/jestSetup";
import { fakeBackend } from "./fakeBackend";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock("react-native-sortables", () => require("./sortablesMock"));
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("expo-crypto", () => ({
  getRandomValues: (bytes: Uint8Array) => require("node:crypto").randomFillSync(bytes),
}));
jest.mock("expo-network", () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove: jest.fn() }),
}));
jest.mock("expo-localization", () => {
  const calendars = [{ timeZone: "Europe/London", uses24hourClock: true, firstWeekday: 2 }];
  const locales = [{ languageTag: "en-GB", regionCode: "GB", measurementSystem: "metric" }];
  return {
    getCalendars: () => calendars,
    useCalendars: () => calendars,
    getLocales: () => locales,
    useLocales: () => locales,
  };
});

jest.mock("firebase/app", () => ({ FirebaseError: class extends Error {} }));
jest.mock("firebase/firestore", () => ({ enableNetwork: jest.fn(), disableNetwork: jest.fn() }));
jest.mock("firebase/auth", () => ({
  onAuthStateChanged(_auth: unknown, listener: (user: unknown) => void) {
    const { userId } = require("./fakeBackend").fakeBackend;
    listener(userId && { uid: userId });
    return jest.fn();
  },
}));
jest.mock("@/data/firebase", () => ({
  initializeFirebase: jest.fn(),
  getFirebase: () => ({ auth: { authStateReady: jest.fn() } }),
}));
jest.mock("@/data/cache/firestoreListener", () => ({
  startFirestoreListener: require("./fakeBackend").fakeBackend.startListener,
}));
jest.mock("@/data/outbox/firestoreSender", () => ({
  createFirestoreSender: () => require("./fakeBackend").fakeBackend.sendWrite,
}));
jest.mock("@/data/callServer", () => ({
  callServer: ({ name }: { name: string }, input: unknown) =>
    require("./fakeBackend").fakeBackend.callServer(name, input),
}));

beforeEach(() => fakeBackend.reset());
