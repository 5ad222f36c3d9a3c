import { useState, type ReactElement } from "react";
import { Pressable, View } from "react-native";
import { useFormatter } from "@/components/FormatterContext";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useDocument } from "@/data/useQuery";
import { collections } from "@/domain/collections";
import { getLocalDate } from "@/domain/dates";
import { badgeCodeSchema, type BadgeCode, type Summary } from "@/domain/records/progress";
import { BADGES } from "./badges";

function BadgeMark({ code, isEarned }: { code: BadgeCode; isEarned: boolean }): ReactElement {
  return (
    <View
      className={`h-48 w-48 items-center justify-center rounded-full ${isEarned ? "bg-action" : "bg-well"}`}
    >
      <Icon name={BADGES[code].icon} color={isEarned ? "on-action" : "faint"} />
    </View>
  );
}

type BadgeSheetProps = { code: BadgeCode; summary: Summary; onClose: () => void };

function BadgeSheet({ code, summary, onClose }: BadgeSheetProps): ReactElement {
  const { formatDate } = useFormatter();
  const isEarned = summary.badgeCodes.includes(code);
  const { data: badge } = useDocument(collections.badges(summary.id), isEarned ? code : null);
  const earnedText = badge
    ? `Earned ${formatDate(getLocalDate(badge.earnedAt, summary.timezone), "withYear")}`
    : "Earned";
  return (
    <Sheet title={BADGES[code].title} onClose={onClose}>
      <Row
        leading={<BadgeMark code={code} isEarned={isEarned} />}
        title={isEarned ? earnedText : "Still to come"}
        subtitle={BADGES[code].requirement}
      />
    </Sheet>
  );
}

/** The five badges, earned ones first. */
export function BadgesSection({ summary }: { summary: Summary }): ReactElement {
  const [selectedCode, setSelectedCode] = useState<BadgeCode | null>(null);
  const codes = [...new Set([...summary.badgeCodes, ...badgeCodeSchema.options])];
  return (
    <Section title="Badges">
      <View className="flex-row flex-wrap gap-y-12">
        {codes.map((code) => {
          const isEarned = summary.badgeCodes.includes(code);
          return (
            <Pressable
              key={code}
              role="button"
              aria-label={`${BADGES[code].title} badge, ${isEarned ? "earned" : "still to come"}`}
              onPress={() => setSelectedCode(code)}
              className="grow items-center gap-4 px-2 active:opacity-60"
            >
              <BadgeMark code={code} isEarned={isEarned} />
              <Text variant={isEarned ? "captionStrong" : "caption"} color={isEarned ? "text" : "faint"}>
                {BADGES[code].shortTitle}
              </Text>
            </Pressable>
          );
        })}
      </View>
      {selectedCode && (
        <BadgeSheet code={selectedCode} summary={summary} onClose={() => setSelectedCode(null)} />
      )}
    </Section>
  );
}
