import type { ReactElement } from "react";
import { Pressable } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { TONES } from "@/components/ui/tones";
import type { Task } from "@/domain/records/task";
import { LOG_STATUS_MARKS } from "../tasks/logStatusMarks";

type LogButtonProps = { task: Task; onLogDone: () => void; onOpenLogSheet: () => void };

/** Logs a pending task as done. A long press, or a press on a logged task, opens the log sheet. */
export function LogButton({ task, onLogDone, onOpenLogSheet }: LogButtonProps): ReactElement {
  const mark = task.status === "pending" ? null : LOG_STATUS_MARKS[task.status];
  return (
    <Pressable
      role="button"
      aria-label={mark ? `${task.title}: ${task.status}. Change` : `Log ${task.title}`}
      onPress={mark ? onOpenLogSheet : onLogDone}
      onLongPress={onOpenLogSheet}
      className={`h-target w-target items-center justify-center rounded-full active:opacity-60 ${mark ? TONES[mark.tone].background : "border-2 border-faint"}`}
    >
      {mark && <Icon name={mark.icon} color={TONES[mark.tone].color} />}
    </Pressable>
  );
}
