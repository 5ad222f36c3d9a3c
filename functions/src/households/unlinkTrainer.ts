import { unlinkTrainerCallable } from "@/domain/callables/households";
import { AppError } from "@/domain/errors";
import { routes } from "@/domain/routes";
import { requireHouseholdOwnerOrTrainer } from "../core/guards";
import { defineHandler } from "../core/handler";
import { createHouseholdNotice } from "./householdNotice";
import { endTrainerLink } from "./membership";

export const unlinkTrainer = defineHandler(
  unlinkTrainerCallable,
  requireHouseholdOwnerOrTrainer,
  async ({ householdId, trainerId }, caller) => {
    const { household, userId, profile, nowMs } = caller;
    const isOwner = userId === household.ownerId;
    if (!isOwner && userId !== trainerId) throw new AppError("forbidden");
    if (trainerId === household.ownerId) throw new AppError("conflict", "This client hasn't joined yet.");
    if (!household.trainerIds.includes(trainerId)) return null;

    await endTrainerLink(householdId, trainerId);
    const content = isOwner
      ? { recipientId: trainerId, body: "Their dogs have left your client list.", href: routes.clients }
      : {
          recipientId: household.ownerId,
          body: "You keep the plan, history and recaps.",
          href: routes.household,
        };
    await createHouseholdNotice(
      {
        ...content,
        eventKey: `trainerUnlinked:${householdId}:${nowMs}`,
        title: `${profile.displayName} ended your training link`,
      },
      caller,
    );
    return null;
  },
);
