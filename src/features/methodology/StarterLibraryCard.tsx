import type { ReactElement } from "react";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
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
      <Text variant="label" color="on-hero" className="pb-4">
        Want a head start? Get reward-based exercises with their skills, linked and ready to edit.
      </Text>
      <StarterLibraryButton variant="spark" />
    </Card>
  );
}
