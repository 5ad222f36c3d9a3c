import type { LocaleSettings } from "../formatter";

export type WeightUnit = LocaleSettings["weightUnit"];

const KILOGRAMS_PER_UNIT: Record<WeightUnit, number> = { kg: 1, lb: 0.45359237 };

const WEIGHT_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)\s*(?:(kgs?|kilos?|kilograms?)|(lbs?|pounds?))?\.?$/;

/**
 * Parses "12.5", "12,5" or "27 lb" into kilograms, to the gram. A unit in `text` overrides `defaultUnit`.
 * Returns null when `text` is not a weight.
 */
export function parseTypedWeightKg(text: string, defaultUnit: WeightUnit): number | null {
  const match = WEIGHT_PATTERN.exec(text.normalize("NFKC").trim().toLowerCase());
  if (!match) return null;
  const [, amountText = "", kilogramSuffix, poundSuffix] = match;
  let unit = defaultUnit;
  if (kilogramSuffix) unit = "kg";
  if (poundSuffix) unit = "lb";
  return Number((Number(amountText.replace(",", ".")) * KILOGRAMS_PER_UNIT[unit]).toFixed(3));
}

/** Formats `weightKg` as a number in the device's unit, without the unit's name. */
export function formatWeightAmount(
  weightKg: number,
  { locale, weightUnit }: Pick<LocaleSettings, "locale" | "weightUnit">,
): string {
  const amount = Number((weightKg / KILOGRAMS_PER_UNIT[weightUnit]).toFixed(2));
  // Only the separator is localized, because `parseTypedWeightKg` reads the result back.
  const usesDecimalComma = (0.5).toLocaleString(locale).includes(",");
  return usesDecimalComma ? String(amount).replace(".", ",") : String(amount);
}
