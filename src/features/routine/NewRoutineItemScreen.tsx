import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { TASK_KINDS } from "@/components/taskKinds";
import { Choice } from "@/components/ui/Choice";
import { LoadState } from "@/components/ui/LoadState";
import { Screen } from "@/components/ui/Screen";
import { createId } from "@/data/ids";
import { useToday } from "@/device/clock";
import { parseUpcomingDate } from "@/domain/routine/upcomingDate";
import type { Dog } from "@/domain/records/dog";
import { routineItemSchema, type RoutineItem } from "@/domain/records/plan";
import { choosePreset, createDailyItem, type RoutineKind } from "@/domain/routine/routineDefaults";
import { changeFormKind } from "@/domain/routine/routineForm";
import { DogRoute } from "../dogs/DogRoute";
import { usePlan } from "../dogs/usePlan";
import { Field } from "../forms/Field";
import { FormScreen } from "../forms/FormContainers";
import { RoutineItemFields } from "./RoutineItemFields";
import { useRoutineForm } from "./useRoutineForm";

const TITLE = "Add to the plan";

const kindSchema = routineItemSchema.shape.kind;
const KIND_OPTIONS = kindSchema.options.map((kind) => ({ value: kind, label: TASK_KINDS[kind].label }));

function NewItemForm({ dog, existingItems }: { dog: Dog; existingItems: RoutineItem[] }): ReactElement {
  const params = useLocalSearchParams<{ kind?: string; date?: string }>();
  const today = useToday(dog.timezone);
  const [itemId] = useState(createId);

  function createDefaultItem(kind: RoutineKind): RoutineItem {
    const item = createDailyItem(itemId, choosePreset(kind, existingItems), today);
    if (params.date === undefined) return item;
    const date = parseUpcomingDate(params.date, today);
    return { ...item, recurrence: { type: "once" }, startDate: date, endDate: date };
  }

  const [defaultItem, setDefaultItem] = useState(() =>
    createDefaultItem(kindSchema.catch("meal").parse(params.kind)),
  );
  const form = useRoutineForm(dog, defaultItem);

  function changeKind(kind: RoutineKind): void {
    const nextDefaultItem = createDefaultItem(kind);
    setDefaultItem(nextDefaultItem);
    form.reset(changeFormKind(form.getValues(), defaultItem, nextDefaultItem), {
      keepDefaultValues: form.hasUnsavedChanges,
    });
  }

  return (
    <FormScreen title={TITLE} form={form} submitLabel="Save">
      <Field form={form} name="kind">
        {({ value }) => (
          <Choice label="What is it?" options={KIND_OPTIONS} value={value} onChange={changeKind} />
        )}
      </Field>
      <RoutineItemFields form={form} original={defaultItem} today={today} />
    </FormScreen>
  );
}

function NewItem({ dog }: { dog: Dog }): ReactElement {
  const { data: plan, status } = usePlan(dog.id);
  // The plan only improves the defaults, so the form also opens when it cannot be loaded.
  if (status !== "loading") return <NewItemForm dog={dog} existingItems={plan.routineItems} />;
  return (
    <Screen title={TITLE}>
      <LoadState status={status} />
    </Screen>
  );
}

export function NewRoutineItemScreen(): ReactElement {
  return (
    <DogRoute title={TITLE} access="owner">
      {(dog) => <NewItem dog={dog} />}
    </DogRoute>
  );
}
