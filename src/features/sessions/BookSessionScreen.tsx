import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useFormatter } from "@/components/FormatterContext";
import { goBack } from "@/components/navigation";
import { EmptyState } from "@/components/ui/EmptyState";
import { LoadState } from "@/components/ui/LoadState";
import { Screen } from "@/components/ui/Screen";
import { showToast } from "@/components/ui/Toast";
import { callServer } from "@/data/callServer";
import { createId } from "@/data/ids";
import { useToday } from "@/device/clock";
import { bookSessionCallable } from "@/domain/callables/sessions";
import { DEFAULT_SESSION_DURATION_MIN, formatSessionStart } from "@/domain/coaching/sessionTimes";
import { dateSchema } from "@/domain/records/fields";
import type { Summary } from "@/domain/records/progress";
import { routes } from "@/domain/routes";
import { useCurrentUser } from "../account/CurrentUserContext";
import { Field } from "../forms/Field";
import { FormScreen } from "../forms/FormContainers";
import { useAppForm } from "../forms/useAppForm";
import { useClientSummaries } from "../trainerHome/useClientSummaries";
import { ClientDogField } from "./ClientDogField";
import { convertToSessionTimes, sessionFormSchema } from "./sessionForm";
import { SessionTimeFields } from "./SessionTimeFields";

const TITLE = "Book a session";

function BookingForm({ summaries }: { summaries: Summary[] }): ReactElement {
  const params = useLocalSearchParams<{ dogId?: string; date?: string }>();
  const { timezone } = useCurrentUser().profile;
  const formatter = useFormatter();
  const today = useToday(timezone);
  const [sessionId] = useState(createId);
  const initialDog = summaries.length === 1 ? summaries[0] : summaries.find(({ id }) => id === params.dogId);
  const form = useAppForm({
    schema: sessionFormSchema,
    defaultValues: {
      dogId: initialDog?.id ?? "",
      date: dateSchema.safeParse(params.date).data ?? today,
      time: "",
      durationMin: DEFAULT_SESSION_DURATION_MIN,
    },
    async onSubmit(values) {
      const times = convertToSessionTimes(values, timezone);
      await callServer(bookSessionCallable, { sessionId, dogId: values.dogId, ...times });
      showToast({ message: `Booked for ${formatSessionStart(times.start, timezone, formatter)}.` });
      goBack(routes.session(sessionId));
    },
  });
  return (
    <FormScreen title={TITLE} backHref={routes.sessions} form={form} submitLabel="Book session">
      <Field form={form} name="dogId">
        {(input) => <ClientDogField label="Dog" summaries={summaries} {...input} />}
      </Field>
      <SessionTimeFields form={form} sessionId={sessionId} />
    </FormScreen>
  );
}

export function BookSessionScreen(): ReactElement {
  const { data: summaries, status } = useClientSummaries();
  if (summaries.length > 0) return <BookingForm summaries={summaries} />;
  return (
    <Screen title={TITLE} backHref={routes.sessions}>
      <LoadState status={status} />
      {status === "ready" && (
        <EmptyState
          icon="dog"
          message="Add a client first, then book their session."
          action={{ label: "Add a client", icon: "plus", onPress: () => router.replace(routes.newClient) }}
        />
      )}
    </Screen>
  );
}
