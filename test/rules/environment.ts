import { readFileSync } from "node:fs";
import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { initializeApp } from "firebase-admin/app";
import { getFirestore } from "firebase-admin/firestore";
import { setLogLevel, type Firestore } from "firebase/firestore";
import { BASE_DOCUMENTS } from "./documents";

export const ACTORS = ["signedOut", "stranger", "helper", "owner", "trainer", "otherTrainer"] as const;
/** A signed-in actor's user id is its name. */
export type Actor = (typeof ACTORS)[number];

/** Each test file has a project of its own, so that files can run in parallel. */
export async function createRulesEnvironment(projectId: string) {
  setLogLevel("silent");
  const environment = await initializeTestEnvironment({
    projectId,
    firestore: { rules: readFileSync("firestore.rules", "utf8") },
  });
  const adminDatabase = getFirestore(initializeApp({ projectId }, projectId));
  const clients = Object.fromEntries(
    ACTORS.map((actor) => [
      actor,
      (actor === "signedOut"
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(actor)
      ).firestore(),
    ]),
  ) as unknown as Record<Actor, Firestore>;

  /** Restores the base documents and applies `overrides`, where null deletes. */
  async function seedDocuments(overrides: Record<string, object | null> = {}) {
    const batch = adminDatabase.batch();
    for (const [path, fields] of Object.entries({ ...BASE_DOCUMENTS, ...overrides })) {
      if (fields) batch.set(adminDatabase.doc(path), fields);
      else batch.delete(adminDatabase.doc(path));
    }
    await batch.commit();
  }

  return { clients, seedDocuments, cleanUp: () => environment.cleanup() };
}

/** Resolves to null when the rules refuse `request`. Any other failure fails the test. */
export async function catchPermissionDenied<Result>(request: Promise<Result>) {
  try {
    return { result: await request };
  } catch (error) {
    if ((error as { code?: string }).code === "permission-denied") return null;
    throw error;
  }
}

export async function isAllowed(request: Promise<unknown>) {
  return (await catchPermissionDenied(request)) !== null;
}
