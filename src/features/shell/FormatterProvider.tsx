import { useMemo, type PropsWithChildren, type ReactElement } from "react";
import { FormatterContext } from "@/components/FormatterContext";
import { useDeviceLocaleSettings } from "@/device/locale";
import { createFormatter } from "@/domain/formatter";
import type { Profile } from "@/domain/records/user";

export function FormatterProvider({
  clockFormat,
  children,
}: PropsWithChildren<Pick<Profile, "clockFormat">>): ReactElement {
  const deviceSettings = useDeviceLocaleSettings();
  const formatter = useMemo(
    () =>
      createFormatter(
        clockFormat === "device"
          ? deviceSettings
          : { ...deviceSettings, uses24HourClock: clockFormat === "24" },
      ),
    [deviceSettings, clockFormat],
  );
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}
