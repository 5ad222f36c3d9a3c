import { onDocumentCreated } from "firebase-functions/firestore";
import type { Area } from "../core/area";
import { pushNotice } from "./pushNotice";

export const noticesArea: Area = {
  createFunctions: ({ pushGateway }) => ({
    sendPush: onDocumentCreated(
      { document: "accounts/{userId}/notices/{noticeId}", retry: true },
      async ({ params }) => {
        if (pushGateway) await pushNotice(pushGateway, params.userId, params.noticeId, Date.now());
      },
    ),
  }),
};
