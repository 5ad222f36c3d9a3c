import { lazy, Suspense, useState, type ReactElement } from "react";
import { Pressable } from "react-native";
import { formatTimezoneName } from "@/domain/timezoneName";
import { FieldFrame, getInputBoxClasses, type InputProps } from "./ui/FieldFrame";
import { Icon } from "./ui/Icon";
import { Text } from "./ui/Text";

// Loaded on demand, to keep the list of zones out of the first web chunk.
const TimezoneSheet = lazy(() => import("./TimezoneSheet"));

/** Chooses an IANA time zone from a searchable list. */
export function TimezoneField({ label, hint, error, value, onChange }: InputProps<string>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const timezoneName = formatTimezoneName(value);

  function selectTimezone(timezone: string): void {
    setIsOpen(false);
    if (timezone !== value) onChange(timezone);
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Pressable
        role="button"
        aria-label={`${label}: ${timezoneName}`}
        onPress={() => setIsOpen(true)}
        className={`${getInputBoxClasses(isOpen, error)} gap-8 px-12 active:opacity-70`}
      >
        <Text className="flex-1">{timezoneName}</Text>
        <Icon name="chevron-down" color="faint" />
      </Pressable>
      {isOpen && (
        <Suspense>
          <TimezoneSheet value={value} onSelect={selectTimezone} onClose={() => setIsOpen(false)} />
        </Suspense>
      )}
    </FieldFrame>
  );
}
