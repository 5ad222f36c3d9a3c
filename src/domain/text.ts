/** Formats "1 day" or "3 days". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Formats "5 min", with a no-break space so that a line never ends between the two. */
export function formatDuration(durationMin: number): string {
  return `${durationMin}\u00A0min`;
}

export function getFirstName(displayName: string): string {
  return displayName.trim().split(/\s+/)[0] ?? displayName;
}

/** Joins the non-empty parts of a subtitle: "07:30 · Done by Sam". */
export function joinDetails(parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(" · ");
}

export function formatFrequency(frequencyPerDay: number): string {
  if (frequencyPerDay === 1) return "Once a day";
  return frequencyPerDay === 2 ? "Twice a day" : `${frequencyPerDay} times a day`;
}
