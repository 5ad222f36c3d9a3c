import escapeHtml from "escape-html";

/** HTML source that is safe to insert as it is. */
export type Markup = { source: string };

type Interpolation = Markup | string | number | false | null | undefined | Interpolation[];

function renderInterpolation(value: Interpolation): string {
  if (value === false || value === null || value === undefined) return "";
  if (Array.isArray(value)) return value.map(renderInterpolation).join("");
  return typeof value === "object" ? value.source : escapeHtml(String(value));
}

/** A template tag that escapes every interpolated string, so that users' text stays text. */
export function html(strings: TemplateStringsArray, ...values: Interpolation[]): Markup {
  return { source: strings.map((text, index) => text + renderInterpolation(values[index])).join("") };
}
