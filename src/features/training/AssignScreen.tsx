import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { goBack } from "@/components/navigation";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { LoadState } from "@/components/ui/LoadState";
import { Screen } from "@/components/ui/Screen";
import { SearchField } from "@/components/ui/SearchField";
import { Sheet } from "@/components/ui/Sheet";
import { callServer } from "@/data/callServer";
import { useToday } from "@/device/clock";
import { assignElementsCallable } from "@/domain/callables/training";
import { combineStatuses } from "@/domain/loadStatus";
import type { Dog } from "@/domain/records/dog";
import { ASSIGNABLE_ELEMENT_TYPES } from "@/domain/records/element";
import { routes } from "@/domain/routes";
import {
  countRunningExercises,
  DEFAULT_ASSIGNMENT_SCHEDULE,
  listRunningAssignments,
} from "@/domain/training/assignments";
import { DogRoute } from "../dogs/DogRoute";
import { DiscardGuard } from "../forms/DiscardGuard";
import { useAppForm } from "../forms/useAppForm";
import { StarterLibraryButton } from "../methodology/StarterLibraryButton";
import { ElementChecklist } from "./ElementChecklist";
import { ScheduledElementList } from "./ScheduledElementList";
import { ShortPlanNote } from "./ShortPlanNote";
import { useAssignments } from "./useAssignments";
import { useElementSearch } from "./useElementSearch";

const TITLE = "Assign exercises";

const selectionSchema = assignElementsCallable.input.omit({ dogId: true });

function openNewActivity(): void {
  router.push(routes.newElement("activity"));
}

function EmptyMethodology(): ReactElement {
  return (
    <>
      <EmptyState
        icon="book-open-variant"
        message="No exercises to assign yet. Start with ours, or add your own."
      />
      <StarterLibraryButton variant="primary" />
      <Button label="Write an activity" variant="secondary" onPress={openNewActivity} />
      <Button label="Import a handout" variant="plain" onPress={() => router.push(routes.importHandout)} />
    </>
  );
}

function AssignForm({ dog }: { dog: Dog }): ReactElement {
  const backHref = routes.dogTraining(dog.id);
  const today = useToday(dog.timezone);
  const [searchText, setSearchText] = useState("");
  const [isScheduling, setIsScheduling] = useState(false);
  const search = useElementSearch(ASSIGNABLE_ELEMENT_TYPES, searchText);
  const assignments = useAssignments(dog.id);
  const form = useAppForm({
    schema: selectionSchema,
    defaultValues: { assignments: [] },
    async onSubmit(values) {
      await callServer(assignElementsCallable, { dogId: dog.id, ...values });
      setIsScheduling(false);
      goBack(backHref);
    },
  });
  const { field: selection, fieldState } = useController({ control: form.control, name: "assignments" });

  const status = combineStatuses(search, assignments);
  if (status !== "ready" || search.elements.length === 0) {
    return (
      <Screen title={TITLE} backHref={backHref}>
        {status === "ready" ? <EmptyMethodology /> : <LoadState status={status} />}
      </Screen>
    );
  }

  const selectedIds = selection.value.map((entry) => entry.elementId);
  const assignedIds = listRunningAssignments(assignments.data, today).map(({ id }) => id);
  const addedExercises = search.elements.filter(
    ({ id, type }) => type === "activity" && selectedIds.includes(id) && !assignedIds.includes(id),
  );

  function toggleElement(elementId: string): void {
    selection.onChange(
      selectedIds.includes(elementId)
        ? selection.value.filter((entry) => entry.elementId !== elementId)
        : [...selection.value, { ...DEFAULT_ASSIGNMENT_SCHEDULE, elementId }],
    );
  }

  const sheetFooter = (
    <>
      <ErrorBanner message={fieldState.error?.message ?? form.submitError} />
      <Button label="Add to the plan" isBusy={form.isSubmitting} onPress={form.submit} />
    </>
  );
  return (
    <Screen
      title={TITLE}
      backHref={backHref}
      isScrollable={false}
      headerAction={
        <IconButton icon="plus" label="Write an activity" variant="plain" onPress={openNewActivity} />
      }
      footer={
        selectedIds.length > 0 && (
          <Button label={`Continue with ${selectedIds.length}`} onPress={() => setIsScheduling(true)} />
        )
      }
    >
      <View className="px-16 pb-8">
        <SearchField label="Search your methodology" value={searchText} onChange={setSearchText} />
      </View>
      <ElementChecklist
        search={search}
        selectedIds={selectedIds}
        assignedIds={assignedIds}
        onToggle={toggleElement}
      />
      {isScheduling && (
        <Sheet
          title="Set the schedule"
          onClose={() => {
            if (!form.isSubmitting) setIsScheduling(false);
          }}
          footer={sheetFooter}
        >
          <ShortPlanNote
            exerciseCount={countRunningExercises(assignments.data, today) + addedExercises.length}
          />
          <ScheduledElementList
            elements={search.elements}
            value={selection.value}
            onChange={selection.onChange}
            initialExpandedId={selectedIds[0]}
          />
        </Sheet>
      )}
      <DiscardGuard hasUnsavedChanges={form.hasUnsavedChanges} />
    </Screen>
  );
}

export function AssignScreen(): ReactElement {
  return (
    <DogRoute title={TITLE} access="coach">
      {(dog) => <AssignForm dog={dog} />}
    </DogRoute>
  );
}
