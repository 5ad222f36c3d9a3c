import { useState } from "react";
import { callServer } from "@/data/callServer";
import { createId } from "@/data/ids";
import { createInviteCallable } from "@/domain/callables/invites";
import { inviteRoutes } from "./inviteRoutes";

type InviteOptions = { label?: string; replacedInviteId?: string };

/** Returns a function that creates an invite and resolves to the path of the screen that shares it. */
export function useCreateInvite(householdId: string): (options?: InviteOptions) => Promise<string> {
  // The id changes only after a success, so that a retry cannot create a second invite.
  const [inviteId, setInviteId] = useState(createId);
  return async (options) => {
    await callServer(createInviteCallable, { ...options, householdId, inviteId });
    setInviteId(createId());
    return inviteRoutes.share({ householdId, inviteId });
  };
}
