import { onDocumentCreated } from "firebase-functions/firestore";
import { parseRecord, type Collection } from "@/domain/collections";
import type { WithId } from "@/domain/records/fields";

/** Creates a trigger for new records beneath a dog. It is retried on failure, so `handleRecord` has to be idempotent. */
export function onDogRecordCreated<Fields>(
  getCollection: (dogId: string) => Collection<Fields>,
  handleRecord: (dogId: string, record: WithId<Fields>) => Promise<void>,
): unknown {
  const collection = getCollection("{dogId}");
  const document: string = `${collection.path}/{documentId}`;
  return onDocumentCreated({ document, retry: true }, async ({ data, params }) => {
    const record = data && parseRecord(collection, data.id, data.data());
    if (record && params.dogId) await handleRecord(params.dogId, record);
  });
}
