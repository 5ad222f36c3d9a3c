import type { Collection } from "@/domain/collections";
import type { WithId } from "@/domain/records/fields";
import { getAccountData } from "./accountData";
import { createId } from "./ids";
import type { Write } from "./outbox/write";

// Each function shows its change at once, works offline and resolves when the change is saved on the device.
// `description` names the change to its author if the server later refuses it.

function enqueueWrite(write: Omit<Write, "id">): Promise<void> {
  return getAccountData().outbox.enqueue({ ...write, id: createId() });
}

/** Creates or replaces a document. */
export async function saveRecord<Fields extends Record<string, unknown>>(
  { path, schema }: Collection<Fields>,
  record: WithId<NoInfer<Fields>>,
  description: string,
): Promise<void> {
  // Parsing also removes `id`, which is not a stored field.
  await enqueueWrite({
    operation: "set",
    path,
    documentId: record.id,
    fields: schema.parse(record),
    description,
  });
}

/** Replaces top-level fields of an existing document. */
export function updateRecord<Fields extends Record<string, unknown>>(
  { path }: Collection<Fields>,
  documentId: string,
  fields: Partial<NoInfer<Fields>>,
  description: string,
): Promise<void> {
  return enqueueWrite({ operation: "update", path, documentId, fields, description });
}

export function deleteRecord(
  { path }: Collection<unknown>,
  documentId: string,
  description: string,
): Promise<void> {
  return enqueueWrite({ operation: "delete", path, documentId, fields: {}, description });
}
