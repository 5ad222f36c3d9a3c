import type { TextColor } from "./Text";

export type Tone = "neutral" | "good" | "spark" | "action" | "page" | "caution" | "danger";

/** Background and foreground pairs that meet the 4.5 contrast ratio in both color schemes. */
export const TONES: Record<Tone, { background: string; color: TextColor }> = {
  neutral: { background: "bg-well", color: "soft" },
  good: { background: "bg-tint", color: "action" },
  spark: { background: "bg-spark", color: "on-spark" },
  action: { background: "bg-action", color: "on-action" },
  page: { background: "bg-page", color: "action" },
  caution: { background: "bg-caution-ground", color: "caution" },
  danger: { background: "bg-danger-ground", color: "danger" },
};
