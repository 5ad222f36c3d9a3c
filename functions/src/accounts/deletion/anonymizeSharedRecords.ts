import type { QueryDocumentSnapshot } from "firebase-admin/firestore";
import { collections } from "@/domain/collections";
import type { Author } from "@/domain/records/task";
import { getReference, runTransaction } from "../../core/database";
import { refreshThread } from "../../questions/refreshThread";
import { buildGroupQuery } from "../groupQuery";
import { deleteMatches, drainQuery, rewriteMatches } from "./drainQuery";

const ANONYMOUS_AUTHOR_NAME = "Someone";
const ANONYMOUS_TRAINER_NAME = "Your former trainer";

function getDogId({ ref }: QueryDocumentSnapshot): string {
  if (!ref.parent.parent) throw new Error(`Document ${ref.path} is not beneath a dog`);
  return ref.parent.parent.id;
}

/** A stored task holds a copy of its effective log's author id and note, which changes in the same commit. */
function anonymizeLogs(logs: QueryDocumentSnapshot[], userId: string, author: Author): Promise<void> {
  return runTransaction(async (transaction) => {
    const tasks = await transaction.getAll(
      ...logs.map((log) => getReference(collections.tasks(getDogId(log)), log.get("taskId"))),
    );
    for (const task of tasks) {
      if (task.get("loggedBy") === userId)
        transaction.update(task.ref, { loggedBy: author.authorId, note: null });
    }
    for (const log of logs) transaction.update(log.ref, { ...author, note: "" });
  });
}

/** Removes the user's id, name and words from the records of dogs that belong to other people. */
export async function anonymizeSharedRecords(userId: string, anonymousId: string): Promise<void> {
  const author: Author = { authorId: anonymousId, authorName: ANONYMOUS_AUTHOR_NAME };
  await drainQuery(buildGroupQuery("logsByAuthor", userId), (logs) => anonymizeLogs(logs, userId, author));
  await rewriteMatches(buildGroupQuery("quickEntriesByAuthor", userId), (writer, entry) =>
    writer.update(entry.ref, { ...author, note: "" }),
  );
  await deleteMatches(buildGroupQuery("messagesByAuthor", userId));
  const threads = await buildGroupQuery("threadsByLastAuthor", userId).select().get();
  for (const thread of threads.docs) await refreshThread(getDogId(thread), thread.id);
  // Families keep the plans and recaps that their trainer gave them.
  await rewriteMatches(buildGroupQuery("assignmentsByAuthor", userId), (writer, assignment) =>
    writer.update(assignment.ref, { createdBy: anonymousId }),
  );
  await rewriteMatches(buildGroupQuery("recapsByTrainer", userId), (writer, recap) =>
    writer.update(recap.ref, { trainerId: anonymousId, trainerName: ANONYMOUS_TRAINER_NAME }),
  );
}
