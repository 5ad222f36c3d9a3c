import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { LoadState } from "@/components/ui/LoadState";
import { Section } from "@/components/ui/Section";
import { useQuery } from "@/data/useQuery";
import { queryRecentElements } from "@/domain/queries/methodology";
import { routes } from "@/domain/routes";
import { useCurrentUser } from "../account/CurrentUserContext";
import { ElementRow } from "./ElementRow";

const RECENT_ELEMENT_COUNT = 3;

function openMethodology(): void {
  router.navigate(routes.methodology);
}

/** The most recently edited elements, for Trainer Home. */
export function MethodologySection(): ReactElement {
  const query = queryRecentElements(useCurrentUser().userId, RECENT_ELEMENT_COUNT);
  const { data: elements, status } = useQuery(query);
  const seeAllButton = (
    <Button
      label="See all"
      accessibilityLabel="See all of your methodology"
      variant="plain"
      isCompact
      onPress={openMethodology}
    />
  );
  return (
    <Section title="Methodology" trailing={elements.length > 0 && seeAllButton}>
      <LoadState status={status} />
      {status === "ready" && elements.length === 0 && (
        <EmptyState
          icon="book-open-variant"
          message="Your methodology is empty. Write an exercise or import a handout."
          action={{ label: "Start your methodology", variant: "secondary", onPress: openMethodology }}
        />
      )}
      <View>
        {elements.map((element) => (
          <ElementRow key={element.id} element={element} />
        ))}
      </View>
    </Section>
  );
}
