import { onDocumentUpdated } from "firebase-functions/firestore";
import type { Area } from "../core/area";
import { copyDisplayName } from "./copyDisplayName";
import { leaveHousehold, removeMember } from "./memberHandlers";
import { setHouseholdTimezone } from "./setHouseholdTimezone";
import { unlinkTrainer } from "./unlinkTrainer";

export const householdsArea: Area = {
  handlers: [removeMember, leaveHousehold, setHouseholdTimezone, unlinkTrainer],
  createFunctions: () => ({
    onProfileUpdated: onDocumentUpdated(
      { document: "users/{userId}", retry: true },
      async ({ data, params }) => {
        if (data?.before.get("displayName") !== data?.after.get("displayName"))
          await copyDisplayName(params.userId);
      },
    ),
  }),
};
