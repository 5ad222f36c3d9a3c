import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import type { ScrollView } from "react-native";
import { EmptyState } from "@/components/ui/EmptyState";
import { LoadState } from "@/components/ui/LoadState";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { useDocument } from "@/data/useQuery";
import { collections } from "@/domain/collections";
import { combineStatuses } from "@/domain/loadStatus";
import type { Dog } from "@/domain/records/dog";
import { idSchema } from "@/domain/records/fields";
import type { Assignment } from "@/domain/records/plan";
import { routes } from "@/domain/routes";
import { DogRoute } from "../dogs/DogRoute";
import { QuestionThread } from "./QuestionThread";

function describeCurrentStep({ steps, currentStepIndex }: Assignment): string | undefined {
  const step = steps[currentStepIndex];
  return step && `On step ${currentStepIndex + 1}: ${step}`;
}

type ThreadContentProps = { dog: Dog; threadId: string | null; scrollView: ScrollView | null };

function ThreadContent({ dog, threadId, scrollView }: ThreadContentProps): ReactElement {
  const assignmentResult = useDocument(collections.assignments(dog.id), threadId, { keepOffline: true });
  const threadResult = useDocument(collections.threads(dog.id), threadId);
  const assignment = assignmentResult.data;
  // The thread keeps the title of an assignment that was removed, so its question can still be answered.
  const topic = assignment ?? threadResult.data;

  if (!topic) {
    const status = combineStatuses(assignmentResult, threadResult);
    if (status !== "ready") return <LoadState status={status} />;
    return <EmptyState icon="message-text-outline" message="This conversation isn't here anymore." />;
  }
  return (
    <>
      <Row
        icon="paw"
        title={topic.title}
        subtitle={assignment ? describeCurrentStep(assignment) : "No longer in the plan"}
        onPress={assignment ? () => router.push(routes.exercise(dog.id, assignment.id)) : undefined}
      />
      <QuestionThread dog={dog} assignment={topic} scrollView={scrollView} />
    </>
  );
}

/** A thread without the exercise's steps above it, as the inbox and notices open it. */
export function ThreadScreen(): ReactElement {
  const { threadId } = useLocalSearchParams<{ threadId: string }>();
  const [scrollView, setScrollView] = useState<ScrollView | null>(null);
  return (
    <DogRoute title="Questions">
      {(dog) => (
        <Screen title={dog.name} scrollRef={setScrollView}>
          <ThreadContent
            dog={dog}
            threadId={idSchema.safeParse(threadId).data ?? null}
            scrollView={scrollView}
          />
        </Screen>
      )}
    </DogRoute>
  );
}
