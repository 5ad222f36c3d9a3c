import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { useFormatter } from "@/components/FormatterContext";
import { TASK_KINDS } from "@/components/taskKinds";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { listDifferences, selectChanges } from "@/domain/coaching/assignmentDifferences";
import { previewAssignmentChange, type AssignmentPreview } from "@/domain/coaching/resolveDraft";
import { ASSIGNABLE_ELEMENT_TYPES, type MethodElement } from "@/domain/records/element";
import type { AssignmentChanges } from "@/domain/records/plan";
import { MAX_DRAFT_ITEM_COUNT, type AssignmentChange } from "@/domain/records/session";
import { formatFrequency, joinDetails } from "@/domain/text";
import { listRunningAssignments } from "@/domain/training/assignments";
import { sortByTitle } from "@/domain/sorting";
import { ElementPickerSheet } from "../training/ElementPickerSheet";
import { ChangeCard, UnresolvedCard } from "./ChangeCard";
import { PlanChangeSheet } from "./PlanChangeSheet";
import { upsertItem } from "./upsertItem";
import type { ReviewContext } from "./useDraftContext";

type PlanChangesSectionProps = {
  changes: AssignmentChange[];
  context: ReviewContext;
  onChange: (changes: AssignmentChange[]) => void;
};

export function PlanChangesSection({ changes, context, onChange }: PlanChangesSectionProps): ReactElement {
  const formatter = useFormatter();
  const [isPicking, setIsPicking] = useState(false);
  const [editedPreview, setEditedPreview] = useState<AssignmentPreview | null>(null);
  const unchangedAssignments = sortByTitle(listRunningAssignments(context.assignments, context.today)).filter(
    ({ id }) => !changes.some(({ elementId }) => elementId === id),
  );

  function removeChange(elementId: string): void {
    onChange(changes.filter((change) => change.elementId !== elementId));
  }

  function editPickedElement(element: MethodElement): void {
    const drafted = changes.find(({ elementId }) => elementId === element.id);
    const change = drafted ?? { elementId: element.id, changes: { active: true } };
    setEditedPreview(previewAssignmentChange(change, { ...context, elements: [element] }));
  }

  function saveChange({ base, isNew }: AssignmentPreview, values: AssignmentChanges): void {
    const change = { elementId: base.id, changes: selectChanges(base, values) };
    if (isNew || Object.keys(change.changes).length > 0) onChange(upsertItem(changes, change, "elementId"));
    else removeChange(base.id);
    setEditedPreview(null);
    setIsPicking(false);
  }

  function renderCard(change: AssignmentChange): ReactElement {
    const { elementId } = change;
    const preview = previewAssignmentChange(change, context);
    const removeThisChange = (): void => removeChange(elementId);
    if (!preview)
      return (
        <UnresolvedCard
          key={elementId}
          isLoading={context.loadingElementIds.includes(elementId)}
          onRemove={removeThisChange}
        />
      );
    const differences = listDifferences(preview, formatter);
    const existingSubtitle = differences.length === 0 ? "Already like this in the plan" : undefined;
    return (
      <ChangeCard
        key={elementId}
        title={preview.changed.title}
        subtitle={preview.isNew ? "New in the plan" : existingSubtitle}
        differences={differences}
        onEdit={() => setEditedPreview(preview)}
        onRemove={removeThisChange}
      />
    );
  }

  const editSheet = editedPreview && (
    <PlanChangeSheet
      preview={editedPreview}
      onSave={(values) => saveChange(editedPreview, values)}
      onClose={() => setEditedPreview(null)}
    />
  );
  return (
    <Section title="Plan">
      {changes.map(renderCard)}
      {changes.length < MAX_DRAFT_ITEM_COUNT && (
        <View>
          {unchangedAssignments.map((assignment) => (
            <Row
              key={assignment.id}
              icon={TASK_KINDS[assignment.kind].icon}
              title={assignment.title}
              subtitle={joinDetails(["No change", formatFrequency(assignment.frequencyPerDay)])}
              onPress={() => setEditedPreview({ base: assignment, changed: assignment, isNew: false })}
            />
          ))}
          <Button
            label="Add to the plan"
            icon="plus"
            variant="secondary"
            isCompact
            onPress={() => setIsPicking(true)}
          />
        </View>
      )}
      {isPicking ? (
        <ElementPickerSheet
          title="Add to the plan"
          types={ASSIGNABLE_ELEMENT_TYPES}
          onPick={editPickedElement}
          onClose={() => setIsPicking(false)}
        >
          {editSheet}
        </ElementPickerSheet>
      ) : (
        editSheet
      )}
    </Section>
  );
}
