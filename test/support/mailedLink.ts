import { listMailTo } from "../../dev/standIns/mail/mail";

/** The link in the newest message that the Mail stand-in received for `email`. */
export async function getMailedLink(email: string) {
  const [message] = await listMailTo(email);
  const link = message?.text.match(/^http\S+$/m)?.[0];
  if (!link) throw new Error(`The newest message to ${email} has no link`);
  return link;
}
