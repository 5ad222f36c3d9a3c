import { previewInviteCallable } from "@/domain/callables/invites";
import { collections } from "@/domain/collections";
import { getRecord } from "../core/database";
import { allowAnyone } from "../core/guards";
import { defineHandler } from "../core/handler";
import { evaluateInvite, findInviteByToken } from "./inviteRecords";

export const previewInvite = defineHandler(
  previewInviteCallable,
  allowAnyone,
  async ({ token }, { identity, nowMs }) => {
    const result = await evaluateInvite(await findInviteByToken(token), {
      userId: identity?.userId ?? null,
      nowMs,
    });
    if (result.status !== "pending") return result;
    const { status, invite, dogs } = result;
    const inviter = await getRecord(collections.profiles, invite.createdBy);
    return {
      status,
      kind: invite.kind,
      inviterName: inviter.displayName,
      dogs: dogs
        .filter((dog) => !dog.archived)
        .map(({ id, name, trainerName }) => ({ id, name, trainerName })),
      createdAt: invite.createdAt,
    };
  },
);
