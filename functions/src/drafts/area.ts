import { onSchedule } from "firebase-functions/scheduler";
import type { Area } from "../core/area";
import { confirmDraft } from "./confirmDraft";
import { failOverdueDrafts } from "./draftJobs";
import { draftSession } from "./draftSession";
import { discardDraft, startManualDraft } from "./reviewHandlers";

export const draftsArea: Area = {
  handlers: [draftSession, startManualDraft, discardDraft, confirmDraft],
  createFunctions: () => ({
    failOverdueDrafts: onSchedule("* * * * *", () => failOverdueDrafts(Date.now())),
  }),
};
