import { collections } from "@/domain/collections";
import { AppError } from "@/domain/errors";
import type { Summary } from "@/domain/records/progress";
import { findRecord, type Transaction } from "../core/database";

/** Reads a dog's summary, and throws if the trainer link ended after the handler's guard passed. */
export async function getClientSummary(
  transaction: Transaction,
  trainerId: string,
  dogId: string,
): Promise<Summary> {
  const summary = await findRecord(collections.summaries, dogId, transaction);
  if (summary?.trainerId !== trainerId || summary.archived) throw new AppError("forbidden");
  return summary;
}
