import type { Query, QuerySnapshot } from "firebase-admin/firestore";
import { collections, type Collection } from "@/domain/collections";
import { queryAllOwnedDogs, queryAuthoredRecaps, queryUserFeedback } from "@/domain/queries/accounts";
import { queryClientHouseholds, queryMemberDogs, queryMemberHouseholds } from "@/domain/queries/dogs";
import { queryDogsLinkedToTrainer } from "@/domain/queries/households";
import type { Dog } from "@/domain/records/dog";
import { buildQuery, listRecords } from "../../core/database";
import { buildGroupQuery } from "../groupQuery";

type ExportRecord = { id: string };

export type ExportRecords = AsyncIterable<ExportRecord> | Iterable<ExportRecord>;

/** One array of the exported JSON object. */
export type ExportSection = {
  key: string;
  /** Resolves after the first query, to the records after `afterId` in id order. */
  openRecords: (afterId: string | null) => Promise<ExportRecords>;
};

const QUERY_PAGE_SIZE = 250;

/** The collections that the security rules open to every member of a dog and to its trainer. */
const SHARED_DOG_COLLECTIONS = [
  "routineItems",
  "schedules",
  "assignments",
  "tasks",
  "logs",
  "quickEntries",
  "messages",
  "skillLevels",
  "milestones",
  "badges",
] as const;

/** A collection-group query is ordered by document path, so `idProperty` is "path" for one. */
function createQuerySection(key: string, query: Query, idProperty: "id" | "path" = "id"): ExportSection {
  const pageQuery = query.orderBy("__name__").limit(QUERY_PAGE_SIZE);
  async function* iterateRecords(startPage: QuerySnapshot): AsyncIterable<ExportRecord> {
    let page = startPage;
    for (;;) {
      yield* page.docs.map((document) => ({ id: document.ref[idProperty], ...document.data() }));
      if (page.size < QUERY_PAGE_SIZE) return;
      page = await pageQuery.startAfter(page.docs.at(-1)).get();
    }
  }
  return {
    key,
    async openRecords(afterId) {
      const startQuery = afterId === null ? pageQuery : pageQuery.startAfter(afterId);
      return iterateRecords(await startQuery.get());
    },
  };
}

function createCollectionSection(key: string, collection: Collection<unknown>): ExportSection {
  return createQuerySection(key, buildQuery({ collection }));
}

function listDogSections(dog: Dog, userId: string): ExportSection[] {
  const recapsQuery =
    dog.ownerId === userId ? { collection: collections.recaps(dog.id) } : queryAuthoredRecaps(dog.id, userId);
  return [
    { key: `dogs/${dog.id}`, openRecords: async (afterId) => (afterId === null ? [dog] : []) },
    createQuerySection(`dogs/${dog.id}/recaps`, buildQuery(recapsQuery)),
    ...SHARED_DOG_COLLECTIONS.map((name) =>
      createCollectionSection(`dogs/${dog.id}/${name}`, collections[name](dog.id)),
    ),
  ];
}

/**
 * A deleted dog's history is still stored, so its owner gets it. A dog that the trainer deleted before the
 * family joined was never shown to that family, and may have been added to the wrong client.
 */
function canExportDog({ archived, joinedOn, ownerId, trainerId }: Dog, userId: string): boolean {
  return !archived || userId === (joinedOn === null ? trainerId : ownerId);
}

async function listExportedDogs(userId: string): Promise<Dog[]> {
  const queries = [queryAllOwnedDogs(userId), queryMemberDogs(userId), queryDogsLinkedToTrainer(userId)];
  const dogs = (await Promise.all(queries.map((query) => listRecords(query)))).flat();
  const dogsById = new Map(dogs.map((dog) => [dog.id, dog]));
  return [...dogsById.values()].filter((dog) => canExportDog(dog, userId));
}

/** Sorted by key, so that a cursor keeps its position when a dog is added or removed between two pages. */
export async function listExportSections(userId: string): Promise<ExportSection[]> {
  const [dogs, imports] = await Promise.all([
    listExportedDogs(userId),
    listRecords({ collection: collections.imports(userId) }),
  ]);
  return [
    createCollectionSection("methodology", collections.elements(userId)),
    createCollectionSection("programs", collections.programs(userId)),
    createCollectionSection("imports", collections.imports(userId)),
    createCollectionSection("proposalReviews", collections.proposalReviews(userId)),
    createCollectionSection("sessions", collections.sessions(userId)),
    createCollectionSection("sessionNotes", collections.sessionNotes(userId)),
    createCollectionSection("drafts", collections.drafts(userId)),
    createCollectionSection("draftEdits", collections.draftEdits(userId)),
    createCollectionSection("notices", collections.notices(userId)),
    createCollectionSection("readMarks", collections.readMarks(userId)),
    createQuerySection("feedback", buildQuery(queryUserFeedback(userId))),
    createQuerySection("households", buildQuery(queryMemberHouseholds(userId))),
    createQuerySection("clients", buildQuery(queryClientHouseholds(userId))),
    createQuerySection("myLogs", buildGroupQuery("logsByAuthor", userId), "path"),
    createQuerySection("myQuickEntries", buildGroupQuery("quickEntriesByAuthor", userId), "path"),
    createQuerySection("myMessages", buildGroupQuery("messagesByAuthor", userId), "path"),
    createQuerySection("myRecaps", buildGroupQuery("recapsByTrainer", userId), "path"),
    ...imports.map(({ id }) =>
      createCollectionSection(`imports/${id}/proposals`, collections.proposals(userId, id)),
    ),
    ...dogs.flatMap((dog) => listDogSections(dog, userId)),
  ].sort((first, second) => (first.key < second.key ? -1 : 1));
}
