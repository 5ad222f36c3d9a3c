import { heldInviteToken } from "@/data/heldInvite";

/** Stops the start route from reopening `token`. A different held invite is kept. */
export async function releaseHeldInvite(token: string): Promise<void> {
  if ((await heldInviteToken.read()) === token) await heldInviteToken.clear();
}
