import { useState, type ReactElement } from "react";
import { useFormatter } from "@/components/FormatterContext";
import { goBack } from "@/components/navigation";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { LoadState } from "@/components/ui/LoadState";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useQuery } from "@/data/useQuery";
import { getLocalDate } from "@/domain/dates";
import { queryRecaps, queryRecapsByTrainer } from "@/domain/queries/sessions";
import type { Dog } from "@/domain/records/dog";
import { useCurrentUser } from "../account/CurrentUserContext";
import { DogRoute } from "../dogs/DogRoute";
import { NextSessionRow } from "./NextSessionRow";
import { SessionHeading } from "./SessionHeading";

const TITLE = "Session recaps";
const PAGE_SIZE = 10;

function DogRecaps({ dog }: { dog: Dog }): ReactElement {
  const { userId } = useCurrentUser();
  const { formatDate } = useFormatter();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const isHelper = dog.ownerId !== userId && dog.trainerId !== userId;
  // One more than `limit`, to learn whether earlier recaps exist.
  const query =
    dog.ownerId === userId ? queryRecaps(dog.id, limit + 1) : queryRecapsByTrainer(dog.id, userId, limit + 1);
  const { data: recaps, status } = useQuery(isHelper ? null : query, {
    keepOffline: true,
    cacheName: "latest",
  });
  return (
    <Screen title={TITLE}>
      <SessionHeading dogName={dog.name} session={null} />
      <NextSessionRow dog={dog} />
      <LoadState status={status} />
      {status === "ready" && recaps.length === 0 && (
        <EmptyState
          icon="text-box-outline"
          message={
            isHelper
              ? `Recaps go to ${dog.name}'s owner.`
              : "No recaps yet. One appears here after each session is written up."
          }
          action={{ label: "Go back", variant: "secondary", onPress: goBack }}
        />
      )}
      {recaps.slice(0, limit).map((recap) => (
        <Section
          key={recap.id}
          title={formatDate(getLocalDate(recap.sessionStart, dog.timezone), "withYear")}
        >
          {recap.trainerName !== "" && (
            <Text variant="detail" color="faint">{`From ${recap.trainerName}`}</Text>
          )}
          <Text selectable>{recap.text}</Text>
        </Section>
      ))}
      {recaps.length > limit && (
        <Button label="Show earlier recaps" variant="secondary" onPress={() => setLimit(limit + PAGE_SIZE)} />
      )}
    </Screen>
  );
}

export function RecapsScreen(): ReactElement {
  return <DogRoute title={TITLE}>{(dog) => <DogRecaps dog={dog} />}</DogRoute>;
}
