import { useState, type ReactElement } from "react";
import { goBack } from "@/components/navigation";
import { Banner } from "@/components/ui/Banner";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { LoadState } from "@/components/ui/LoadState";
import { Screen } from "@/components/ui/Screen";
import { TextField } from "@/components/ui/TextField";
import { showToast } from "@/components/ui/Toast";
import { createId } from "@/data/ids";
import { deleteRecord, saveRecord } from "@/data/writes";
import { collections } from "@/domain/collections";
import { combineStatuses, type LoadStatus } from "@/domain/loadStatus";
import type { MethodElement } from "@/domain/records/element";
import { routes } from "@/domain/routes";
import { programContentSchema, type ProgramContent } from "@/domain/training/programs";
import { useCurrentUser } from "../account/CurrentUserContext";
import { ConfirmSheet } from "../forms/ConfirmSheet";
import { Field } from "../forms/Field";
import { FormScreen } from "../forms/FormContainers";
import { useAppForm } from "../forms/useAppForm";
import { ProgramAssignmentsField } from "./ProgramAssignmentsField";
import { ProgramMilestonesField } from "./ProgramMilestonesField";
import { describeMissingElements } from "./programText";
import { useProgramElements } from "./useProgramElements";

type ProgramFormProps = {
  title: string;
  /** Omit for a new program. */
  savedProgramId?: string;
  content: ProgramContent;
  elements: MethodElement[];
};

function ProgramForm({ title, savedProgramId, content, elements }: ProgramFormProps): ReactElement {
  const collection = collections.programs(useCurrentUser().userId);
  const [programId] = useState(() => savedProgramId ?? createId());
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const assignments = content.assignments.filter(({ elementId }) =>
    elements.some((element) => element.id === elementId),
  );
  const missingCount = content.assignments.length - assignments.length;
  const form = useAppForm({
    schema: programContentSchema,
    defaultValues: { title: content.title, assignments, milestones: content.milestones },
    async onSubmit(values) {
      await saveRecord(
        collection,
        { ...values, id: programId, updatedAt: Date.now() },
        `The program ${values.title}`,
      );
      showToast({ message: "Program saved." });
      goBack(routes.programs);
    },
  });

  async function deleteProgram(): Promise<void> {
    await deleteRecord(collection, programId, `Deleting the program ${content.title}`);
    goBack(routes.programs);
  }

  return (
    <FormScreen
      title={title}
      backHref={routes.programs}
      // Deleting closes the screen without the question about unsaved changes.
      form={{ ...form, hasUnsavedChanges: form.hasUnsavedChanges && !isConfirmingDeletion }}
      submitLabel="Save program"
      headerAction={
        savedProgramId !== undefined && (
          <IconButton
            icon="trash-can-outline"
            label="Delete program"
            variant="plain"
            onPress={() => setIsConfirmingDeletion(true)}
          />
        )
      }
    >
      {missingCount > 0 && <Banner message={describeMissingElements(missingCount)} />}
      <Field form={form} name="title">
        {(input) => <TextField label="Title" placeholder="Puppy foundations" {...input} />}
      </Field>
      <Field form={form} name="assignments">
        {(input) => <ProgramAssignmentsField label="Exercises" {...input} />}
      </Field>
      <Field form={form} name="milestones">
        {(input) => <ProgramMilestonesField label="Milestones" {...input} />}
      </Field>
      {isConfirmingDeletion && (
        <ConfirmSheet
          title="Delete this program?"
          message="Dogs that already have it keep their exercises and milestones."
          confirmLabel="Delete"
          isDestructive
          onConfirm={deleteProgram}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </FormScreen>
  );
}

type ProgramEditorProps = Pick<ProgramFormProps, "title" | "savedProgramId"> & {
  /** Undefined when the program does not exist. */
  content: ProgramContent | undefined;
  status: LoadStatus;
};

/** Shows the program form once its `content` and the elements that it refers to have loaded. */
export function ProgramEditor({
  content,
  status: contentStatus,
  ...formProps
}: ProgramEditorProps): ReactElement {
  const programElements = useProgramElements(content?.assignments ?? []);
  const status = combineStatuses(programElements, { status: contentStatus });
  if (status === "ready" && content)
    return <ProgramForm {...formProps} content={content} elements={programElements.elements} />;
  return (
    <Screen title={formProps.title} backHref={routes.programs}>
      <LoadState status={status} />
      {status === "ready" && <EmptyState icon="playlist-remove" message="This program was deleted." />}
    </Screen>
  );
}
