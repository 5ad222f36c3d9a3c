import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useFormatter } from "@/components/FormatterContext";
import { Banner } from "@/components/ui/Banner";
import { DateField } from "@/components/ui/DateField";
import { DurationStepper } from "@/components/ui/Stepper";
import { TimeField } from "@/components/ui/TimeField";
import { useNowMs } from "@/device/clock";
import { formatSessionStart, formatSessionTimes, type SessionTimes } from "@/domain/coaching/sessionTimes";
import { getLocalDate } from "@/domain/dates";
import { useCurrentUser } from "../account/CurrentUserContext";
import { Field } from "../forms/Field";
import type { AppForm } from "../forms/useAppForm";
import { useClientSummary } from "../trainerHome/useClientSummaries";
import { convertToSessionTimes, sessionTimeFormSchema, type SessionFormValues } from "./sessionForm";
import { useSessionsBetween } from "./useSessionsBetween";

type TimeRemarksProps = { sessionId: string; dogId: string | undefined; times: SessionTimes };

/** What the trainer should know about the chosen time. None of it blocks the booking. */
function TimeRemarks({ sessionId, dogId, times }: TimeRemarksProps): ReactElement {
  const { timezone } = useCurrentUser().profile;
  const formatter = useFormatter();
  const nowMs = useNowMs();
  const { data: summary } = useClientSummary(dogId);
  const date = getLocalDate(times.start, timezone);
  const { data: sessions } = useSessionsBetween(date, date);
  const overlapping = sessions.find(
    ({ id, start, end }) => id !== sessionId && start < times.end && end > times.start,
  );
  const familyStart = formatSessionStart(times.start, summary?.timezone ?? timezone, formatter);
  return (
    <>
      {overlapping && (
        <Banner
          tone="caution"
          message={`This overlaps ${overlapping.dogName}'s session, ${formatSessionTimes(overlapping, timezone, formatter)}.`}
        />
      )}
      {times.start < nowMs && <Banner message="This time has already passed." />}
      {familyStart !== formatSessionStart(times.start, timezone, formatter) && (
        <Banner icon="earth" message={`For the family, that's ${familyStart}.`} />
      )}
    </>
  );
}

export function SessionTimeFields({
  form,
  sessionId,
}: {
  form: AppForm<SessionFormValues>;
  sessionId: string;
}): ReactElement {
  const { timezone } = useCurrentUser().profile;
  const { formatTime } = useFormatter();
  const values = useWatch({ control: form.control });
  const { data: timeValues } = sessionTimeFormSchema.safeParse(values);
  return (
    <>
      <Field form={form} name="date">
        {(input) => <DateField label="Date" {...input} />}
      </Field>
      <Field form={form} name="time">
        {(input) => (
          <TimeField label="Start time" placeholder={`For example, ${formatTime("14:30")}`} {...input} />
        )}
      </Field>
      <Field form={form} name="durationMin">
        {(input) => <DurationStepper label="Length" {...input} />}
      </Field>
      {timeValues && (
        <TimeRemarks
          sessionId={sessionId}
          dogId={values.dogId}
          times={convertToSessionTimes(timeValues, timezone)}
        />
      )}
    </>
  );
}
