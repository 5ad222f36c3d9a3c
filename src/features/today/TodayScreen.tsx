import type { ReactElement } from "react";
import { useFormatter } from "@/components/FormatterContext";
import { TASK_KINDS } from "@/components/taskKinds";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { createId } from "@/data/ids";
import { useQuery } from "@/data/useQuery";
import { saveRecord } from "@/data/writes";
import { useToday } from "@/device/clock";
import { collections } from "@/domain/collections";
import { createLog } from "@/domain/day/createLog";
import { foldDay, type FoldedTask } from "@/domain/day/foldLogs";
import { planTasks } from "@/domain/day/planTasks";
import { queryLogs } from "@/domain/queries/day";
import type { Dog } from "@/domain/records/dog";
import { getFirstName, joinDetails } from "@/domain/text";
import { useCurrentUser } from "../account/CurrentUserContext";
import { DogTabScreen } from "../dogs/DogTabScreen";
import { FamilyTab } from "../dogs/FamilyTab";
import { usePlan } from "../dogs/usePlan";
import { showErrorToast } from "../forms/useAction";

function DogToday({ dog }: { dog: Dog }): ReactElement {
  const { author } = useCurrentUser();
  const { formatDate, formatTime } = useFormatter();
  const today = useToday(dog.timezone);
  const plan = usePlan(dog.id);
  const logs = useQuery(queryLogs(dog.id, today), { keepOffline: true });

  function logDone(task: FoldedTask): void {
    const log = createLog(task, {}, { logId: createId(), author, nowMs: Date.now(), seenLogs: task.logs });
    saveRecord(collections.logs(dog.id), log, `Your log of ${task.title}`).catch(showErrorToast);
  }

  return (
    <DogTabScreen overline={formatDate(today, "full")} title={dog.name}>
      <Section hasBand={false}>
        {foldDay(planTasks(plan.data, today), logs.data).map((task) => (
          <Row
            key={task.id}
            icon={TASK_KINDS[task.kind].icon}
            title={task.title}
            subtitle={joinDetails([
              task.scheduledTime && formatTime(task.scheduledTime),
              task.effectiveLog && `Done by ${getFirstName(task.effectiveLog.authorName)}`,
            ])}
            control={<IconButton icon="check" label={`Log ${task.title}`} onPress={() => logDone(task)} />}
          />
        ))}
      </Section>
    </DogTabScreen>
  );
}

export function TodayScreen(): ReactElement {
  return <FamilyTab title="Today">{(dog) => <DogToday key={dog.id} dog={dog} />}</FamilyTab>;
}
