import { createContext, use } from "react";
import { createFormatter, type Formatter } from "@/domain/formatter";

export const FormatterContext = createContext(
  createFormatter({ locale: "en-US", uses24HourClock: false, firstWeekday: 0, weightUnit: "lb" }),
);

/** Formats dates and times for the device's locale and the user's clock preference. */
export function useFormatter(): Formatter {
  return use(FormatterContext);
}
