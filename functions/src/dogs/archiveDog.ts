import { archiveDogCallable } from "@/domain/callables/dogs";
import { commitWrites } from "../core/database";
import { requireDogOwner } from "../core/guards";
import { defineHandler } from "../core/handler";
import { updateDogAccess } from "./dogRecords";

export const archiveDog = defineHandler(archiveDogCallable, requireDogOwner, async ({ dogId }) => {
  await commitWrites((writer) => updateDogAccess(writer, dogId, { archived: true }));
  return null;
});
