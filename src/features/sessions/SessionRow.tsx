import { router } from "expo-router";
import type { ReactElement } from "react";
import { useFormatter } from "@/components/FormatterContext";
import { Avatar } from "@/components/ui/Avatar";
import { Pill } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Row";
import { formatSessionTimes } from "@/domain/coaching/sessionTimes";
import type { TrainingSession } from "@/domain/records/session";
import { routes } from "@/domain/routes";
import { joinDetails } from "@/domain/text";
import { useCurrentUser } from "../account/CurrentUserContext";
import { useClientSummary } from "../trainerHome/useClientSummaries";

export function SessionRow({ session }: { session: TrainingSession }): ReactElement {
  const { profile } = useCurrentUser();
  const formatter = useFormatter();
  const { data: summary } = useClientSummary(session.dogId);
  const dogName = summary?.dogName ?? session.dogName;
  return (
    <Row
      leading={<Avatar name={dogName} />}
      title={dogName}
      subtitle={joinDetails([
        formatSessionTimes(session, profile.timezone, formatter),
        summary?.householdName,
      ])}
      trailing={session.status === "done" ? <Pill label="Done" icon="check" tone="good" /> : undefined}
      onPress={() => router.push(routes.session(session.id))}
    />
  );
}
