import { collections } from "@/domain/collections";
import type { BadgeCode, Summary } from "@/domain/records/progress";
import { setRecord, updateRecord, type Transaction } from "../core/database";

/** Awards those of `codes` that the dog lacks. `summary` has to be read in the same transaction. */
export function awardBadges(
  transaction: Transaction,
  summary: Summary,
  codes: BadgeCode[],
  nowMs: number,
): void {
  const newCodes = codes.filter((code) => !summary.badgeCodes.includes(code));
  if (newCodes.length === 0) return;
  for (const code of newCodes)
    setRecord(transaction, collections.badges(summary.id), { id: code, code, earnedAt: nowMs });
  updateRecord(transaction, collections.summaries, summary.id, {
    badgeCodes: [...summary.badgeCodes, ...newCodes],
  });
}
