import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { goBack } from "@/components/navigation";
import { TASK_KINDS } from "@/components/taskKinds";
import { IconButton } from "@/components/ui/IconButton";
import { useQuery } from "@/data/useQuery";
import { deleteRecord } from "@/data/writes";
import { useToday } from "@/device/clock";
import { collections } from "@/domain/collections";
import { isCompleted } from "@/domain/day/foldLogs";
import { queryLogs } from "@/domain/queries/day";
import type { Dog } from "@/domain/records/dog";
import type { RoutineItem } from "@/domain/records/plan";
import { DogRoute } from "../dogs/DogRoute";
import { usePlan } from "../dogs/usePlan";
import { ConfirmSheet } from "../forms/ConfirmSheet";
import { FormScreen } from "../forms/FormContainers";
import { useEnsureCanEdit } from "../plan/useEnsureCanEdit";
import { NotInPlanScreen } from "../tasks/NotInPlanScreen";
import { useLateDoses } from "../tasks/useCarriedOverDoses";
import { RoutineItemFields } from "./RoutineItemFields";
import { useRoutineForm } from "./useRoutineForm";

const FALLBACK_TITLE = "Edit the plan";

function EditItemForm({ dog, item }: { dog: Dog; item: RoutineItem }): ReactElement {
  const today = useToday(dog.timezone);
  const { data: todayLogs } = useQuery(queryLogs(dog.id, today), { keepOffline: true });
  const lateDoses = useLateDoses(dog, item.kind === "medication" ? [item] : []);
  const form = useRoutineForm(dog, item, { todayLogs, isLateDoseGivenToday: lateDoses.some(isCompleted) });
  const ensureCanEdit = useEnsureCanEdit(dog);
  const [isDeleting, setIsDeleting] = useState(false);

  async function deleteItem(): Promise<void> {
    await ensureCanEdit();
    await deleteRecord(collections.routineItems(dog.id), item.id, `Deleting ${item.title}`);
    goBack();
  }

  return (
    <FormScreen
      title={`Edit ${TASK_KINDS[item.kind].label.toLowerCase()}`}
      // Deleting closes the screen without the question about unsaved changes.
      form={{ ...form, hasUnsavedChanges: form.hasUnsavedChanges && !isDeleting }}
      submitLabel="Save"
      headerAction={
        <IconButton
          icon="trash-can-outline"
          variant="plain"
          label={`Delete ${item.title}`}
          onPress={() => setIsDeleting(true)}
        />
      }
    >
      <RoutineItemFields form={form} original={item} today={today} />
      {isDeleting && (
        <ConfirmSheet
          title={`Delete ${item.title}?`}
          message="It leaves the list from today on. Everything already logged stays."
          confirmLabel="Delete"
          isDestructive
          onConfirm={deleteItem}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </FormScreen>
  );
}

function EditItem({ dog }: { dog: Dog }): ReactElement {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  const { data: plan, status } = usePlan(dog.id);
  const item = plan.routineItems.find(({ id }) => id === itemId);
  if (item) return <EditItemForm key={item.id} dog={dog} item={item} />;
  return <NotInPlanScreen title={FALLBACK_TITLE} status={status} />;
}

export function EditRoutineItemScreen(): ReactElement {
  return (
    <DogRoute title={FALLBACK_TITLE} access="owner">
      {(dog) => <EditItem dog={dog} />}
    </DogRoute>
  );
}
