import { collections, parseRecord } from "@/domain/collections";
import { queryLatestMessages } from "@/domain/queries/questions";
import {
  getOtherAuthorMessageAt,
  summarizeMessages,
  updateThreadIndex,
  type ReceivedMessage,
} from "@/domain/questions/threads";
import type { Thread } from "@/domain/records/thread";
import {
  buildQuery,
  deleteRecord,
  findRecord,
  runTransaction,
  setRecord,
  updateRecord,
  type Transaction,
} from "../core/database";

const INSPECTED_MESSAGE_COUNT = 20;

async function listLatestMessages(
  transaction: Transaction,
  dogId: string,
  threadId: string,
): Promise<ReceivedMessage[]> {
  const query = queryLatestMessages(dogId, threadId, INSPECTED_MESSAGE_COUNT);
  const snapshot = await transaction.get(buildQuery(query));
  return snapshot.docs.flatMap((document) => {
    const message = parseRecord(query.collection, document.id, document.data());
    return message ? [{ ...message, receivedAt: document.createTime.toMillis() }] : [];
  });
}

/**
 * Recomputes a thread, and its entries in the dog's summary, from the stored messages. Resolves to null for
 * a thread without messages, which it deletes.
 */
export function refreshThread(dogId: string, threadId: string): Promise<Thread | null> {
  return runTransaction(async (transaction) => {
    const [summary, assignment, storedThread, messages] = await Promise.all([
      findRecord(collections.summaries, dogId, transaction),
      findRecord(collections.assignments(dogId), threadId, transaction),
      findRecord(collections.threads(dogId), threadId, transaction),
      listLatestMessages(transaction, dogId, threadId),
    ]);
    if (!summary) return null;
    const state = summarizeMessages(messages, summary.trainerId);
    // A message written offline can arrive after its assignment was removed.
    const title = assignment?.title ?? storedThread?.title ?? "An earlier exercise";
    const thread = state && {
      ...state,
      id: threadId,
      title,
      otherAuthorMessageAt: getOtherAuthorMessageAt(messages, state.lastMessage),
    };
    if (thread) setRecord(transaction, collections.threads(dogId), thread);
    else deleteRecord(transaction, collections.threads(dogId), threadId);
    updateRecord(transaction, collections.summaries, dogId, updateThreadIndex(summary, threadId, thread));
    return thread;
  });
}
