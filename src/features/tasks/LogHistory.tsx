import type { ReactElement } from "react";
import { useFormatter } from "@/components/FormatterContext";
import { OUTCOME_LABELS } from "@/components/taskKinds";
import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { useIsOnline } from "@/data/connectivity";
import { useIsUnsent } from "@/data/syncState";
import { MINUTE_MS } from "@/domain/dates";
import type { FoldedTask } from "@/domain/day/foldLogs";
import { formatLogStatusWithTime, formatTimestamp } from "@/domain/day/taskText";
import type { Dog } from "@/domain/records/dog";
import type { Log } from "@/domain/records/task";
import { formatDuration, joinDetails } from "@/domain/text";
import { useCurrentUser } from "../account/CurrentUserContext";
import { showErrorToast } from "../forms/useAction";
import { LOG_STATUS_MARKS } from "./logStatusMarks";
import { AuthorNote } from "./RowNote";
import { useLogActions } from "./useLogActions";

/** A log that was entered later than this after it was done shows both times. */
const LATE_ENTRY_THRESHOLD_MS = 10 * MINUTE_MS;

type LogHistoryProps = { dog: Dog; task: FoldedTask };

function LogRow({ dog, task, log }: LogHistoryProps & { log: Log }): ReactElement {
  const { userId } = useCurrentUser();
  const { undoLog } = useLogActions(dog);
  const timeContext = { formatter: useFormatter(), timezone: dog.timezone };
  const isOnline = useIsOnline();
  const isUnsent = useIsUnsent(log.id);
  const isActive = task.activeLogs.some(({ id }) => id === log.id);
  const isLateEntry = log.loggedAt - log.doneAt > LATE_ENTRY_THRESHOLD_MS;
  return (
    <Row
      testID="log-row"
      leading={isActive ? <Avatar {...LOG_STATUS_MARKS[log.status]} /> : <Avatar icon="undo" />}
      title={formatLogStatusWithTime(log, timeContext)}
      subtitle={joinDetails([
        !isActive && "Undone",
        log.outcome && OUTCOME_LABELS[log.outcome],
        log.durationMin !== null && formatDuration(log.durationMin),
        log.stepIndex !== null && `Step ${log.stepIndex + 1}`,
        isLateEntry && `Entered ${formatTimestamp(log.loggedAt, log.date, timeContext)}`,
        isUnsent && !isOnline && "Will sync later",
      ])}
      control={
        isActive &&
        log.authorId === userId && (
          <Button
            label="Undo"
            accessibilityLabel="Undo this log"
            variant="secondary"
            isCompact
            onPress={() => undoLog(log, task.logs).catch(showErrorToast)}
          />
        )
      }
    >
      <AuthorNote note={log.note} isFlagged={isActive && log.isFlagged} />
    </Row>
  );
}

/** Every log of a task, newest first, undone ones included. Renders nothing for a task without logs. */
export function LogHistory({ dog, task }: LogHistoryProps): ReactElement | null {
  const logs = task.logs.filter((log) => log.undoesLogId === null).reverse();
  if (logs.length === 0) return null;
  return (
    <Section title="Logs">
      {logs.map((log) => (
        <LogRow key={log.id} dog={dog} task={task} log={log} />
      ))}
    </Section>
  );
}
