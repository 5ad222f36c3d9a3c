import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { EmptyState } from "@/components/ui/EmptyState";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { buildPracticeGrid } from "@/domain/coaching/practiceGrid";
import { listDates } from "@/domain/dates";
import { computeAdherence, formatAdherenceCounts } from "@/domain/progress/adherence";
import type { Summary } from "@/domain/records/progress";
import { routes } from "@/domain/routes";
import { AdherencePill } from "../trainerHome/AdherencePill";
import { trainingRoutes } from "../training/trainingRoutes";
import { PracticeGrid } from "./PracticeGrid";
import type { Briefing } from "./useBriefing";

type PracticeProps = { briefing: Briefing; summary: Summary };

function PracticeDetails({ briefing, summary }: PracticeProps): ReactElement {
  const { exerciseTasks, startDate, today, suggestions } = briefing;
  if (summary.joinedOn === null) {
    return (
      <EmptyState
        icon="printer-outline"
        message="This family is on paper. Their practice shows here once they join."
        action={{
          label: "Invite the family",
          variant: "secondary",
          onPress: () => router.push(routes.client(summary.householdId)),
        }}
      />
    );
  }
  if (exerciseTasks.length === 0) {
    return (
      <EmptyState
        icon="paw"
        message="No practice was scheduled in this time."
        action={{
          label: "Assign an exercise",
          variant: "secondary",
          onPress: () => router.push(routes.assignElement(summary.id)),
        }}
      />
    );
  }
  return (
    <>
      <PracticeGrid blocks={buildPracticeGrid(exerciseTasks, listDates(startDate, today))} />
      <View>
        <Row
          icon="chart-line"
          title="Last 7 days"
          subtitle={formatAdherenceCounts(computeAdherence(summary, today))}
          trailing={<AdherencePill summary={summary} />}
        />
        {suggestions.map(({ assignment, direction, advice, reason }) => (
          <Row
            key={assignment.id}
            icon={direction === "harder" ? "arrow-up" : "arrow-down"}
            title={`${assignment.title}: ${advice}`}
            subtitle={reason}
            onPress={() => router.push(trainingRoutes.assignment(summary.id, assignment.id))}
          />
        ))}
      </View>
    </>
  );
}

export function PracticeSection(props: PracticeProps): ReactElement {
  return (
    <Section title="Practice at home">
      <PracticeDetails {...props} />
    </Section>
  );
}
