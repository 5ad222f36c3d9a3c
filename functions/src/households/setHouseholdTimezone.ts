import { setHouseholdTimezoneCallable } from "@/domain/callables/households";
import { collections } from "@/domain/collections";
import { hasFamilyJoined } from "@/domain/households/household";
import { assertPro } from "@/domain/planTier";
import { runTransaction, updateRecord } from "../core/database";
import { requireHouseholdOwner } from "../core/guards";
import { defineHandler } from "../core/handler";
import { updateDogAccess } from "../dogs/dogRecords";
import { getOwnedHouseholdRecords } from "./householdRecords";

export const setHouseholdTimezone = defineHandler(
  setHouseholdTimezoneCallable,
  requireHouseholdOwner,
  ({ householdId, timezone }, { userId, account }) =>
    runTransaction(async (transaction) => {
      const { household, dogs } = await getOwnedHouseholdRecords(householdId, userId, transaction);
      if (!hasFamilyJoined(household)) assertPro(account);
      updateRecord(transaction, collections.households, householdId, { timezone });
      for (const dog of dogs) updateDogAccess(transaction, dog.id, { timezone });
      return null;
    }),
);
