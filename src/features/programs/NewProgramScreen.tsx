import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useToday } from "@/device/clock";
import { combineStatuses } from "@/domain/loadStatus";
import type { Dog } from "@/domain/records/dog";
import { convertPlanToProgram } from "@/domain/training/programs";
import { DogRoute } from "../dogs/DogRoute";
import { useSkillProgress } from "../progress/useSkillProgress";
import { useAssignments } from "../training/useAssignments";
import { ProgramEditor } from "./ProgramEditor";

const TITLE = "New program";

function ProgramFromPlan({ dog }: { dog: Dog }): ReactElement {
  const assignments = useAssignments(dog.id);
  const skillProgress = useSkillProgress(dog.id);
  const content = convertPlanToProgram(assignments.data, skillProgress.milestones, useToday(dog.timezone));
  return (
    <ProgramEditor title={TITLE} content={content} status={combineStatuses(assignments, skillProgress)} />
  );
}

export function NewProgramScreen(): ReactElement {
  const { dogId } = useLocalSearchParams<{ dogId?: string }>();
  if (dogId === undefined) {
    return (
      <ProgramEditor title={TITLE} content={{ title: "", assignments: [], milestones: [] }} status="ready" />
    );
  }
  return (
    <DogRoute title={TITLE} access="coach">
      {(dog) => <ProgramFromPlan dog={dog} />}
    </DogRoute>
  );
}
