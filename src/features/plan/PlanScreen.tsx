import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { LoadState } from "@/components/ui/LoadState";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import type { Dog } from "@/domain/records/dog";
import { routes } from "@/domain/routes";
import { DogTabScreen } from "../dogs/DogTabScreen";
import { FamilyTab } from "../dogs/FamilyTab";
import { usePlan } from "../dogs/usePlan";
import { FreeTimeRow } from "../freeTime/FreeTimeRow";
import { RoutineSection } from "../routine/RoutineSection";
import { DaySummaryCard } from "./DaySummaryCard";
import { RestDaysSection } from "./RestDaysSection";
import { TrainingSection } from "./TrainingSection";

function PlanSections({ dog }: { dog: Dog }): ReactElement {
  const { data: plan, status } = usePlan(dog.id);
  return (
    <DogTabScreen overline="The plan for" title={dog.name}>
      <LoadState status={status} />
      {status === "ready" && (
        <>
          <DaySummaryCard dog={dog} plan={plan} />
          <Section hasBand={false}>
            <View>
              <FreeTimeRow dog={dog} />
              <Row
                icon="dog"
                title="Profile and safety card"
                subtitle="Age, weight, triggers, vet"
                onPress={() => router.push(routes.dogProfile(dog.id))}
              />
            </View>
          </Section>
          <TrainingSection dog={dog} assignments={plan.assignments} />
          <RoutineSection dog={dog} items={plan.routineItems} category="routine" />
          <RoutineSection dog={dog} items={plan.routineItems} category="medication" />
          <RestDaysSection dog={dog} schedule={plan.schedule} />
        </>
      )}
    </DogTabScreen>
  );
}

export function PlanScreen(): ReactElement {
  return <FamilyTab title="Plan">{(dog) => <PlanSections key={dog.id} dog={dog} />}</FamilyTab>;
}
