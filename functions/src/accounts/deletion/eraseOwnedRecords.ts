import { getFirestore } from "firebase-admin/firestore";
import { collections } from "@/domain/collections";
import { queryAllOwnedDogs, queryUserFeedback } from "@/domain/queries/accounts";
import { buildQuery, commitWrites, deleteRecord, getReference } from "../../core/database";
import { buildGroupQuery } from "../groupQuery";
import { deleteMatches, drainQuery } from "./drainQuery";

/** The dog's document goes last, because it is how an interrupted run finds the rest. */
async function eraseDog(dogId: string): Promise<void> {
  const subcollections = await getReference(collections.dogs, dogId).listCollections();
  await Promise.all([...subcollections, buildGroupQuery("noticesByDog", dogId)].map(deleteMatches));
  await commitWrites((writer) => {
    deleteRecord(writer, collections.summaries, dogId);
    deleteRecord(writer, collections.dogs, dogId);
  });
}

export function eraseOwnedDogs(userId: string): Promise<void> {
  return drainQuery(buildQuery(queryAllOwnedDogs(userId)), async (dogs) => {
    for (const dog of dogs) await eraseDog(dog.id);
  });
}

export async function erasePersonalRecords(userId: string): Promise<void> {
  await deleteMatches(buildQuery(queryUserFeedback(userId)));
  await getFirestore().recursiveDelete(getReference(collections.profiles, userId));
  await getFirestore().recursiveDelete(getReference(collections.accounts, userId));
  await deleteMatches(buildGroupQuery("noticesByActor", userId));
}
