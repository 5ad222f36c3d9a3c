import type { ReactElement } from "react";
import { useToday } from "@/device/clock";
import { hasStalePlacement } from "@/domain/arranging/findConflict";
import { planTasks } from "@/domain/day/planTasks";
import type { Dog } from "@/domain/records/dog";
import type { Plan } from "@/domain/records/plan";
import type { Task } from "@/domain/records/task";
import { routes } from "@/domain/routes";
import { formatCount, formatDuration, joinDetails } from "@/domain/text";
import { useCurrentUser } from "../account/CurrentUserContext";
import { useArrangingContext } from "../arranging/useArrangingContext";
import { useAvailability } from "../freeTime/availabilityData";
import { HeroCard } from "../trainerHome/HeroCard";

function describeTasks(tasks: Task[]): string {
  if (tasks.length === 0) return "The day is wide open.";
  const practiceMin = tasks
    .filter(({ kind }) => kind === "exercise")
    .reduce((sum, { durationMin }) => sum + (durationMin ?? 0), 0);
  const untimedCount = tasks.filter(({ scheduledTime }) => scheduledTime === null).length;
  return joinDetails([
    practiceMin > 0 && `${formatDuration(practiceMin)} of practice`,
    untimedCount > 0 ? `${untimedCount} without a time` : "All arranged",
  ]);
}

export function DaySummaryCard({ dog, plan }: { dog: Dog; plan: Plan }): ReactElement {
  const isOwner = useCurrentUser().userId === dog.ownerId;
  const today = useToday(dog.timezone);
  const { context } = useArrangingContext(dog);
  const { isManual } = useAvailability(dog).data;
  const hasOverlap = context !== null && hasStalePlacement(context, today);
  const tasks = planTasks(plan, today);
  const isPlanEmpty = plan.routineItems.length === 0 && plan.assignments.length === 0;
  const ownerAction = isPlanEmpty
    ? { label: "Add a meal or walk", href: routes.newRoutineItem(dog.id, "meal") }
    : { label: isManual ? "Set times" : "Arrange my day", href: routes.arrangeDay(dog.id, today) };
  return (
    <HeroCard
      overline={plan.schedule.restDates.includes(today) ? "Today is a rest day" : "Today"}
      title={tasks.length === 0 ? "Nothing planned" : formatCount(tasks.length, "task")}
      detail={hasOverlap ? "The plan changed, and some times now overlap." : describeTasks(tasks)}
      action={isOwner ? ownerAction : undefined}
    />
  );
}
