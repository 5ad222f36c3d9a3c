import type { Log } from "@/domain/records/task";
import { notifyDoubleDose } from "./notifyDoubleDose";
import { updateLogFlag } from "../sessions/updateFlags";
import { foldStoredTask } from "./foldStoredTask";

/** Everything that follows a log. It is one trigger, because logs are the most frequent event. */
export async function handleNewLog(dogId: string, log: Log, nowMs: number): Promise<void> {
  await notifyDoubleDose(dogId, log, nowMs);
  await foldStoredTask(dogId, log, nowMs);
  await updateLogFlag(dogId, log, nowMs);
}
