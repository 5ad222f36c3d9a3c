import { randomUUID } from "node:crypto";
import { getAuth } from "firebase-admin/auth";
import { collections } from "@/domain/collections";
import type { TaskKind } from "@/domain/records/task";
import type { PlanTier } from "@/domain/records/user";
import { setPlanTier } from "../../functions/src/accounts/setPlanTier";
import { writeNewUser, type NewUser } from "../../functions/src/accounts/writeNewUser";
import { commitWrites, updateRecord } from "../../functions/src/core/database";
import { initializeAdmin } from "./admin";

export const TEST_PASSWORD = "good-dog-2027";

export type SeededUser = NewUser & { id: string; password: string };

/** A zone in which it is now between 12:00 and 13:00, so that no test run crosses its midnight. */
function getMiddayTimezone(): string {
  const offsetHours = 12 - new Date().getUTCHours();
  // The sign of an Etc/GMT name is the inverse of its UTC offset.
  return `Etc/GMT${offsetHours > 0 ? "-" : "+"}${Math.abs(offsetHours)}`;
}

export const MIDDAY_TIMEZONE = getMiddayTimezone();

export function createTestEmail(): string {
  return `${randomUUID()}@treatpouch.test`;
}

type UserOptions = Partial<NewUser> & {
  planTier?: PlanTier;
  /** None by default, because an in-app reminder would make a screen depend on the time of day. */
  reminderKinds?: TaskKind[];
};

/** Creates an Auth user with a profile and an account. */
export async function seedUser(options: UserOptions = {}): Promise<SeededUser> {
  initializeAdmin();
  const { planTier = "free", reminderKinds = [], ...overrides } = options;
  const user: NewUser = {
    userId: randomUUID(),
    role: "family",
    displayName: "Sam Rivera",
    email: createTestEmail(),
    timezone: MIDDAY_TIMEZONE,
    ...overrides,
  };
  await getAuth().createUser({ uid: user.userId, email: user.email, password: TEST_PASSWORD });
  await commitWrites((writer) => {
    writeNewUser(writer, user, Date.now());
    updateRecord(writer, collections.profiles, user.userId, { reminderKinds });
  });
  if (planTier !== "free") await setPlanTier(user.userId, planTier);
  return { ...user, id: user.userId, password: TEST_PASSWORD };
}

/** Creates a trainer who has Pro. */
export function seedTrainer(options: UserOptions = {}): Promise<SeededUser> {
  return seedUser({ role: "trainer", displayName: "Dana Whitfield", planTier: "pro", ...options });
}
