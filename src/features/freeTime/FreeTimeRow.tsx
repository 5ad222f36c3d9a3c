import { router } from "expo-router";
import type { ReactElement } from "react";
import { useFormatter } from "@/components/FormatterContext";
import { Row } from "@/components/ui/Row";
import { describeAvailability } from "@/domain/arranging/describeAvailability";
import type { Dog } from "@/domain/records/dog";
import { planRoutes } from "../plan/planRoutes";
import { useAvailability } from "./availabilityData";

export function FreeTimeRow({ dog }: { dog: Dog }): ReactElement {
  const formatter = useFormatter();
  const { data: availability, status } = useAvailability(dog);
  return (
    <Row
      icon="clock-outline"
      title="Free time"
      subtitle={status === "ready" ? describeAvailability(availability, formatter) : undefined}
      onPress={() => router.push(planRoutes.freeTime(dog.id))}
    />
  );
}
