import { collections } from "@/domain/collections";
import { getLocalDate } from "@/domain/dates";
import type { Role } from "@/domain/records/user";
import { setRecord, type Writer } from "../core/database";

export type NewUser = { userId: string; role: Role; displayName: string; email: string; timezone: string };

export function writeNewUser(
  writer: Writer,
  { userId, role, displayName, email, timezone }: NewUser,
  nowMs: number,
): void {
  setRecord(writer, collections.profiles, {
    id: userId,
    displayName,
    email,
    timezone,
    clockFormat: "device",
    reminderKinds: ["medication", "meal", "walk", "exercise", "management", "custom"],
    mutedNoticeKinds: [],
    assistantConsentAt: null,
    noticesReadAt: 0,
  });
  setRecord(writer, collections.accounts, {
    id: userId,
    role,
    planTier: "free",
    assistantCreditsUsed: 0,
    creditsPeriodStart: getLocalDate(nowMs, "utc"),
    googleCalendarStatus: "disconnected",
    latestNoticeAt: 0,
    createdAt: nowMs,
  });
}
