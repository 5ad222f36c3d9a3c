import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { TASK_KINDS } from "@/components/taskKinds";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import type { Dog } from "@/domain/records/dog";
import { routes } from "@/domain/routes";
import { usePlan } from "../dogs/usePlan";

/** The routine of a client who is on paper. The trainer owns it until the family joins. */
export function ClientRoutineSection({ dog }: { dog: Dog }): ReactElement {
  const plan = usePlan(dog.id);
  return (
    <Section title="Routine">
      <View>
        {plan.data.routineItems.map((item) => (
          <Row
            key={item.id}
            icon={TASK_KINDS[item.kind].icon}
            title={item.title}
            onPress={() => router.push(routes.routineItem(dog.id, item.id))}
          />
        ))}
        <Row
          icon="plus"
          title="Add a meal"
          onPress={() => router.push(routes.newRoutineItem(dog.id, "meal"))}
        />
      </View>
    </Section>
  );
}
