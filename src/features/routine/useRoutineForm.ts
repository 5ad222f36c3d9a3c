import { goBack } from "@/components/navigation";
import { showToast } from "@/components/ui/Toast";
import { createId } from "@/data/ids";
import { useToday } from "@/device/clock";
import type { Dog } from "@/domain/records/dog";
import type { RoutineItem } from "@/domain/records/plan";
import type { Log } from "@/domain/records/task";
import { applyRoutineForm } from "@/domain/routine/applyRoutineForm";
import { createRoutineFormValues, type RoutineFormValues } from "@/domain/routine/routineForm";
import { createRoutineFormSchema } from "@/domain/routine/routineFormSchema";
import { useAppForm, type AppForm } from "../forms/useAppForm";
import { useEnsureCanEdit } from "../plan/useEnsureCanEdit";
import { saveRoutineItem } from "./saveRoutineItem";

/** A slot id has to be unique only within its item. */
const SLOT_ID_LENGTH = 8;

function createSlotId(): string {
  return createId().slice(0, SLOT_ID_LENGTH);
}

/** What an edit has to know of today, so that it brings back no dose that was given. */
type LoggedToday = { todayLogs: Log[]; isLateDoseGivenToday: boolean };

/** A form that starts from `original`, saves the result under its id and closes the screen. */
export function useRoutineForm(
  dog: Dog,
  original: RoutineItem,
  { todayLogs, isLateDoseGivenToday }: LoggedToday = { todayLogs: [], isLateDoseGivenToday: false },
): AppForm<RoutineFormValues> {
  const today = useToday(dog.timezone);
  const ensureCanEdit = useEnsureCanEdit(dog);
  return useAppForm({
    schema: createRoutineFormSchema(original, { today, isLateDoseGivenToday }),
    defaultValues: createRoutineFormValues(original, today),
    async onSubmit(values) {
      await ensureCanEdit();
      await saveRoutineItem(dog.id, applyRoutineForm(original, values, { today, todayLogs, createSlotId }));
      showToast({ message: "Saved to the plan." });
      goBack();
    },
  });
}
