import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useFormatter } from "@/components/FormatterContext";
import { Banner, ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { LoadState } from "@/components/ui/LoadState";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { Heading, Text } from "@/components/ui/Text";
import { callServer } from "@/data/callServer";
import { useDocument, useQuery } from "@/data/useQuery";
import { useToday } from "@/device/clock";
import { printer } from "@/device/printer";
import { getClientInviteLinkCallable } from "@/domain/callables/invites";
import { collections } from "@/domain/collections";
import { queryLogs } from "@/domain/queries/day";
import type { Dog } from "@/domain/records/dog";
import { routes } from "@/domain/routes";
import { formatCount } from "@/domain/text";
import { planPrintedWeek } from "@/domain/training/printedWeek";
import { combineStatuses } from "@/domain/loadStatus";
import { DogRoute } from "../dogs/DogRoute";
import { usePlan } from "../dogs/usePlan";
import { useAction } from "../forms/useAction";
import { useRequest, type RequestState } from "../forms/useRequest";
import { formatWeekRange, getDocumentTitle, renderPlanDocument, type PlanDocument } from "./planDocument";

const TITLE = "Print plan";

type InviteRequest = RequestState<{ url: string | null }>;

/** Loads the pending client invite, and again whenever it is replaced, so that no canceled link is printed. */
function useInviteRequest({ householdId, joinedOn }: Dog): InviteRequest {
  const isOnPaper = joinedOn === null;
  const { data: household } = useDocument(collections.households, isOnPaper ? householdId : null);
  const inviteId = household?.pendingInvites.find((invite) => invite.kind === "client")?.id;
  return useRequest(inviteId ?? householdId, async () => {
    const link = isOnPaper ? await callServer(getClientInviteLinkCallable, { householdId }) : null;
    return { url: link?.url ?? null };
  });
}

function InviteStatus({
  request,
  householdId,
}: {
  request: InviteRequest;
  householdId: string;
}): ReactElement {
  if (request.error !== null) {
    return (
      <Banner
        tone="caution"
        message="We couldn't get the invite, so the plan prints without its QR code."
        action={<Button label="Try again" variant="plain" isCompact onPress={request.retry} />}
      />
    );
  }
  if (request.data?.url) {
    return (
      <Row
        icon="qrcode"
        title="Their invite as a QR code"
        subtitle="One scan brings the plan to their phone"
      />
    );
  }
  return (
    <Row
      icon="qrcode"
      title="No invite to print"
      subtitle="Make one on the client's page to add it as a QR code"
      onPress={() => router.push(routes.client(householdId))}
    />
  );
}

function PrintActions({ planDocument }: { planDocument: PlanDocument }): ReactElement {
  const printing = useAction(() => printer.printDocument(renderPlanDocument(planDocument)));
  const sharing = useAction(async () =>
    printer.sharePdf?.(renderPlanDocument(planDocument), getDocumentTitle(planDocument.dog)),
  );
  return (
    <>
      <ErrorBanner message={printing.error ?? sharing.error} />
      <Button
        label={printer.sharePdf ? "Print" : "Print or save as PDF"}
        icon="printer-outline"
        isBusy={printing.isRunning}
        onPress={printing.run}
      />
      {printer.sharePdf && (
        <Button
          label="Share as PDF"
          icon="share-variant-outline"
          variant="secondary"
          isBusy={sharing.isRunning}
          onPress={sharing.run}
        />
      )}
    </>
  );
}

function PrintPlan({ dog }: { dog: Dog }): ReactElement {
  const formatter = useFormatter();
  const today = useToday(dog.timezone);
  const plan = usePlan(dog.id);
  // A dog on paper has no logs, so its plan prints from the cache alone.
  const logs = useQuery(dog.joinedOn === null ? null : queryLogs(dog.id, today), { keepOffline: true });
  const inviteRequest = useInviteRequest(dog);
  const isInviteLoading = inviteRequest.data === null && inviteRequest.error === null;
  const status = isInviteLoading ? "loading" : combineStatuses(plan, logs);

  const week = planPrintedWeek(plan.data, logs.data, today);
  const taskCount = week.days.reduce((sum, day) => sum + day.tasks.length, 0);
  const planDocument = { dog, week, formatter, inviteUrl: inviteRequest.data?.url ?? null };
  return (
    <Screen
      title={TITLE}
      backHref={routes.dogTraining(dog.id)}
      footer={status === "ready" && <PrintActions planDocument={planDocument} />}
    >
      <View>
        <Heading variant="title">{getDocumentTitle(dog)}</Heading>
        <Text color="soft">{formatWeekRange(week, formatter)}</Text>
      </View>
      <LoadState status={status} />
      {status === "ready" && (
        <View>
          <Row
            icon="checkbox-marked-outline"
            title={`${week.days.length} days to check off`}
            subtitle={taskCount > 0 ? formatCount(taskCount, "task") : "Nothing is planned yet"}
          />
          {week.assignments.length > 0 && (
            <Row
              icon="format-list-numbered"
              title="Steps and success criteria"
              subtitle={week.assignments.map(({ title }) => title).join(", ")}
            />
          )}
          {dog.joinedOn === null && <InviteStatus request={inviteRequest} householdId={dog.householdId} />}
        </View>
      )}
    </Screen>
  );
}

export function PrintPlanScreen(): ReactElement {
  return (
    <DogRoute title={TITLE} access="coach">
      {(dog) => <PrintPlan dog={dog} />}
    </DogRoute>
  );
}
