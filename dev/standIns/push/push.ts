import type { PushGateway, PushMessage } from "../../../functions/src/services";
import { requestStandIn } from "../request";

export const pushStandIn: PushGateway = {
  async send(message) {
    await requestStandIn("/push/messages", message);
  },
};

/** The messages pushed to `userId`, oldest first. */
export function listPushMessages(userId: string): Promise<PushMessage[]> {
  return requestStandIn(`/push/messages?userId=${userId}`);
}
