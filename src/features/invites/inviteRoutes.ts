import type { InviteReference } from "@/domain/callables/invites";

export const inviteRoutes = {
  accept: (token: string) => `/accept-invite/${encodeURIComponent(token)}`,
  share: ({ householdId, inviteId }: InviteReference) => `/households/${householdId}/invites/${inviteId}`,
} as const;
