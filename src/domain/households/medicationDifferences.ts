import { addDays, listDates, type LocalDate } from "../dates";
import { isDueOn } from "../day/recurrence";
import type { RoutineItem } from "../records/plan";
import { normalizeSearchText } from "../typedInput";

/** Covers the longest interval that a medication can have. */
const COMPARED_DAY_COUNT = 366;

type MedicationPair = { trainerItem: RoutineItem; ownerItem: RoutineItem | null };

/** Makes "20 mg" equal to "20mg". */
function normalizeText(text: string | null): string {
  return normalizeSearchText(text ?? "").replace(/(\d) (?=[a-z])/g, "$1");
}

/** Two items have the same signature when they ask for the same doses from `today` on. */
function getDoseSignature(item: RoutineItem, today: LocalDate): string {
  const dueDates = listDates(today, addDays(today, COMPARED_DAY_COUNT)).filter((date) => isDueOn(item, date));
  return JSON.stringify([normalizeText(item.dose), item.slots.map((slot) => slot.time).sort(), dueDates]);
}

function listCurrentMedications(items: RoutineItem[], today: LocalDate): RoutineItem[] {
  return items.filter((item) => item.kind === "medication" && (item.endDate ?? today) >= today);
}

/** The trainer's current medications that the owner's list lacks or has with another dose or schedule. */
export function listMedicationDifferences(
  trainerItems: RoutineItem[],
  ownerItems: RoutineItem[],
  today: LocalDate,
): MedicationPair[] {
  const ownerMedications = listCurrentMedications(ownerItems, today);
  return listCurrentMedications(trainerItems, today).flatMap((trainerItem) => {
    const sameTitleItems = ownerMedications.filter(
      (item) => normalizeText(item.title) === normalizeText(trainerItem.title),
    );
    const signature = getDoseSignature(trainerItem, today);
    if (sameTitleItems.some((item) => getDoseSignature(item, today) === signature)) return [];
    return [{ trainerItem, ownerItem: sameTitleItems[0] ?? null }];
  });
}
