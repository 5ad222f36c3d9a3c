import type { Area } from "../core/area";
import { acceptInvite } from "./acceptInvite";
import { cancelInvite } from "./cancelInvite";
import { createInvite } from "./createInvite";
import { emailInvite, getClientInviteLink, getInviteLink } from "./deliverInvite";
import { previewInvite } from "./previewInvite";

export const invitesArea: Area = {
  handlers: [
    createInvite,
    getInviteLink,
    getClientInviteLink,
    emailInvite,
    cancelInvite,
    previewInvite,
    acceptInvite,
  ],
};
