import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useFormatter } from "@/components/FormatterContext";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { LoadState } from "@/components/ui/LoadState";
import { Pill } from "@/components/ui/Pill";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { Heading, Text } from "@/components/ui/Text";
import { useToday } from "@/device/clock";
import { formatAge } from "@/domain/dogProfile/age";
import { isSafetyCardEmpty } from "@/domain/dogProfile/safetyCard";
import { formatWeightAmount } from "@/domain/dogProfile/weight";
import type { Dog } from "@/domain/records/dog";
import { useCurrentUser } from "../account/CurrentUserContext";
import { DogRoute } from "../dogs/DogRoute";
import { usePlan } from "../dogs/usePlan";
import { planRoutes } from "../plan/planRoutes";
import { RoutineSection } from "../routine/RoutineSection";
import { SafetyDetails } from "../today/SafetyDetails";
import { DeleteDogSection } from "./DeleteDogSection";

const TITLE = "Profile";

function ProfileSummary({ dog }: { dog: Dog }): ReactElement {
  const formatter = useFormatter();
  const today = useToday(dog.timezone);
  const { name, breed, birthDate, weightKg, notes } = dog;
  return (
    <View className="gap-8">
      <Heading variant="display">{name}</Heading>
      <View className="flex-row flex-wrap gap-8">
        {breed ? <Pill label={breed} /> : null}
        {birthDate !== null && <Pill label={formatAge(birthDate, today)} />}
        {weightKg !== null && (
          <Pill label={`${formatWeightAmount(weightKg, formatter)} ${formatter.weightUnit}`} />
        )}
        {birthDate !== null && <Pill label={`Born ${formatter.formatDate(birthDate, "withYear")}`} />}
      </View>
      {notes !== "" && <Text color="soft">{notes}</Text>}
    </View>
  );
}

function SafetySection({ dog, onEdit }: { dog: Dog; onEdit?: () => void }): ReactElement {
  const isEmpty = isSafetyCardEmpty(dog.safety);
  return (
    <Section title="Safety card">
      {isEmpty && <Text color="soft">No triggers, equipment or vet noted yet.</Text>}
      {isEmpty && onEdit && <Button label="Fill it in" variant="secondary" onPress={onEdit} />}
      <SafetyDetails safety={dog.safety} />
    </Section>
  );
}

function ProfileDetails({ dog }: { dog: Dog }): ReactElement {
  const { userId } = useCurrentUser();
  const { data: plan, status } = usePlan(dog.id);
  const isOwner = dog.ownerId === userId;
  // Members have the routine on their Plan tab; a trainer has no such tab.
  const showsRoutine = !dog.memberIds.includes(userId);

  function openForm(): void {
    router.push(planRoutes.editDogProfile(dog.id));
  }

  const editButton = (
    <IconButton icon="pencil-outline" variant="plain" label="Edit profile" onPress={openForm} />
  );
  return (
    <Screen title={TITLE} headerAction={isOwner && editButton}>
      <ProfileSummary dog={dog} />
      <SafetySection dog={dog} onEdit={isOwner ? openForm : undefined} />
      <LoadState status={status} />
      {status === "ready" && <RoutineSection dog={dog} items={plan.routineItems} category="medication" />}
      {status === "ready" && showsRoutine && (
        <RoutineSection dog={dog} items={plan.routineItems} category="routine" />
      )}
      {isOwner && <DeleteDogSection dog={dog} />}
    </Screen>
  );
}

export function DogProfileScreen(): ReactElement {
  return <DogRoute title={TITLE}>{(dog) => <ProfileDetails dog={dog} />}</DogRoute>;
}
