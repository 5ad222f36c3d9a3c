import { parseImportCallable } from "@/domain/callables/methodology";
import { collections } from "@/domain/collections";
import type { PlanTier } from "@/domain/records/user";
import { seedAssistantConsent } from "../../dev/seed/sessions";
import { seedTrainer, type SeededUser } from "../../dev/seed/users";
import { commitWrites, updateRecord } from "../../functions/src/core/database";
import { callAs } from "./server";

/** Creates a trainer who has already allowed the assistant. */
export async function seedAssistantUser({ planTier = "free" as PlanTier, creditsUsed = 0 } = {}) {
  const user = await seedTrainer({ planTier });
  await seedAssistantConsent(user);
  await commitWrites((writer) =>
    updateRecord(writer, collections.accounts, user.id, { assistantCreditsUsed: creditsUsed }),
  );
  return user;
}

export function createImportInput(content: string | Buffer, fileName = "handout.txt") {
  return { fileName, contentBase64: Buffer.from(content).toString("base64"), usesAssistant: true };
}

/** Imports `content` and resolves to the path of its review. */
export async function seedReview(user: SeededUser, content: string | Buffer, fileName?: string) {
  const { importId } = await callAs(user, parseImportCallable, createImportInput(content, fileName));
  return `/imports/${importId}`;
}
