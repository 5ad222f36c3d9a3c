import { getCalendars, useCalendars, useLocales } from "expo-localization";
import { useMemo } from "react";
import { isValidTimezone } from "@/domain/dates";
import type { LocaleSettings } from "@/domain/formatter";

export function getDeviceTimezone(): string {
  const { timeZone } = getCalendars()[0];
  return timeZone && isValidTimezone(timeZone) ? timeZone : "UTC";
}

export function useDeviceLocaleSettings(): LocaleSettings {
  const [{ languageTag, measurementSystem, regionCode }] = useLocales();
  const [{ uses24hourClock, firstWeekday }] = useCalendars();
  // A browser reports none of the last three settings, so they follow its language and region.
  return useMemo(() => {
    const isUnitedStates = regionCode === "US";
    return {
      locale: languageTag,
      uses24HourClock:
        uses24hourClock ??
        !new Intl.DateTimeFormat(languageTag, { hour: "numeric" }).resolvedOptions().hour12,
      // expo-localization numbers Sunday as 1.
      firstWeekday: (firstWeekday ?? (isUnitedStates ? 1 : 2)) - 1,
      weightUnit: (measurementSystem ? measurementSystem === "us" : isUnitedStates) ? "lb" : "kg",
    };
  }, [languageTag, measurementSystem, regionCode, uses24hourClock, firstWeekday]);
}
