import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { addDays, getWeekStart, listDates, type LocalDate } from "@/domain/dates";
import { useFormatter } from "./FormatterContext";
import { Text } from "./ui/Text";

type WeekStripProps = { selectedDate: LocalDate; today: LocalDate; onSelect: (date: LocalDate) => void };

function DayCell({
  date,
  selectedDate,
  today,
  onSelect,
}: WeekStripProps & { date: LocalDate }): ReactElement {
  const { formatDate } = useFormatter();
  const isSelected = date === selectedDate;
  const idleBackground = date < today ? "bg-tint" : "bg-page";
  const color = isSelected ? "on-spark" : "text";
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatDate(date, "full")}${date === today ? ", today" : ""}`}
      onPress={() => onSelect(date)}
      className={`flex-1 items-center gap-2 rounded-button pb-4 pt-8 active:opacity-70 ${isSelected ? "bg-spark" : idleBackground}`}
    >
      <Text variant="caption" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {formatDate(date, "weekdayShort")}
      </Text>
      <Text variant="strong" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {Number(date.slice(8))}
      </Text>
      <View
        className={`my-2 h-4 w-4 rounded-full ${isSelected ? "bg-on-spark" : "bg-action"} ${date === today ? "opacity-100" : "opacity-0"}`}
      />
    </Pressable>
  );
}

/** The seven days of the week that holds `selectedDate`. A dot marks today. */
export function WeekStrip(props: WeekStripProps): ReactElement {
  const weekStart = getWeekStart(props.selectedDate, useFormatter().firstWeekday);
  return (
    <View role="radiogroup" aria-label="Day" className="flex-row gap-4">
      {listDates(weekStart, addDays(weekStart, 6)).map((date) => (
        <DayCell key={date} date={date} {...props} />
      ))}
    </View>
  );
}
