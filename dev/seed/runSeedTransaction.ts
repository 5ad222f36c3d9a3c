import { runTransaction, type Transaction } from "../../functions/src/core/database";

const MAX_ATTEMPT_COUNT = 5;

/**
 * Seeding contends with the triggers of earlier seeds. After a lock timeout, the emulator reports the closed
 * transaction with a message that the SDK does not recognize as retryable.
 */
export async function runSeedTransaction<Result>(
  update: (transaction: Transaction) => Promise<Result>,
  attemptNumber = 1,
): Promise<Result> {
  try {
    return await runTransaction(update);
  } catch (error) {
    const isClosed = String(error).includes("Transaction is invalid or closed");
    if (!isClosed || attemptNumber === MAX_ATTEMPT_COUNT) throw error;
    return runSeedTransaction(update, attemptNumber + 1);
  }
}
