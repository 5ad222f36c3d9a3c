import type { DecodedIdToken } from "firebase-admin/auth";
import { collections } from "@/domain/collections";
import { AppError } from "@/domain/errors";
import { assertPro } from "@/domain/planTier";
import { getCoachId, type Dog } from "@/domain/records/dog";
import type { Household } from "@/domain/records/household";
import type { TrainingSession } from "@/domain/records/session";
import type { Account, Profile } from "@/domain/records/user";
import { findRecord } from "./database";

export type Identity = { userId: string; token: DecodedIdToken };
export type Caller = Identity & { account: Account; profile: Profile };
export type DogCaller = Caller & { dog: Dog };
export type HouseholdCaller = Caller & { household: Household };
export type SessionCaller = Caller & { session: TrainingSession };

/** Checks the caller's right to the record that `input` names, and returns what it read to decide. */
export type Guard<Input, Grant> = (identity: Identity | null, input: Input) => Promise<Grant>;

export async function allowAnyone(identity: Identity | null): Promise<{ identity: Identity | null }> {
  return { identity };
}

export async function requireSignIn(identity: Identity | null): Promise<Identity> {
  if (!identity) throw new AppError("unauthenticated");
  return identity;
}

/** An ID token outlives its deleted account by up to an hour, so the account document is what grants access. */
export async function requireAccount(identity: Identity | null): Promise<Caller> {
  const signedIn = await requireSignIn(identity);
  const [account, profile] = await Promise.all([
    findRecord(collections.accounts, signedIn.userId),
    findRecord(collections.profiles, signedIn.userId),
  ]);
  if (!account || !profile) throw new AppError("unauthenticated");
  return { ...signedIn, account, profile };
}

export async function requireTrainer(identity: Identity | null): Promise<Caller> {
  const caller = await requireAccount(identity);
  if (caller.account.role !== "trainer") throw new AppError("forbidden");
  return caller;
}

/** Adds the Pro check after `guard`, so that a stranger is refused and never offered the paywall. */
export function requirePro<Input, Grant extends Caller>(guard: Guard<Input, Grant>): Guard<Input, Grant> {
  return async (identity, input) => {
    const grant = await guard(identity, input);
    assertPro(grant.account);
    return grant;
  };
}

type DogAccessRule = (dog: Dog, userId: string) => boolean;

function isDogTrainer(dog: Dog, userId: string): boolean {
  return dog.trainerId === userId;
}

/** A missing record and a forbidden one give the same error, so that ids cannot be probed. */
async function getAllowedDog(dogId: string, userId: string, isAllowed: DogAccessRule): Promise<Dog> {
  const dog = await findRecord(collections.dogs, dogId);
  if (!dog || dog.archived || !isAllowed(dog, userId)) throw new AppError("forbidden");
  return dog;
}

function createDogGuard(isAllowed: DogAccessRule): Guard<{ dogId: string }, DogCaller> {
  return async (identity, { dogId }) => {
    const caller = await requireAccount(identity);
    return { ...caller, dog: await getAllowedDog(dogId, caller.userId, isAllowed) };
  };
}

export const requireDogOwner = createDogGuard((dog, userId) => dog.ownerId === userId);
export const requireDogTrainer = createDogGuard(isDogTrainer);
/** The dog's trainer or, when it has none, its owner. */
export const requireDogCoach = createDogGuard((dog, userId) => getCoachId(dog) === userId);

function createHouseholdGuard(
  isAllowed: (household: Household, userId: string) => boolean,
): Guard<{ householdId: string }, HouseholdCaller> {
  return async (identity, { householdId }) => {
    const caller = await requireAccount(identity);
    const household = await findRecord(collections.households, householdId);
    if (!household || !isAllowed(household, caller.userId)) throw new AppError("forbidden");
    return { ...caller, household };
  };
}

/** The family owner or, until a family accepts, the trainer. */
export const requireHouseholdOwner = createHouseholdGuard(
  (household, userId) => household.ownerId === userId,
);
export const requireHouseholdMember = createHouseholdGuard((household, userId) =>
  household.memberIds.includes(userId),
);
export const requireHouseholdTrainer = createHouseholdGuard((household, userId) =>
  household.trainerIds.includes(userId),
);
export const requireHouseholdOwnerOrTrainer = createHouseholdGuard(
  (household, userId) => household.ownerId === userId || household.trainerIds.includes(userId),
);

/** The trainer who booked the session, whether or not they still train its dog. */
export async function requireSessionAuthor(
  identity: Identity | null,
  { sessionId }: { sessionId: string },
): Promise<SessionCaller> {
  const caller = await requireAccount(identity);
  const session = await findRecord(collections.sessions(caller.userId), sessionId);
  if (!session) throw new AppError("forbidden");
  return { ...caller, session };
}

/** The trainer who booked the session and still trains its dog. */
export async function requireSessionTrainer(
  identity: Identity | null,
  input: { sessionId: string },
): Promise<SessionCaller & DogCaller> {
  const caller = await requireSessionAuthor(identity, input);
  return { ...caller, dog: await getAllowedDog(caller.session.dogId, caller.userId, isDogTrainer) };
}
