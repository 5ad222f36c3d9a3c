import { onDocumentWritten } from "firebase-functions/firestore";
import { collections } from "@/domain/collections";
import type { Area } from "../core/area";
import { onDogRecordCreated } from "../core/triggers";
import { bookSession, cancelSession, moveSession, recordUnbookedSession } from "./bookingHandlers";
import { closeClientWork } from "./closeClientWork";
import { markFlagsSeen } from "./markFlagsSeen";
import { updateQuickEntryFlag } from "./updateFlags";

export const sessionsArea: Area = {
  handlers: [bookSession, recordUnbookedSession, moveSession, cancelSession, markFlagsSeen],
  createFunctions: () => ({
    updateQuickEntryFlag: onDogRecordCreated(collections.quickEntries, (dogId, entry) =>
      updateQuickEntryFlag(dogId, entry, Date.now()),
    ),
    closeClientWork: onDocumentWritten(
      { document: "dogs/{dogId}", retry: true },
      async ({ data, params }) => {
        const trainerId: string | null | undefined = data?.before.get("trainerId");
        const isStillClient = data?.after.get("trainerId") === trainerId && !data?.after.get("archived");
        if (trainerId && !isStillClient) await closeClientWork(trainerId, params.dogId, Date.now());
      },
    ),
  }),
};
