import { markFlagsSeenCallable } from "@/domain/callables/sessions";
import { collections } from "@/domain/collections";
import type { Summary } from "@/domain/records/progress";
import { getSeenFlags } from "@/domain/records/seenFlag";
import { runTransaction, setRecord, updateRecord, type Transaction } from "../core/database";
import { requireDogTrainer } from "../core/guards";
import { defineHandler } from "../core/handler";
import { getClientSummary } from "./getClientSummary";

/** Clears the flags that `isSeen` selects. `summary` has to be read in the same transaction. */
export function clearFlags(
  transaction: Transaction,
  summary: Summary,
  isSeen: (flag: Summary["flags"][number]) => boolean,
  nowMs: number,
): void {
  for (const { id } of summary.flags.filter(isSeen))
    setRecord(transaction, getSeenFlags(summary.id), { id, seenAt: nowMs });
  updateRecord(transaction, collections.summaries, summary.id, {
    flags: summary.flags.filter((flag) => !isSeen(flag)),
  });
}

export const markFlagsSeen = defineHandler(
  markFlagsSeenCallable,
  requireDogTrainer,
  ({ dogId, flagIds }, { userId, nowMs }) =>
    runTransaction(async (transaction) => {
      const summary = await getClientSummary(transaction, userId, dogId);
      clearFlags(transaction, summary, (flag) => flagIds.includes(flag.id), nowMs);
      return null;
    }),
);
