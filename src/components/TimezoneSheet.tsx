import { useMemo, useState, type ReactElement } from "react";
import { View } from "react-native";
import { joinDetails } from "@/domain/text";
import { formatTimezoneName } from "@/domain/timezoneName";
import { findTimezoneRegion, searchTimezones } from "@/domain/timezones";
import { useFormatter } from "./FormatterContext";
import { EmptyState } from "./ui/EmptyState";
import { Row } from "./ui/Row";
import { SearchField } from "./ui/SearchField";
import { Sheet } from "./ui/Sheet";

const SUGGESTED_TIMEZONES = [
  "America/Los_Angeles",
  "America/Denver",
  "America/Chicago",
  "America/New_York",
  "Europe/London",
  "Europe/Berlin",
  "Australia/Sydney",
];

type TimezoneSheetProps = { value: string; onSelect: (timezone: string) => void; onClose: () => void };

export default function TimezoneSheet({ value, onSelect, onClose }: TimezoneSheetProps): ReactElement {
  const { formatEpochTime } = useFormatter();
  const [openedAt] = useState(Date.now);
  const [searchText, setSearchText] = useState("");
  const timezones = useMemo(
    () => (searchText.trim() ? searchTimezones(searchText) : [...new Set([value, ...SUGGESTED_TIMEZONES])]),
    [searchText, value],
  );
  return (
    <Sheet title="Choose a time zone" onClose={onClose}>
      <SearchField label="Search by city or country" value={searchText} onChange={setSearchText} />
      {timezones.length === 0 ? (
        <EmptyState icon="earth" message="No match. Try your country or the nearest large city." />
      ) : (
        <View role="radiogroup" aria-label="Time zones">
          {timezones.map((timezone) => (
            <Row
              key={timezone}
              role="radio"
              isSelected={timezone === value}
              title={formatTimezoneName(timezone)}
              subtitle={joinDetails([formatEpochTime(openedAt, timezone), findTimezoneRegion(timezone)])}
              onPress={() => onSelect(timezone)}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}
