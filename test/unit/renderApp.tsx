import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "node:crypto";
import { act, renderRouter } from "expo-router/testing-library";
import { closeAccountData } from "@/data/accountData";
import { watchAuthState } from "@/data/auth/authState";
import { initializeServices } from "@/data/services";
import type { Collection } from "@/domain/collections";
import { collections } from "@/domain/collections";
import { createDogProfile } from "@/domain/records/dog";
import type { Role } from "@/domain/records/user";
import { writeNewUser } from "../../functions/src/accounts/writeNewUser";
import type { Writer } from "../../functions/src/core/database";
import { writeNewDog } from "../../functions/src/dogs/dogRecords";
import { buildOwnHousehold } from "../../functions/src/dogs/ownHousehold";
import { fakeBackend } from "./fakeBackend";

// The server's own record builders write into the fake backend.
jest.mock("../../functions/src/core/database", () => ({
  setRecord: (_writer: unknown, collection: Collection<object>, record: { id: string }) =>
    jest.requireActual("./fakeBackend").fakeBackend.addRecord(collection, record),
}));

const unusedWriter = {} as Writer;

afterEach(closeAccountData);

/** Signs in as Sam, who owns Biscuit, or as Dana, who trains him. */
export function signInWithDog(role: Role = "family") {
  const owner = { id: randomUUID(), displayName: "Sam Rivera", timezone: "Europe/London" };
  const trainer = { ...owner, id: randomUUID(), displayName: "Dana Whitfield" };
  const user = role === "trainer" ? trainer : owner;
  const household = { ...buildOwnHousehold(owner, Date.now()), name: "Rivera", trainerIds: [trainer.id] };
  fakeBackend.userId = user.id;
  fakeBackend.addRecord(collections.households, household);
  writeNewUser(unusedWriter, { ...user, userId: user.id, role, email: "user@treatpouch.test" }, Date.now());
  const dog = writeNewDog(
    unusedWriter,
    { dogId: "biscuit", profile: createDogProfile("Biscuit"), household, trainer },
    Date.now(),
  );
  return { userId: user.id, household, dog };
}

/** Renders the app's real routes at `path`. expo-router's test renderer switches Jest to fake timers. */
export async function renderApp(path: string) {
  jest.useRealTimers();
  await AsyncStorage.clear();
  initializeServices({ firebaseOptions: {}, publicUrl: "https://app.treatpouch.test" });
  watchAuthState();
  await new Promise((resolve) => setTimeout(resolve, 0));
  renderRouter("./app", { initialUrl: path });
  await act(() => jest.advanceTimersByTimeAsync(500));
}
