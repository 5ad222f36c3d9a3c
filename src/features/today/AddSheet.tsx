import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { QUICK_ENTRY_KINDS, TASK_KINDS } from "@/components/taskKinds";
import { Button } from "@/components/ui/Button";
import { Section } from "@/components/ui/Section";
import { Sheet } from "@/components/ui/Sheet";
import type { LocalDate } from "@/domain/dates";
import type { Dog } from "@/domain/records/dog";
import { quickEntryKindSchema, type QuickEntryKind } from "@/domain/records/task";
import { routes } from "@/domain/routes";
import { useCurrentUser } from "../account/CurrentUserContext";
import { QuickEntrySheet } from "../tasks/QuickEntrySheet";

const REPEATING_KINDS = ["meal", "walk", "medication", "management"] as const;

type AddSheetProps = { dog: Dog; date: LocalDate; today: LocalDate; onClose: () => void };

/** Offers plan items to the owner, and quick entries to everyone unless `date` is in the future. */
export function AddSheet({ dog, date, today, onClose }: AddSheetProps): ReactElement {
  const isOwner = useCurrentUser().userId === dog.ownerId;
  const [entryKind, setEntryKind] = useState<QuickEntryKind | null>(null);
  // A plan change does not affect past days.
  const oneOffDate = date > today ? date : today;

  function openForm(href: string): void {
    onClose();
    router.push(href);
  }

  return (
    <Sheet title="Add" onClose={onClose}>
      {isOwner && (
        <Section title="To the plan" hasBand={false}>
          <View className="flex-row flex-wrap gap-8">
            {REPEATING_KINDS.map((kind) => (
              <Button
                key={kind}
                {...TASK_KINDS[kind]}
                variant="secondary"
                className="grow"
                onPress={() => openForm(routes.newRoutineItem(dog.id, kind))}
              />
            ))}
            <Button
              label="One-off task"
              icon={TASK_KINDS.custom.icon}
              variant="secondary"
              className="grow"
              onPress={() => openForm(routes.newRoutineItem(dog.id, "custom", oneOffDate))}
            />
          </View>
        </Section>
      )}
      {date <= today && (
        <Section title="Something that happened" hasBand={false}>
          <View className="flex-row flex-wrap gap-8">
            {quickEntryKindSchema.options.map((kind) => (
              <Button
                key={kind}
                {...QUICK_ENTRY_KINDS[kind]}
                variant="secondary"
                className="grow"
                onPress={() => setEntryKind(kind)}
              />
            ))}
          </View>
        </Section>
      )}
      {/* iOS presents a second modal only from inside the first. */}
      {entryKind !== null && (
        <QuickEntrySheet
          dog={dog}
          date={date}
          kind={entryKind}
          onClose={() => setEntryKind(null)}
          onSaved={onClose}
        />
      )}
    </Sheet>
  );
}
