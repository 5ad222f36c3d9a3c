import { collections } from "@/domain/collections";
import { AppError } from "@/domain/errors";
import { queryHouseholdDogs } from "@/domain/queries/dogs";
import type { Dog } from "@/domain/records/dog";
import type { Household } from "@/domain/records/household";
import { deleteRecord, findRecord, listRecords, type Transaction, type Writer } from "../core/database";

/** `dogs` includes archived dogs, whose access fields follow the household's too. Oldest first. */
export type HouseholdRecords = { household: Household; dogs: Dog[] };

export async function listHouseholdDogs(householdId: string, transaction?: Transaction): Promise<Dog[]> {
  const dogs = await listRecords(queryHouseholdDogs(householdId), transaction);
  return dogs.sort((first, second) => first.createdAt - second.createdAt);
}

export async function findHouseholdRecords(
  householdId: string,
  transaction?: Transaction,
): Promise<HouseholdRecords | null> {
  const household = await findRecord(collections.households, householdId, transaction);
  return household && { household, dogs: await listHouseholdDogs(householdId, transaction) };
}

/** Repeats the owner check inside `transaction`, because accepting a client invite changes the owner. */
export async function getOwnedHouseholdRecords(
  householdId: string,
  ownerId: string,
  transaction: Transaction,
): Promise<HouseholdRecords> {
  const records = await findHouseholdRecords(householdId, transaction);
  if (records?.household.ownerId !== ownerId) throw new AppError("conflict");
  return records;
}

/** The caller moves or archives the household's dogs in the same commit. */
export function deleteHousehold(writer: Writer, householdId: string): void {
  deleteRecord(writer, collections.households, householdId);
  deleteRecord(writer, collections.availability, householdId);
}
