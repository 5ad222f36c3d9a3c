import type { ReactElement } from "react";
import { useFormatter } from "../FormatterContext";
import { MultiChoice } from "./Choice";
import type { InputProps } from "./FieldFrame";

/** Shows the days in the device's order and stores them as 0 (Sunday) to 6. */
export function WeekdayField(props: InputProps<number[]>): ReactElement {
  const { orderedWeekdays, formatWeekday } = useFormatter();
  const options = orderedWeekdays.map((weekday) => ({
    value: weekday,
    label: formatWeekday(weekday, "weekdayShort"),
    accessibilityLabel: formatWeekday(weekday, "weekdayLong"),
  }));
  return <MultiChoice {...props} options={options} />;
}
