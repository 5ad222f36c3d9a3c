import { addStarterLibraryCallable } from "@/domain/callables/methodology";
import { collections } from "@/domain/collections";
import { listMissingStarterElements } from "@/domain/methodology/starterLibrary";
import { listRecords, runTransaction, setRecord } from "../core/database";
import { requireAccount } from "../core/guards";
import { defineHandler } from "../core/handler";

export const addStarterLibrary = defineHandler(
  addStarterLibraryCallable,
  requireAccount,
  (_, { userId, nowMs }) =>
    runTransaction(async (transaction) => {
      const collection = collections.elements(userId);
      const existingElements = await listRecords({ collection }, transaction);
      const missingElements = listMissingStarterElements(existingElements, nowMs);
      for (const element of missingElements) setRecord(transaction, collection, element);
      return { addedCount: missingElements.length };
    }),
);
