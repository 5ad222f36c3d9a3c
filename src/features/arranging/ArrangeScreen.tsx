import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { goBack } from "@/components/navigation";
import { Banner, ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { LoadState } from "@/components/ui/LoadState";
import { Screen } from "@/components/ui/Screen";
import { showToast } from "@/components/ui/Toast";
import { useToday } from "@/device/clock";
import { acceptArrangement } from "@/domain/arranging/acceptArrangement";
import type { ArrangingContext } from "@/domain/arranging/listItems";
import type { Dog } from "@/domain/records/dog";
import { routes } from "@/domain/routes";
import { DogRoute } from "../dogs/DogRoute";
import { DiscardGuard } from "../forms/DiscardGuard";
import { useAction } from "../forms/useAction";
import { FreeTimePrompt } from "../freeTime/FreeTimePrompt";
import { planRoutes } from "../plan/planRoutes";
import { saveSchedule } from "../plan/saveSchedule";
import { useEnsureCanEdit } from "../plan/useEnsureCanEdit";
import { ArrangeHeader } from "./ArrangeHeader";
import { DayPreview } from "./DayPreview";
import { useArrangement } from "./useArrangement";
import { useArrangingContext } from "./useArrangingContext";

const TITLE = "Arrange my day";

function ArrangementEditor({ dog, context }: { dog: Dog; context: ArrangingContext }): ReactElement {
  const params = useLocalSearchParams<{ date?: string }>();
  const today = useToday(dog.timezone);
  const state = useArrangement(context, params.date, today);
  const ensureCanEdit = useEnsureCanEdit(dog);
  const { arrangement, day } = state;
  const { isManual } = context.availability;

  const acceptance = useAction(async () => {
    await ensureCanEdit();
    await saveSchedule(dog, acceptArrangement(context, arrangement, today));
    showToast({ message: arrangement.scope === "week" ? "Your week is planned." : "Your day is planned." });
    goBack(routes.today);
  });

  const footer = (
    <>
      <ErrorBanner message={acceptance.error} />
      <Button label="Use this plan" isBusy={acceptance.isRunning} onPress={acceptance.run} />
      {!isManual && (
        <Button
          label="Change my free time"
          variant="secondary"
          onPress={() => router.push(planRoutes.freeTime(dog.id))}
        />
      )}
    </>
  );
  return (
    <Screen title={isManual ? "Set times" : TITLE} backHref={routes.plan} footer={footer}>
      <ArrangeHeader state={state} today={today} isManual={isManual} />
      {context.dog.plan.schedule.restDates.includes(arrangement.date) && (
        <Banner icon="sleep" message="This is a rest day, so it has no exercises." />
      )}
      {!isManual && day.windows.length === 0 && (
        <Banner message="You haven't added free time for this day." />
      )}
      <DayPreview state={state} isManual={isManual} />
      <DiscardGuard
        hasUnsavedChanges={Object.keys(arrangement.editsByDate).length > 0 && !acceptance.isRunning}
      />
    </Screen>
  );
}

function ArrangeDay({ dog }: { dog: Dog }): ReactElement {
  const { context, status } = useArrangingContext(dog);
  if (context && (context.availability.isManual || context.availability.windows.length > 0)) {
    return <ArrangementEditor dog={dog} context={context} />;
  }
  return (
    <Screen title={TITLE} backHref={routes.plan}>
      <LoadState status={status} />
      {status === "ready" && <FreeTimePrompt dog={dog} />}
    </Screen>
  );
}

export function ArrangeScreen(): ReactElement {
  return (
    <DogRoute title={TITLE} access="owner">
      {(dog) => <ArrangeDay dog={dog} />}
    </DogRoute>
  );
}
