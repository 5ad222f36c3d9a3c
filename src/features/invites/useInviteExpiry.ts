import { useFormatter } from "@/components/FormatterContext";
import { useNowMs } from "@/device/clock";
import { getLocalDate } from "@/domain/dates";
import { isInviteExpired } from "@/domain/households/inviteLinks";
import { useCurrentUser } from "../account/CurrentUserContext";

export function useInviteExpiry(invite: { expiresAt: number }): { isExpired: boolean; expiryText: string } {
  const { timezone } = useCurrentUser().profile;
  const isExpired = isInviteExpired(invite, useNowMs());
  const dateText = useFormatter().formatDate(getLocalDate(invite.expiresAt, timezone), "short");
  return { isExpired, expiryText: isExpired ? `Expired ${dateText}` : `Works until ${dateText}` };
}
