import { router } from "expo-router";
import type { ReactElement } from "react";
import { Linking } from "react-native";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Sheet } from "@/components/ui/Sheet";
import { AppError } from "@/domain/errors";
import { createPhoneUrl } from "@/domain/phoneNumber";
import type { Dog } from "@/domain/records/dog";
import { routes } from "@/domain/routes";
import { useCurrentUser } from "../account/CurrentUserContext";
import { useAction } from "../forms/useAction";
import { LabeledCard } from "../tasks/LabeledCard";

async function openDialer(phoneUrl: string): Promise<void> {
  try {
    await Linking.openURL(phoneUrl);
  } catch {
    throw new AppError("unavailable", "The call didn't start. You can dial the number above.");
  }
}

export function SafetySheet({ dog, onClose }: { dog: Dog; onClose: () => void }): ReactElement {
  const isOwner = useCurrentUser().userId === dog.ownerId;
  const call = useAction(openDialer);
  const { triggers, equipment, vetName, vetPhone } = dog.safety;
  const phoneUrl = createPhoneUrl(vetPhone);
  const isEmpty = Object.values(dog.safety).every((text) => text === "");

  function openProfile(): void {
    onClose();
    router.push(routes.dogProfile(dog.id));
  }

  const footer = (phoneUrl !== null || isOwner) && (
    <>
      <ErrorBanner message={call.error} />
      {phoneUrl !== null && <Button label="Call the vet" icon="phone" onPress={() => call.run(phoneUrl)} />}
      {isOwner && (
        <Button
          label={isEmpty ? "Fill it in" : "Edit"}
          variant={isEmpty ? "primary" : "secondary"}
          onPress={openProfile}
        />
      )}
    </>
  );
  return (
    <Sheet title={`${dog.name}'s safety card`} onClose={onClose} footer={footer}>
      {isEmpty && (
        <EmptyState
          icon="shield-check-outline"
          message={
            isOwner
              ? "Note triggers, equipment and the vet's number for everyone who helps."
              : "The owner hasn't added triggers, equipment or a vet yet."
          }
        />
      )}
      <LabeledCard icon="alert-outline" label="Triggers" text={triggers} />
      <LabeledCard icon="dog-service" label="Equipment" text={equipment} />
      <LabeledCard icon="medical-bag" label="Vet" text={[vetName, vetPhone].filter(Boolean).join("\n")} />
    </Sheet>
  );
}
