import { getApps, initializeApp } from "firebase-admin/app";
import { PROJECT_ID } from "../ports";

/** Without `serviceAccountId` the Admin SDK asks Google's metadata server for one, even under the emulator. */
export function initializeAdmin(): void {
  if (getApps().length > 0) return;
  initializeApp({
    projectId: PROJECT_ID,
    serviceAccountId: `emulator@${PROJECT_ID}.iam.gserviceaccount.com`,
  });
}
