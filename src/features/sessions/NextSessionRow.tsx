import { router } from "expo-router";
import type { ReactElement } from "react";
import { useFormatter } from "@/components/FormatterContext";
import { Row } from "@/components/ui/Row";
import { useDocument } from "@/data/useQuery";
import { useNowMs } from "@/device/clock";
import { formatSessionStart } from "@/domain/coaching/sessionTimes";
import { collections } from "@/domain/collections";
import type { Dog } from "@/domain/records/dog";
import { routes } from "@/domain/routes";
import { getFirstName } from "@/domain/text";
import { useCurrentUser } from "../account/CurrentUserContext";

/** When the dog's next session is; nothing while none is booked. For its trainer, the row opens the session. */
export function NextSessionRow({ dog }: { dog: Dog }): ReactElement | null {
  const { userId, profile } = useCurrentUser();
  const formatter = useFormatter();
  const nowMs = useNowMs();
  const { data: summary } = useDocument(collections.summaries, dog.trainerId ? dog.id : null, {
    keepOffline: true,
  });
  const session = summary?.upcomingSessions.find(({ end }) => end > nowMs);
  if (!session) return null;
  const isTrainer = dog.trainerId === userId;
  return (
    <Row
      icon="calendar-clock-outline"
      title={
        isTrainer || !dog.trainerName ? "Next session" : `Next session with ${getFirstName(dog.trainerName)}`
      }
      subtitle={formatSessionStart(session.start, isTrainer ? profile.timezone : dog.timezone, formatter)}
      onPress={isTrainer ? () => router.push(routes.session(session.id)) : undefined}
    />
  );
}
