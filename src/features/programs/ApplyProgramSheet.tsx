import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { LoadState } from "@/components/ui/LoadState";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";
import { showToast } from "@/components/ui/Toast";
import { callServer } from "@/data/callServer";
import { applyProgramCallable } from "@/domain/callables/training";
import type { Dog } from "@/domain/records/dog";
import { useAction } from "../forms/useAction";
import { trainingRoutes } from "../training/trainingRoutes";
import { describeProgram, describeProgramResult, NO_PROGRAMS_MESSAGE } from "./programText";
import { usePrograms } from "./usePrograms";

export function ApplyProgramSheet({ dog, onClose }: { dog: Dog; onClose: () => void }): ReactElement {
  const { data: programs, status } = usePrograms();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selected = programs.find(({ id }) => id === selectedId) ?? programs[0];
  const application = useAction(async (programId: string) => {
    const result = await callServer(applyProgramCallable, { dogId: dog.id, programId });
    showToast({ message: describeProgramResult(result) });
    onClose();
  });

  function openNewProgram(): void {
    onClose();
    router.push(trainingRoutes.newProgram());
  }

  const footer = selected && (
    <>
      <ErrorBanner message={application.error} />
      <Button
        label="Add to the plan"
        isBusy={application.isRunning}
        onPress={() => application.run(selected.id)}
      />
    </>
  );
  return (
    <Sheet title="Apply a program" onClose={onClose} footer={footer}>
      <LoadState status={status} />
      {status === "ready" && !selected && (
        <EmptyState
          icon="playlist-check"
          message={NO_PROGRAMS_MESSAGE}
          action={{ label: "New program", onPress: openNewProgram }}
        />
      )}
      {selected && (
        <View role="radiogroup" aria-label="Programs">
          {programs.map((program) => (
            <Row
              key={program.id}
              role="radio"
              icon="playlist-check"
              title={program.title}
              subtitle={describeProgram(program)}
              isSelected={program === selected}
              onPress={() => setSelectedId(program.id)}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}
