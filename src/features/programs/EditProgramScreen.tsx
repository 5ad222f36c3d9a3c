import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { ProgramEditor } from "./ProgramEditor";
import { usePrograms } from "./usePrograms";

export function EditProgramScreen(): ReactElement {
  const { programId } = useLocalSearchParams<{ programId: string }>();
  const { data: programs, status } = usePrograms();
  const program = programs.find(({ id }) => id === programId);
  return <ProgramEditor title="Edit program" savedProgramId={programId} content={program} status={status} />;
}
