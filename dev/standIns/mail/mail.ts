import type { Mail, MailMessage } from "../../../functions/src/services";
import { requestStandIn } from "../request";

export const mailStandIn: Mail = {
  feedbackAddress: "feedback@treatpouch.test",
  async send(message) {
    await requestStandIn("/mail/messages", message);
  },
};

/** The messages sent to `address`, newest first. */
export function listMailTo(address: string): Promise<MailMessage[]> {
  return requestStandIn(`/mail/messages?to=${encodeURIComponent(address)}`);
}
