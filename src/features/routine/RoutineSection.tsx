import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { AddButton } from "@/components/AddButton";
import { useFormatter } from "@/components/FormatterContext";
import { TASK_KINDS } from "@/components/taskKinds";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useToday } from "@/device/clock";
import type { Dog } from "@/domain/records/dog";
import type { RoutineItem } from "@/domain/records/plan";
import { routes } from "@/domain/routes";
import { listCurrentItems } from "@/domain/routine/currentItems";
import { describeRoutineItem } from "@/domain/routine/describeRoutine";
import { useCurrentUser } from "../account/CurrentUserContext";

const CATEGORIES = {
  routine: {
    title: "Routine",
    addLabel: "Add to the routine",
    initialKind: "meal",
    emptyMessage: "No meals, walks or reminders yet.",
  },
  medication: {
    title: "Medication",
    addLabel: "Add medication",
    initialKind: "medication",
    emptyMessage: "No medication right now.",
  },
} as const;

type RoutineSectionProps = { dog: Dog; items: RoutineItem[]; category: keyof typeof CATEGORIES };

/** Lists the current `items` of one category. Only the owner can add or open one. */
export function RoutineSection({ dog, items, category }: RoutineSectionProps): ReactElement {
  const isOwner = useCurrentUser().userId === dog.ownerId;
  const formatter = useFormatter();
  const today = useToday(dog.timezone);
  const { title, addLabel, initialKind, emptyMessage } = CATEGORIES[category];
  const listedItems = listCurrentItems(items, today).filter(({ kind }) =>
    category === "medication" ? kind === "medication" : kind !== "medication",
  );
  const addButton = (
    <AddButton
      accessibilityLabel={addLabel}
      onPress={() => router.push(routes.newRoutineItem(dog.id, initialKind))}
    />
  );
  return (
    <Section title={title} trailing={isOwner && addButton}>
      <View>
        {listedItems.length === 0 && <Text color="soft">{emptyMessage}</Text>}
        {listedItems.map((item) => (
          <Row
            key={item.id}
            icon={TASK_KINDS[item.kind].icon}
            title={item.title}
            subtitle={describeRoutineItem(item, today, formatter)}
            onPress={isOwner ? () => router.push(routes.routineItem(dog.id, item.id)) : undefined}
          >
            {item.note !== "" && (
              <Text variant="detail" color="soft" numberOfLines={isOwner ? 2 : undefined}>
                {item.note}
              </Text>
            )}
          </Row>
        ))}
      </View>
    </Section>
  );
}
