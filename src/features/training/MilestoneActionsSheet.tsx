import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button, type ButtonProps } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { LiveText } from "@/components/ui/LiveText";
import { callServer } from "@/data/callServer";
import {
  deleteMilestoneCallable,
  moveMilestoneCallable,
  saveMilestoneCallable,
  tickMilestoneCallable,
} from "@/domain/callables/training";
import type { Milestone } from "@/domain/records/progress";
import { joinDetails } from "@/domain/text";
import { formatTargets } from "@/domain/training/milestones";
import { ConfirmSheet } from "../forms/ConfirmSheet";
import { useAction } from "../forms/useAction";
import { MilestoneGoalSheet } from "./MilestoneGoalSheet";

const MOVE_BUTTON_PROPS: Partial<ButtonProps> = { variant: "secondary", className: "grow" };

type MilestoneActionsSheetProps = {
  dogId: string;
  milestone: Milestone;
  index: number;
  milestoneCount: number;
  onClose: () => void;
};

export function MilestoneActionsSheet({
  dogId,
  milestone,
  index,
  milestoneCount,
  onClose,
}: MilestoneActionsSheetProps): ReactElement {
  const [nestedSheet, setNestedSheet] = useState<"edit" | "delete" | null>(null);
  const ids = { dogId, milestoneId: milestone.id };
  const reachedToggle = useAction(() =>
    callServer(tickMilestoneCallable, { ...ids, isTicked: !milestone.isTicked }).then(onClose),
  );
  const moveUp = useAction(() => callServer(moveMilestoneCallable, { ...ids, targetIndex: index - 1 }));
  const moveDown = useAction(() => callServer(moveMilestoneCallable, { ...ids, targetIndex: index + 1 }));
  const isMetByLevels = milestone.metAt !== null && !milestone.isTicked;

  return (
    <Sheet title={milestone.title} onClose={onClose}>
      <LiveText color="soft">
        {joinDetails([`Milestone ${index + 1} of ${milestoneCount}`, formatTargets(milestone)])}
      </LiveText>
      <ErrorBanner message={reachedToggle.error ?? moveUp.error ?? moveDown.error} />
      <View className="gap-8">
        {!isMetByLevels && (
          <Button
            label={milestone.isTicked ? "Mark as not reached yet" : "Mark as reached"}
            icon={milestone.isTicked ? "undo" : "check"}
            isBusy={reachedToggle.isRunning}
            onPress={reachedToggle.run}
          />
        )}
        {milestoneCount > 1 && (
          <View className="flex-row flex-wrap gap-8">
            <Button
              {...MOVE_BUTTON_PROPS}
              label="Move up"
              icon="arrow-up"
              isDisabled={index === 0}
              isBusy={moveUp.isRunning}
              onPress={moveUp.run}
            />
            <Button
              {...MOVE_BUTTON_PROPS}
              label="Move down"
              icon="arrow-down"
              isDisabled={index === milestoneCount - 1}
              isBusy={moveDown.isRunning}
              onPress={moveDown.run}
            />
          </View>
        )}
        <Button
          label="Edit"
          icon="pencil-outline"
          variant="secondary"
          onPress={() => setNestedSheet("edit")}
        />
        <Button label="Delete milestone" variant="danger" onPress={() => setNestedSheet("delete")} />
      </View>
      {nestedSheet === "edit" && (
        <MilestoneGoalSheet
          goal={milestone}
          onSave={(goal) => callServer(saveMilestoneCallable, { ...ids, goal }).then(onClose)}
          onClose={() => setNestedSheet(null)}
        />
      )}
      {nestedSheet === "delete" && (
        <ConfirmSheet
          title="Delete this milestone?"
          message="Skill levels and badges stay as they are."
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => callServer(deleteMilestoneCallable, ids).then(onClose)}
          onClose={() => setNestedSheet(null)}
        />
      )}
    </Sheet>
  );
}
