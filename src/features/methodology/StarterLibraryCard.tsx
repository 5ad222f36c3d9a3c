import type { ReactElement } from "react";
import { Card } from "@/components/ui/Card";
import { Heading, Text } from "@/components/ui/Text";
import { useDocument } from "@/data/useQuery";
import { collections } from "@/domain/collections";
import { FIRST_STARTER_ID } from "@/domain/methodology/starterLibrary/starterElement";
import { useCurrentUser } from "../account/CurrentUserContext";
import { StarterLibraryButton } from "./StarterLibraryButton";

/** Offers the starter library until the user has it. */
export function StarterLibraryCard(): ReactElement | null {
  const { data: starterElement, status } = useDocument(
    collections.elements(useCurrentUser().userId),
    FIRST_STARTER_ID,
  );
  if (status !== "ready" || starterElement) return null;
  return (
    <Card tone="hero">
      <Heading color="spark">Want a head start?</Heading>
      <Text variant="detail" color="on-hero" className="pb-4">
        Reward-based exercises, ready to edit.
      </Text>
      <StarterLibraryButton variant="spark" />
    </Card>
  );
}
