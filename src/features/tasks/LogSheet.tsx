import type { ReactElement } from "react";
import { useFormatter } from "@/components/FormatterContext";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { hideToast } from "@/components/ui/Toast";
import { useNowMs } from "@/device/clock";
import { getDefaultDoneAt } from "@/domain/day/doneAt";
import type { DayTask } from "@/domain/day/doses";
import { isCompleted } from "@/domain/day/foldLogs";
import { createLogFormSchema, createLogFormValues, getReusableInput } from "@/domain/day/logForm";
import { formatLogStatusWithTime, formatTaskTitle } from "@/domain/day/taskText";
import type { Dog } from "@/domain/records/dog";
import type { Plan } from "@/domain/records/plan";
import type { Log, LogInput } from "@/domain/records/task";
import { useCurrentUser } from "../account/CurrentUserContext";
import { usePlan } from "../dogs/usePlan";
import { FormSheet } from "../forms/FormContainers";
import { showErrorToast } from "../forms/useAction";
import { useAppForm } from "../forms/useAppForm";
import { LogFields } from "./LogFields";
import { useLogActions } from "./useLogActions";

type LogSheetProps = {
  dog: Dog;
  /** The live task, so that a log that arrives while the sheet is open is shown before saving. */
  task: DayTask;
  /** Fills in the form, which otherwise starts from the user's own latest log of the task. */
  initialInput?: Partial<LogInput>;
  onClose: () => void;
  /** Runs in place of `onClose` after saving. */
  onSaved?: () => void;
};

function createDefaultInput(task: DayTask, plan: Plan, doneAt: number): LogInput {
  const exercise = plan.assignments.find(({ id, kind }) => id === task.assignmentId && kind === "exercise");
  return {
    status: "done",
    note: "",
    durationMin: task.durationMin,
    outcome: null,
    isFlagged: false,
    stepIndex: exercise?.currentStepIndex ?? null,
    doneAt,
  };
}

/** Adds a log with details, after showing who has already logged the task and when. */
export function LogSheet({
  dog,
  task,
  initialInput,
  onClose,
  onSaved = onClose,
}: LogSheetProps): ReactElement {
  const { userId } = useCurrentUser();
  const formatter = useFormatter();
  const nowMs = useNowMs();
  const { data: plan } = usePlan(dog.id);
  const { saveLog, undoLog } = useLogActions(dog);
  const { timezone } = dog;
  const { effectiveLog } = task;
  const ownLog = task.activeLogs.findLast((log) => log.authorId === userId);
  const defaultInput = createDefaultInput(task, plan, getDefaultDoneAt(task, nowMs, timezone));
  const form = useAppForm({
    schema: createLogFormSchema({ taskDate: task.date, timezone, nowMs }),
    defaultValues: createLogFormValues(
      { ...defaultInput, ...(ownLog ? getReusableInput(ownLog, initialInput) : initialInput) },
      timezone,
    ),
    async onSubmit(input) {
      await saveLog(task, input);
      onSaved();
    },
  });
  const isDoseGiven = task.kind === "medication" && isCompleted(task);

  function undoAndClose(log: Log): void {
    hideToast();
    undoLog(log, task.logs).catch(showErrorToast);
    onClose();
  }

  return (
    <FormSheet
      title={formatTaskTitle(task)}
      form={form}
      submitLabel={isDoseGiven && !ownLog ? "Log it anyway" : "Save"}
      onClose={onClose}
    >
      {effectiveLog && (
        <Banner
          tone={isDoseGiven ? "caution" : "neutral"}
          message={`${isDoseGiven ? "This dose is already logged. " : ""}${formatLogStatusWithTime(effectiveLog, { formatter, timezone })}.`}
          action={
            effectiveLog.authorId === userId && (
              <Button
                label="Undo my log"
                variant="plain"
                isCompact
                onPress={() => undoAndClose(effectiveLog)}
              />
            )
          }
        />
      )}
      <LogFields form={form} dog={dog} task={task} replacesNote={Boolean(ownLog?.note)} />
    </FormSheet>
  );
}
