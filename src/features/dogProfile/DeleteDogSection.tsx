import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { Section } from "@/components/ui/Section";
import { callServer } from "@/data/callServer";
import { archiveDogCallable } from "@/domain/callables/dogs";
import { hasFamilyJoined } from "@/domain/households/household";
import type { Dog } from "@/domain/records/dog";
import { routes } from "@/domain/routes";
import { ConfirmSheet } from "../forms/ConfirmSheet";

export function DeleteDogSection({ dog }: { dog: Dog }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteDog(): Promise<void> {
    await callServer(archiveDogCallable, { dogId: dog.id });
    router.dismissTo(hasFamilyJoined(dog) ? routes.today : routes.client(dog.householdId));
  }

  return (
    <Section>
      <Button label={`Delete ${dog.name}`} variant="danger" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={`Delete ${dog.name}?`}
          message="The profile, plan and history go away for you and for everyone who helps or trains. This can't be undone."
          confirmLabel="Delete"
          isDestructive
          onConfirm={deleteDog}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Section>
  );
}
