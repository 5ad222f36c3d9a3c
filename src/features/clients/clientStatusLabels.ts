import type { ClientStatus } from "@/domain/households/clients";

export const CLIENT_STATUS_LABELS: Record<ClientStatus, string> = {
  joined: "Joined",
  notInvited: "Not invited yet",
  invited: "Invited",
  inviteExpired: "Invite expired",
};
