import type { ReactElement } from "react";
import { useFormatter } from "@/components/FormatterContext";
import { Text } from "@/components/ui/Text";
import { useNowMs } from "@/device/clock";
import { getCreditBalance } from "@/domain/credits";
import { useCurrentUser } from "../account/CurrentUserContext";

/** One faint line: "18 of 20 assistant credits left · renews Feb 8". */
export function CreditsLeft({ className }: { className?: string }): ReactElement {
  const { remainingCount, allowance, renewsOn } = getCreditBalance(useCurrentUser().account, useNowMs());
  const { formatDate } = useFormatter();
  return (
    <Text variant="detail" color="faint" className={className}>
      {`${remainingCount} of ${allowance} assistant credits left · renews ${formatDate(renewsOn, "short")}`}
    </Text>
  );
}
