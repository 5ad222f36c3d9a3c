import { router, useLocalSearchParams } from "expo-router";
import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { LoadState } from "@/components/ui/LoadState";
import { callServer } from "@/data/callServer";
import { acceptInviteCallable, type DogMerge, type InvitePreview } from "@/domain/callables/invites";
import { suggestMerges } from "@/domain/households/suggestMerges";
import type { MedicationDifference } from "@/domain/records/invite";
import { routes } from "@/domain/routes";
import { useCurrentUser } from "../account/CurrentUserContext";
import { useDogSelection } from "../dogs/useMemberDogs";
import { useAction } from "../forms/useAction";
import { DismissInviteButton, InviteFrame } from "./InviteFrame";
import { InvitePreviewLoader } from "./InvitePreviewLoader";
import { InviteDisclosures, InviteHeadlineCard } from "./InviteSummary";
import { MedicationReview } from "./MedicationReview";
import { MergeQuestion } from "./MergeQuestion";
import { releaseHeldInvite } from "./releaseHeldInvite";

type InviteOfferProps = { token: string; preview: InvitePreview; isHeld: boolean };

function openToday(): void {
  router.dismissTo(routes.today);
}

function InviteOffer({ token, preview, isHeld }: InviteOfferProps): ReactElement {
  const { userId, account } = useCurrentUser();
  const { dogs, status, selectDog } = useDogSelection();
  const [chosenMerges, setChosenMerges] = useState<DogMerge[] | null>(null);
  const [differences, setDifferences] = useState<MedicationDifference[]>([]);

  // The listener can deliver the arriving dogs before the response does.
  const ownDogs = dogs.filter(
    (dog) => dog.ownerId === userId && !preview.dogs.some(({ id }) => id === dog.id),
  );
  const mergeableDogs = preview.kind === "client" && ownDogs.length > 0 ? preview.dogs : [];
  const merges = chosenMerges ?? suggestMerges(mergeableDogs, ownDogs);

  const acceptance = useAction(async () => {
    const { dogIds, medicationDifferences } = await callServer(acceptInviteCallable, { token, merges });
    await releaseHeldInvite(token);
    if (dogIds[0]) selectDog(dogIds[0]);
    if (medicationDifferences.length > 0) setDifferences(medicationDifferences);
    else openToday();
  });

  // Signing up from the preview is consent. An older account may belong to someone else who uses this device.
  const hasConsented = isHeld && account.createdAt >= preview.createdAt;
  const shouldAcceptAutomatically = hasConsented && status === "ready" && mergeableDogs.length === 0;
  const acceptAutomatically = useEffectEvent(() => void acceptance.run());
  useEffect(() => {
    if (shouldAcceptAutomatically) acceptAutomatically();
  }, [shouldAcceptAutomatically]);

  if (differences.length > 0) return <MedicationReview differences={differences} onDone={openToday} />;
  if (status !== "ready" || (shouldAcceptAutomatically && acceptance.error === null)) {
    return (
      <InviteFrame footer={status === "failed" && <DismissInviteButton token={token} />}>
        <LoadState status={status === "failed" ? "failed" : "loading"} />
      </InviteFrame>
    );
  }
  const footer = (
    <>
      <ErrorBanner message={acceptance.error} />
      <Button label="Accept invite" isBusy={acceptance.isRunning} onPress={acceptance.run} />
      <DismissInviteButton token={token} />
    </>
  );
  return (
    <InviteFrame footer={footer}>
      <InviteHeadlineCard preview={preview} />
      {mergeableDogs.map((dog) => (
        <MergeQuestion
          key={dog.id}
          arrivingDog={dog}
          ownDogs={ownDogs}
          merges={merges}
          onChange={setChosenMerges}
        />
      ))}
      <InviteDisclosures preview={preview} />
    </InviteFrame>
  );
}

export function AcceptInviteScreen(): ReactElement {
  const { token } = useLocalSearchParams<{ token: string }>();
  return (
    <InvitePreviewLoader token={token}>
      {(preview, isHeld) => <InviteOffer token={token} preview={preview} isHeld={isHeld} />}
    </InvitePreviewLoader>
  );
}
