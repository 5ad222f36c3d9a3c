import type { ReactElement } from "react";
import { View } from "react-native";
import { z } from "zod";
import { useFormatter } from "@/components/FormatterContext";
import type { IconName } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { TimeField } from "@/components/ui/TimeField";
import { Toggle } from "@/components/ui/Toggle";
import { hasNoFreeTime, type DayItem } from "@/domain/arranging/dayItem";
import { formatWindow } from "@/domain/arranging/describeAvailability";
import type { Conflict } from "@/domain/arranging/findConflict";
import { clearItemTime, listMoves, moveItem, type ArrangedDay, type Move } from "@/domain/arranging/moveItem";
import type { Formatter } from "@/domain/formatter";
import { timeSchema } from "@/domain/records/fields";
import { Field } from "../forms/Field";
import { FormSheet } from "../forms/FormContainers";
import { useAppForm } from "../forms/useAppForm";
import type { ArrangementState } from "./useArrangement";

type Shortcut = { title: string; icon: IconName; getEditedItems: () => DayItem[] };

function describeMove({ direction, window }: Move, formatter: Formatter): Pick<Shortcut, "title" | "icon"> {
  if (direction === "earlier") return { title: "Move earlier", icon: "arrow-up" };
  if (direction === "later") return { title: "Move later", icon: "arrow-down" };
  return { title: `Move to ${formatWindow(window, formatter)}`, icon: "arrow-right" };
}

function listShortcuts(day: ArrangedDay, item: DayItem, isManual: boolean, formatter: Formatter): Shortcut[] {
  const shortcuts: Shortcut[] = listMoves(day, item).map((move) => ({
    ...describeMove(move, formatter),
    getEditedItems: () => moveItem(day, item, move) ?? day.items,
  }));
  if (!isManual && item.mode === "handPlaced" && item.durationMin !== null) {
    shortcuts.push({
      title: "Find a time for me",
      icon: "auto-fix",
      getEditedItems: () => [{ ...item, mode: "auto" }],
    });
  }
  if (item.time !== null || hasNoFreeTime(item)) {
    shortcuts.push({
      title: "Do it any time",
      icon: "clock-remove-outline",
      getEditedItems: () => clearItemTime(day, item),
    });
  }
  return shortcuts;
}

function describeConflict({ date, item }: Conflict, { formatDate, formatTime }: Formatter): string {
  const title = item.otherDogName === null ? item.title : `${item.title} for ${item.otherDogName}`;
  return `That runs into ${title} at ${formatTime(item.time)} on ${formatDate(date, "weekdayLong")}.`;
}

type ItemTimeSheetProps = { state: ArrangementState; item: DayItem; isManual: boolean; onClose: () => void };

/** Moves an item without dragging, or gives it an exact time. */
export function ItemTimeSheet({ state, item, isManual, onClose }: ItemTimeSheetProps): ReactElement {
  const formatter = useFormatter();
  const form = useAppForm({
    // A transform runs only on valid input, so the conflict check never sees a malformed time.
    schema: z.object({ time: timeSchema, isEveryDay: z.boolean() }).transform((choice, context) => {
      const conflict = state.findTimeConflict(item, choice);
      if (conflict)
        context.addIssue({ code: "custom", path: ["time"], message: describeConflict(conflict, formatter) });
      return choice;
    }),
    defaultValues: { time: item.time ?? "", isEveryDay: false },
    async onSubmit(choice) {
      state.setItemTime(item, choice);
      onClose();
    },
  });

  function applyShortcut(shortcut: Shortcut): void {
    state.editItems(shortcut.getEditedItems());
    onClose();
  }

  return (
    <FormSheet title={item.title} form={form} submitLabel="Set this time" onClose={onClose}>
      <View>
        {listShortcuts(state.day, item, isManual, formatter).map((shortcut) => (
          <Row
            key={shortcut.title}
            title={shortcut.title}
            icon={shortcut.icon}
            trailing={null}
            onPress={() => applyShortcut(shortcut)}
          />
        ))}
      </View>
      <Field form={form} name="time">
        {(input) => <TimeField label="Time" {...input} />}
      </Field>
      <Field form={form} name="isEveryDay">
        {(input) => <Toggle label="Same time every day" {...input} />}
      </Field>
    </FormSheet>
  );
}
