import { isValidTimezone } from "./dates";
// The zones and regions of the IANA time zone database's zone.tab (public domain). Hermes cannot list them.
import regionsByTimezone from "./timezoneRegions.json";
import { matchesSearch } from "./typedInput";

const MAX_MATCH_COUNT = 30;

const regions: Record<string, string> = regionsByTimezone;

export function findTimezoneRegion(timezone: string): string | undefined {
  return regions[timezone];
}

/** Matches the city and the region, and omits zones that this runtime does not support. */
export function searchTimezones(searchText: string): string[] {
  return Object.keys(regions)
    .filter((timezone) => {
      const city = timezone.slice(timezone.indexOf("/") + 1);
      return matchesSearch(searchText.includes("/") ? timezone : `${city} ${regions[timezone]}`, searchText);
    })
    .slice(0, MAX_MATCH_COUNT)
    .filter(isValidTimezone);
}
