export type CollectionGroupFilter = {
  collectionId: string;
  field: string;
  operator: "==" | "array-contains";
};

/**
 * The server's collection-group queries, which find a user's records under dogs that they have left.
 * Each needs a field override in `firestore.indexes.json`.
 */
export const COLLECTION_GROUP_FILTERS = {
  logsByAuthor: { collectionId: "logs", field: "authorId", operator: "==" },
  quickEntriesByAuthor: { collectionId: "quickEntries", field: "authorId", operator: "==" },
  messagesByAuthor: { collectionId: "messages", field: "authorId", operator: "==" },
  threadsByLastAuthor: { collectionId: "threads", field: "lastMessage.authorId", operator: "==" },
  assignmentsByAuthor: { collectionId: "assignments", field: "createdBy", operator: "==" },
  recapsByTrainer: { collectionId: "recaps", field: "trainerId", operator: "==" },
  noticesByActor: { collectionId: "notices", field: "actorIds", operator: "array-contains" },
  noticesByDog: { collectionId: "notices", field: "dogId", operator: "==" },
} satisfies Record<string, CollectionGroupFilter>;
