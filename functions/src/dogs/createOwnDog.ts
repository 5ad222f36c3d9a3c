import { createOwnDogCallable } from "@/domain/callables/dogs";
import { collections } from "@/domain/collections";
import { hasReachedFreeDogLimit } from "@/domain/dogProfile/dogLimit";
import { AppError } from "@/domain/errors";
import { assertPro } from "@/domain/planTier";
import { queryOwnedDogs } from "@/domain/queries/dogs";
import { findRecord, listRecords, runTransaction, setRecord } from "../core/database";
import { requireAccount } from "../core/guards";
import { defineHandler } from "../core/handler";
import { writeNewDog } from "./dogRecords";
import { buildOwnHousehold, findOwnHousehold } from "./ownHousehold";

export const createOwnDog = defineHandler(
  createOwnDogCallable,
  requireAccount,
  async ({ dogId, profile }, caller) => {
    await runTransaction(async (transaction) => {
      const [existingDog, ownedDogs, ownHousehold] = await Promise.all([
        findRecord(collections.dogs, dogId, transaction),
        listRecords(queryOwnedDogs(caller.userId), transaction),
        findOwnHousehold(caller.userId, transaction),
      ]);
      if (existingDog?.ownerId === caller.userId) return;
      if (existingDog) throw new AppError("forbidden");
      if (hasReachedFreeDogLimit(ownedDogs, caller.userId)) {
        assertPro(caller.account, "Adding a second dog needs Treatpouch Pro.");
      }
      const household = ownHousehold ?? buildOwnHousehold(caller.profile, caller.nowMs);
      if (!ownHousehold) setRecord(transaction, collections.households, household);
      writeNewDog(transaction, { dogId, profile, household, trainer: null }, caller.nowMs);
    });
    return null;
  },
);
