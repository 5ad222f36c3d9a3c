import type { DogMerge } from "@/domain/callables/invites";
import { collections } from "@/domain/collections";
import { getLocalDate } from "@/domain/dates";
import { AppError } from "@/domain/errors";
import { listTrainerIds } from "@/domain/households/household";
import { queryActiveAssignments } from "@/domain/queries/day";
import type { Dog } from "@/domain/records/dog";
import type { Profile } from "@/domain/records/user";
import { listRecords, setRecord, updateRecord, type Transaction } from "../core/database";
import { updateDogAccess } from "../dogs/dogRecords";
import { buildOwnHousehold, findOwnHousehold } from "../dogs/ownHousehold";
import { deleteHousehold, listHouseholdDogs, type HouseholdRecords } from "../households/householdRecords";
import type { JoinResult } from "./inviteRecords";
import { readMerge, writeMerge, type DogPair } from "./mergeDogs";

type OwnerJoin = { client: HouseholdRecords; owner: Profile; merges: DogMerge[] };

function resolveMerges(merges: DogMerge[], arrivingDogs: Dog[], ownDogs: Dog[]): DogPair[] {
  const dogIds = merges.flatMap(({ arrivingDogId, ownDogId }) => [arrivingDogId, ownDogId]);
  if (new Set(dogIds).size < dogIds.length) throw new AppError("invalidInput", "Choose each dog only once.");
  return merges.map(({ arrivingDogId, ownDogId }) => {
    const arrivingDog = arrivingDogs.find((dog) => dog.id === arrivingDogId && !dog.archived);
    const ownDog = ownDogs.find((dog) => dog.id === ownDogId && !dog.archived);
    if (!arrivingDog || !ownDog) throw new AppError("conflict");
    return { arrivingDog, ownDog };
  });
}

/** Gives a client's dogs to `owner`: in the household that they own or, without one, in the client's. */
export async function joinAsOwner(
  transaction: Transaction,
  { client, owner, merges }: OwnerJoin,
  nowMs: number,
): Promise<JoinResult> {
  const { id: clientId, name, createdAt, ownerId: trainerId } = client.household;
  const ownHousehold = await findOwnHousehold(owner.id, transaction);
  const household = ownHousehold ?? { ...buildOwnHousehold(owner, nowMs), id: clientId, name, createdAt };
  const { id: householdId, memberIds, timezone } = household;
  const today = getLocalDate(nowMs, timezone);

  const ownDogs = ownHousehold ? await listHouseholdDogs(householdId, transaction) : [];
  const pairs = resolveMerges(merges, client.dogs, ownDogs);
  const mergeRecords = await Promise.all(pairs.map((pair) => readMerge(transaction, pair, trainerId, today)));
  const arrivals = await Promise.all(
    client.dogs.map(async (dog) => ({
      dog,
      mergedIntoId: merges.find((merge) => merge.arrivingDogId === dog.id)?.ownDogId,
      assignments: await listRecords(queryActiveAssignments(dog.id), transaction),
    })),
  );

  const access = { householdId, ownerId: owner.id, memberIds, timezone };
  for (const { dog, mergedIntoId, assignments } of arrivals) {
    updateDogAccess(transaction, dog.id, {
      ...access,
      joinedOn: dog.archived ? null : today,
      archived: dog.archived || mergedIntoId !== undefined,
    });
    // An assignment starts on the trainer's date, which can be tomorrow in the family's time zone.
    for (const { id } of assignments.filter(({ startDate }) => startDate > today))
      updateRecord(transaction, collections.assignments(dog.id), id, { startDate: today });
  }
  for (const merge of mergeRecords) writeMerge(transaction, merge, nowMs);

  const unmergedOwnDogs = ownDogs.filter((dog) => !merges.some((merge) => merge.ownDogId === dog.id));
  const trainerIds = listTrainerIds(household, [...unmergedOwnDogs, ...client.dogs]);
  setRecord(transaction, collections.households, { ...household, trainerIds });
  if (ownHousehold) deleteHousehold(transaction, clientId);

  const acceptance = {
    householdId,
    dogIds: arrivals
      .filter(({ dog }) => !dog.archived)
      .map(({ dog, mergedIntoId }) => mergedIntoId ?? dog.id),
    medicationDifferences: mergeRecords.flatMap((merge) => merge.medicationDifferences),
  };
  const formerTrainerIds = listTrainerIds(
    household,
    pairs.map(({ ownDog }) => ownDog),
  );
  return { acceptance, replacedTrainerIds: formerTrainerIds.filter((id) => id !== trainerId) };
}
