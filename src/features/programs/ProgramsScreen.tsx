import { router } from "expo-router";
import type { ReactElement } from "react";
import { FlatList } from "react-native";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { LoadState } from "@/components/ui/LoadState";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { SCREEN_CONTENT_STYLE } from "@/components/ui/ScreenFrame";
import { trainingRoutes } from "../training/trainingRoutes";
import { describeProgram, NO_PROGRAMS_MESSAGE } from "./programText";
import { usePrograms } from "./usePrograms";

export function ProgramsScreen(): ReactElement {
  const { data: programs, status } = usePrograms();
  return (
    <Screen
      title="Programs"
      isScrollable={false}
      footer={
        <Button label="New program" icon="plus" onPress={() => router.push(trainingRoutes.newProgram())} />
      }
    >
      <FlatList
        data={programs}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        renderItem={({ item: program }) => (
          <Row
            icon="playlist-check"
            title={program.title}
            subtitle={describeProgram(program)}
            onPress={() => router.push(trainingRoutes.program(program.id))}
          />
        )}
        ListEmptyComponent={
          status === "ready" ? (
            <EmptyState icon="playlist-check" message={NO_PROGRAMS_MESSAGE} />
          ) : (
            <LoadState status={status} />
          )
        }
      />
    </Screen>
  );
}
