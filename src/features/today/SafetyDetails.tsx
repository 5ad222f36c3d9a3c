import type { ReactElement } from "react";
import { Linking } from "react-native";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { AppError } from "@/domain/errors";
import { createPhoneUrl } from "@/domain/phoneNumber";
import type { Dog } from "@/domain/records/dog";
import { useAction } from "../forms/useAction";
import { LabeledCard } from "../tasks/LabeledCard";

async function openDialer(phoneUrl: string): Promise<void> {
  try {
    await Linking.openURL(phoneUrl);
  } catch {
    throw new AppError("unavailable", "The call didn't start. You can dial the number above.");
  }
}

/** The filled-in parts of a safety card, with a button that calls the vet. */
export function SafetyDetails({ safety }: Pick<Dog, "safety">): ReactElement {
  const { triggers, equipment, vetName, vetPhone } = safety;
  const phoneUrl = createPhoneUrl(vetPhone);
  const call = useAction(openDialer);
  return (
    <>
      <LabeledCard icon="alert-outline" label="Triggers" text={triggers} />
      <LabeledCard icon="dog-service" label="Equipment" text={equipment} />
      <LabeledCard icon="medical-bag" label="Vet" text={[vetName, vetPhone].filter(Boolean).join("\n")} />
      <ErrorBanner message={call.error} />
      {phoneUrl !== null && <Button label="Call the vet" icon="phone" onPress={() => call.run(phoneUrl)} />}
    </>
  );
}
