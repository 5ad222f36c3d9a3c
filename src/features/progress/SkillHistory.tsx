import type { ReactElement } from "react";
import { View } from "react-native";
import { useFormatter } from "@/components/FormatterContext";
import type { IconName } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Heading, Text } from "@/components/ui/Text";
import { getLocalDate } from "@/domain/dates";
import { formatLevel } from "@/domain/progress/skillLevels";
import type { SkillLevel } from "@/domain/records/progress";

function getChangeIcon(level: number, previousLevel: number | undefined): IconName {
  if (previousLevel === undefined) return "flag-outline";
  if (level === previousLevel) return "equal";
  return level > previousLevel ? "arrow-up" : "arrow-down";
}

/** Every level that a skill was set to, newest first. */
export function SkillHistory({ skill, timezone }: { skill: SkillLevel; timezone: string }): ReactElement {
  const { formatDate } = useFormatter();
  const rows = skill.history.map(({ level, comment, setAt }, index) => (
    <Row
      key={index}
      icon={getChangeIcon(level, skill.history[index - 1]?.level)}
      title={formatLevel(level)}
      subtitle={formatDate(getLocalDate(setAt, timezone), "withYear")}
    >
      {comment ? (
        <Text variant="detail" color="soft">
          {comment}
        </Text>
      ) : null}
    </Row>
  ));
  return (
    <View>
      <Heading level={3} variant="label">
        History
      </Heading>
      {rows.length > 0 ? rows.reverse() : <Text color="faint">No level has been set yet.</Text>}
    </View>
  );
}
