import { router } from "expo-router";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Sheet } from "@/components/ui/Sheet";
import type { Dog } from "@/domain/records/dog";
import { useCurrentUser } from "../account/CurrentUserContext";
import { planRoutes } from "../plan/planRoutes";
import { SafetyDetails } from "./SafetyDetails";

export function SafetySheet({ dog, onClose }: { dog: Dog; onClose: () => void }): ReactElement {
  const isOwner = useCurrentUser().userId === dog.ownerId;
  const isEmpty = Object.values(dog.safety).every((text) => text === "");
  const emptyMessage = isOwner
    ? "Note triggers, equipment and the vet's number for everyone who helps."
    : "The owner hasn't added triggers, equipment or a vet yet.";

  function openProfileForm(): void {
    onClose();
    router.push(planRoutes.editDogProfile(dog.id));
  }

  const footer = isOwner && (
    <Button
      label={isEmpty ? "Fill it in" : "Edit"}
      variant={isEmpty ? "primary" : "secondary"}
      onPress={openProfileForm}
    />
  );
  return (
    <Sheet title={`${dog.name}'s safety card`} onClose={onClose} footer={footer}>
      {isEmpty ? (
        <EmptyState icon="shield-check-outline" message={emptyMessage} />
      ) : (
        <SafetyDetails safety={dog.safety} />
      )}
    </Sheet>
  );
}
