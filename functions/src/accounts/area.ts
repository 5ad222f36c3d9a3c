import { onDocumentUpdated } from "firebase-functions/firestore";
import { onSchedule } from "firebase-functions/scheduler";
import type { Area } from "../core/area";
import { completeSignUp } from "./completeSignUp";
import { deleteAccount } from "./deletion/deleteAccount";
import { finishDeletion, finishPendingDeletions } from "./deletion/finishDeletion";
import { exportData } from "./export/exportData";
import { getCapabilities } from "./getCapabilities";
import { sendAuthLink } from "./sendAuthLink";
import { sendFeedback } from "./sendFeedback";

export const accountsArea: Area = {
  handlers: [completeSignUp, getCapabilities, sendAuthLink, sendFeedback, exportData, deleteAccount],
  createFunctions: (services) => ({
    // The only update to a deletion sets `isAccessRevoked`.
    onAccountAccessRevoked: onDocumentUpdated(
      { document: "accountDeletions/{userId}", timeoutSeconds: 540, memory: "512MiB" },
      ({ params }) => finishDeletion(params.userId, services),
    ),
    resumeAccountDeletions: onSchedule(
      { schedule: "every 15 minutes", timeoutSeconds: 840, memory: "512MiB" },
      () => finishPendingDeletions(services),
    ),
  }),
};
