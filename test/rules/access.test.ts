import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from "firebase/firestore";
import { afterAll, describe, expect, test } from "vitest";
import { ACCESS_TABLE, OPERATIONS, type AccessRow, type Operation } from "./accessTable";
import { ACTORS, catchPermissionDenied, createRulesEnvironment, isAllowed, type Actor } from "./environment";

const { clients, seedDocuments, cleanUp } = await createRulesEnvironment("demo-rules-access");
afterAll(cleanUp);

/** True when any of the row's queries gives the actor the document. */
async function canList(actor: Actor, { documentPath, listFilters = [] }: AccessRow) {
  const source = collection(clients[actor], path.posix.dirname(documentPath));
  const outcomes = await Promise.all(
    [[], ...listFilters].map((filters) =>
      catchPermissionDenied(getDocs(query(source, ...filters.map((filter) => where(...filter))))),
    ),
  );
  return outcomes.some((outcome) =>
    outcome?.result.docs.some((document) => document.ref.path === documentPath),
  );
}

async function canPerform(actor: Actor, operation: Operation, row: AccessRow) {
  const fields = typeof row.fields === "function" ? row.fields(actor) : row.fields;
  await seedDocuments({ [row.documentPath]: operation === "create" ? null : fields });
  const reference = doc(clients[actor], row.documentPath);
  switch (operation) {
    case "get":
      return isAllowed(getDoc(reference));
    case "list":
      return canList(actor, row);
    case "create":
      return isAllowed(setDoc(reference, fields));
    case "update":
      return isAllowed(updateDoc(reference, row.change));
    case "delete":
      return isAllowed(deleteDoc(reference));
  }
}

describe.each(ACCESS_TABLE)("$documentPath", (row) => {
  test.each(OPERATIONS)("%s is allowed to exactly the listed actors", async (operation) => {
    const allowedActors = [];
    for (const actor of ACTORS) if (await canPerform(actor, operation, row)) allowedActors.push(actor);
    expect(allowedActors).toEqual(row.allowed[operation] ?? []);
  });
});

test("the table has a row for every collection that the source defines", () => {
  const sources = ["src/domain", "functions/src"].flatMap((directory) =>
    readdirSync(directory, { recursive: true, encoding: "utf8" })
      .filter((file) => file.endsWith(".ts"))
      .map((file) => readFileSync(path.join(directory, file), "utf8")),
  );
  const definedIds = [...sources.join("").matchAll(/defineCollection\(\s*["`]([^"`]+)/g)].map((match) =>
    path.posix.basename(match[1]),
  );
  const testedIds = ACCESS_TABLE.map((row) => row.documentPath.split("/").at(-2));
  expect(testedIds.sort()).toEqual([...new Set(definedIds)].sort());
});
