import { expect, test } from "vitest";
import { COLLECTION_GROUP_FILTERS } from "@/domain/collectionGroups";
import { listDates } from "@/domain/dates";
import type { Query } from "@/domain/query";
import indexConfig from "../../firestore.indexes.json";

type QueryBuilder = (...args: string[]) => Query<Record<string, unknown>>;

const queries = Object.values(
  import.meta.glob<Record<string, QueryBuilder>>("../../src/domain/queries/*.ts", { eager: true }),
)
  .flatMap((module) => Object.entries(module))
  .filter(([name]) => name.startsWith("query"))
  // A date is a valid stand-in for every parameter, because only a query's fields decide its index.
  // The dates differ, because a range of one day becomes an equality filter.
  .map(([, buildQuery]) => buildQuery(...listDates("2027-03-01", "2027-03-05")))
  .map((query) => ({ ...query, collectionGroup: query.collection.path.split("/").at(-1) }));

/** Firestore merges single-field indexes for equality filters; a sort or range beside another field needs more. */
function findRequiredIndex({ collectionGroup, where = [], orderBy }: (typeof queries)[number]) {
  const equalityFields = where
    .filter(([, operator]) => ["==", "in", "array-contains"].includes(operator))
    .map(([fieldPath, operator]) =>
      operator === "array-contains"
        ? { fieldPath, arrayConfig: "CONTAINS" }
        : { fieldPath, order: "ASCENDING" },
    );
  const rangeFieldPaths = where
    .filter(([, operator]) => /[<>]/.test(operator))
    .map(([fieldPath]) => fieldPath);
  const order = orderBy?.[1] === "desc" ? "DESCENDING" : "ASCENDING";
  const sortedFields = [...new Set([...(orderBy ? [orderBy[0]] : []), ...rangeFieldPaths.sort()])].map(
    (fieldPath) => ({ fieldPath, order }),
  );
  const fields = [...equalityFields, ...sortedFields];
  return sortedFields.length > 0 && fields.length > 1
    ? [{ collectionGroup, queryScope: "COLLECTION", fields }]
    : [];
}

function serializeIndexes(indexes: object[]) {
  return [...new Set(indexes.map((index) => JSON.stringify(index)))].sort();
}

test("firestore.indexes.json has exactly the composite indexes that the queries need", () => {
  expect(serializeIndexes(indexConfig.indexes)).toEqual(serializeIndexes(queries.flatMap(findRequiredIndex)));
});

test("no query uses a field that is exempt from indexing", () => {
  const queriedFields = queries.flatMap(({ collectionGroup, where = [], orderBy }) =>
    [...where, ...(orderBy ? [orderBy] : [])].map(([fieldPath]) => `${collectionGroup}.${fieldPath}`),
  );
  const exemptFields = indexConfig.fieldOverrides
    .filter(({ indexes }) => indexes.length === 0)
    .map(({ collectionGroup, fieldPath }) => `${collectionGroup}.${fieldPath}`);
  expect(queriedFields.length).toBeGreaterThan(0);
  expect(queriedFields.filter((field) => exemptFields.includes(field))).toEqual([]);
});

test.each(Object.values(COLLECTION_GROUP_FILTERS))(
  "$collectionId has a collection-group index on $field",
  ({ collectionId, field, operator }) => {
    const override = indexConfig.fieldOverrides.find(
      ({ collectionGroup, fieldPath }) => collectionGroup === collectionId && fieldPath === field,
    );
    const mode = operator === "==" ? { order: "ASCENDING" } : { arrayConfig: "CONTAINS" };
    expect(override?.indexes).toContainEqual({ ...mode, queryScope: "COLLECTION_GROUP" });
  },
);
