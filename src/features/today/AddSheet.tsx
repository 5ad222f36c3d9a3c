import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { QUICK_ENTRY_KINDS, TASK_KINDS } from "@/components/taskKinds";
import type { LocalDate } from "@/domain/dates";
import type { Dog } from "@/domain/records/dog";
import { quickEntryKindSchema, type QuickEntryKind } from "@/domain/records/task";
import { routes } from "@/domain/routes";
import { useCurrentUser } from "../account/CurrentUserContext";
import { FormSheet } from "../forms/FormContainers";
import { QuickEntryFields, useQuickEntryForm } from "../tasks/quickEntryForm";
import { TileMenu } from "./TileMenu";

const REPEATING_KINDS = ["meal", "walk", "medication", "management"] as const;

type AddSheetProps = { dog: Dog; date: LocalDate; today: LocalDate; onClose: () => void };

/** Offers plan items to the owner, and quick entries to everyone unless `date` is in the future. */
export function AddSheet({ dog, date, today, onClose }: AddSheetProps): ReactElement {
  const isOwner = useCurrentUser().userId === dog.ownerId;
  // An open entry keeps its date across midnight.
  const [entryDate] = useState(date);
  const form = useQuickEntryForm({ dog, date: entryDate, onSaved: onClose });
  const [entryKind, setEntryKind] = useState<QuickEntryKind | null>(null);
  const isMenuShown = entryKind === null;
  // A plan change does not affect past days.
  const oneOffDate = date > today ? date : today;

  function openPlanForm(href: string): void {
    onClose();
    router.push(href);
  }

  function startQuickEntry(kind: QuickEntryKind): void {
    form.reset({ ...form.getValues(), kind });
    setEntryKind(kind);
  }

  const planOptions = [
    ...REPEATING_KINDS.map((kind) => ({
      ...TASK_KINDS[kind],
      onPress: () => openPlanForm(routes.newRoutineItem(dog.id, kind)),
    })),
    {
      ...TASK_KINDS.custom,
      label: "One-off task",
      onPress: () => openPlanForm(routes.newRoutineItem(dog.id, "custom", oneOffDate)),
    },
  ];
  const entryOptions = quickEntryKindSchema.options.map((kind) => ({
    ...QUICK_ENTRY_KINDS[kind],
    onPress: () => startQuickEntry(kind),
  }));

  return (
    <FormSheet
      title={isMenuShown ? "Add" : QUICK_ENTRY_KINDS[entryKind].label}
      form={form}
      submitLabel="Save"
      isSubmitHidden={isMenuShown}
      onClose={onClose}
    >
      {isMenuShown && isOwner && <TileMenu title="To the plan" options={planOptions} />}
      {isMenuShown && date <= today && <TileMenu title="Something that happened" options={entryOptions} />}
      {!isMenuShown && <QuickEntryFields form={form} dog={dog} />}
    </FormSheet>
  );
}
