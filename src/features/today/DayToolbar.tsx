import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { WeekStrip } from "@/components/WeekStrip";
import { addDays, type LocalDate } from "@/domain/dates";
import type { Dog } from "@/domain/records/dog";
import { SafetySheet } from "./SafetySheet";

type DayToolbarProps = {
  dog: Dog;
  date: LocalDate;
  today: LocalDate;
  /** Null when the user can add nothing on `date`. */
  onAdd: (() => void) | null;
};

/** The week strip, the way to other weeks and back to today, the safety card and the add button. */
export function DayToolbar({ dog, date, today, onAdd }: DayToolbarProps): ReactElement {
  const [isSafetyOpen, setIsSafetyOpen] = useState(false);

  function selectDate(selectedDate: LocalDate): void {
    // Without the parameter the screen follows the clock across midnight.
    router.setParams({ date: selectedDate === today ? undefined : selectedDate });
  }

  return (
    <View className="gap-8">
      <View className="flex-row items-center gap-4">
        <View className="-ml-12 flex-1 flex-row items-center">
          <IconButton
            icon="chevron-left"
            label="Previous week"
            variant="plain"
            onPress={() => selectDate(addDays(date, -7))}
          />
          {date === today ? (
            <Text variant="label" color="soft" className="shrink text-center">
              This week
            </Text>
          ) : (
            <Button
              label="Today"
              accessibilityLabel="Back to today"
              variant="spark"
              isCompact
              className="shrink"
              onPress={() => selectDate(today)}
            />
          )}
          <IconButton
            icon="chevron-right"
            label="Next week"
            variant="plain"
            onPress={() => selectDate(addDays(date, 7))}
          />
        </View>
        <Button
          label="Safety"
          accessibilityLabel="Safety card"
          variant="secondary"
          isCompact
          onPress={() => setIsSafetyOpen(true)}
        />
        {onAdd && <Button label="Add" isCompact onPress={onAdd} />}
      </View>
      <WeekStrip selectedDate={date} today={today} onSelect={selectDate} />
      {isSafetyOpen && <SafetySheet dog={dog} onClose={() => setIsSafetyOpen(false)} />}
    </View>
  );
}
