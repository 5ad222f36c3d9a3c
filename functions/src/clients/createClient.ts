import { createClientCallable } from "@/domain/callables/clients";
import { collections } from "@/domain/collections";
import { AppError } from "@/domain/errors";
import type { Household } from "@/domain/records/household";
import { findRecord, runTransaction, setRecord } from "../core/database";
import { requirePro, requireTrainer } from "../core/guards";
import { defineHandler } from "../core/handler";
import { writeNewDog } from "../dogs/dogRecords";
import { listHouseholdDogs } from "../households/householdRecords";

export const createClient = defineHandler(
  createClientCallable,
  requirePro(requireTrainer),
  ({ householdId, name, contactEmail, dogId, profile }, { profile: trainer, nowMs }) =>
    runTransaction(async (transaction) => {
      const [existingHousehold, existingDog, householdDogs] = await Promise.all([
        findRecord(collections.households, householdId, transaction),
        findRecord(collections.dogs, dogId, transaction),
        listHouseholdDogs(householdId, transaction),
      ]);
      if (existingDog?.trainerId === trainer.id) return null;
      // A removed client's archived dogs still name its householdId, so that id stays taken.
      if (existingHousehold || existingDog || householdDogs.length > 0) throw new AppError("forbidden");
      const household: Household = {
        id: householdId,
        name,
        ownerId: trainer.id,
        memberIds: [],
        memberNames: {},
        trainerIds: [trainer.id],
        timezone: trainer.timezone,
        contactEmail,
        pendingInvites: [],
        createdAt: nowMs,
      };
      setRecord(transaction, collections.households, household);
      writeNewDog(transaction, { dogId, profile, household, trainer }, nowMs);
      return null;
    }),
);
