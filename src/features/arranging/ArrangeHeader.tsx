import type { ReactElement } from "react";
import { View } from "react-native";
import { useFormatter } from "@/components/FormatterContext";
import { Choice, type ChoiceOption } from "@/components/ui/Choice";
import { IconButton } from "@/components/ui/IconButton";
import { Heading, Text } from "@/components/ui/Text";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import type { ArrangementScope } from "@/domain/arranging/acceptArrangement";
import { addDays, type LocalDate } from "@/domain/dates";
import type { ArrangementState } from "./useArrangement";

type ArrangeHeaderProps = { state: ArrangementState; today: LocalDate; isManual: boolean };

/** The previewed date, and the choice of the days that the arrangement applies to. */
export function ArrangeHeader({ state, today, isManual }: ArrangeHeaderProps): ReactElement {
  const { formatDate } = useFormatter();
  const { date, scope } = state.arrangement;
  const weekdayName = formatDate(date, "weekdayLong");
  useAnnouncement(formatDate(date, "full"), { announcesOnMount: false });
  const scopeOptions: (ChoiceOption<ArrangementScope> & { hint: string })[] = [
    {
      value: "weekday",
      label: `Every ${formatDate(date, "weekdayShort")}`,
      hint: `For every ${weekdayName} from now on.`,
    },
    { value: "date", label: "This day", hint: `For ${formatDate(date, "full")} only.` },
    { value: "week", label: "All week", hint: "Plans all seven days, for every week from now on." },
  ];
  return (
    <>
      <View className="gap-4">
        <View className="flex-row items-center gap-8">
          <View className="flex-1">
            <Text variant="detail" color="faint">
              {date === today ? "Today" : formatDate(date, "short")}
            </Text>
            <Heading variant="title" aria-live="polite">{`Your ${weekdayName}`}</Heading>
          </View>
          <IconButton
            icon="chevron-left"
            label="Previous day"
            isDisabled={date === today}
            onPress={() => state.selectDate(addDays(date, -1))}
          />
          <IconButton
            icon="chevron-right"
            label="Next day"
            onPress={() => state.selectDate(addDays(date, 1))}
          />
        </View>
        <Text color="soft">
          {isManual ? "Tap anything to give it a time." : "Drag or tap anything to move it."} Meals and
          medication stay put.
        </Text>
      </View>
      <Choice
        label="Days this plan is for"
        isLabelHidden
        options={scopeOptions}
        hint={scopeOptions.find(({ value }) => value === scope)?.hint}
        value={scope}
        onChange={state.selectScope}
      />
    </>
  );
}
