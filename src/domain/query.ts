import type { Collection } from "./collections";

export type FilterOperator = "==" | "<" | "<=" | ">" | ">=" | "in" | "array-contains";
export type FilterValue = string | number | boolean | null | string[] | Record<string, string>;
export type Filter<FieldName = string> = [field: FieldName, operator: FilterOperator, value: FilterValue];

export type QueryConstraints<FieldName = string> = {
  where?: Filter<FieldName>[];
  orderBy?: [field: FieldName, direction: "asc" | "desc"];
  limit?: number;
};

/**
 * A query as plain data, which the app, the server and the offline cache each evaluate. Every query with
 * constraints is built in `src/domain/queries`, where a test checks it against `firestore.indexes.json`.
 */
export type Query<Fields> = QueryConstraints<keyof Fields & string> & { collection: Collection<Fields> };

/** The query type for a record type that includes its id. */
export type QueryOf<Record> = Query<Omit<Record, "id">>;
