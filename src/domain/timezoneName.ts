/** Formats "America/New_York" as "New York". */
export function formatTimezoneName(timezone: string): string {
  const [, sign, hours] = /^Etc\/GMT([+-])(\d+)$/.exec(timezone) ?? [];
  // The sign of an Etc/GMT name is the inverse of its UTC offset.
  if (hours) return hours === "0" ? "UTC" : `UTC${sign === "+" ? "-" : "+"}${hours}`;
  return timezone.slice(timezone.lastIndexOf("/") + 1).replaceAll("_", " ");
}
