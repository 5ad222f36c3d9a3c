import type { ReactElement } from "react";
import { useFormatter } from "@/components/FormatterContext";
import { Avatar } from "@/components/ui/Avatar";
import { Pill } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Row";
import { getLocalDate } from "@/domain/dates";
import { countReachedTargets } from "@/domain/progress/skillLevels";
import type { Milestone, SkillLevel } from "@/domain/records/progress";
import { joinDetails } from "@/domain/text";
import { formatTargets } from "@/domain/training/milestones";

type MilestoneRowProps = {
  milestone: Milestone;
  isNext: boolean;
  skills: SkillLevel[];
  timezone: string;
  onPress?: () => void;
};

export function MilestoneRow({
  milestone,
  isNext,
  skills,
  timezone,
  onPress,
}: MilestoneRowProps): ReactElement {
  const { formatDate } = useFormatter();
  const { title, targets, metAt } = milestone;
  if (metAt !== null) {
    return (
      <Row
        leading={<Avatar icon="check" tone="action" />}
        title={title}
        subtitle={`Reached ${formatDate(getLocalDate(metAt, timezone), "withYear")}`}
        onPress={onPress}
      />
    );
  }
  const reachedText = `${countReachedTargets(milestone, skills)} of ${targets.length}`;
  return (
    <Row
      icon="flag-checkered"
      title={title}
      subtitle={joinDetails([isNext && "Next", formatTargets(milestone)])}
      trailing={
        targets.length > 0 ? <Pill label={reachedText} tone={isNext ? "good" : "neutral"} /> : undefined
      }
      onPress={onPress}
    />
  );
}
