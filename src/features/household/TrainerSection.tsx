import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Avatar } from "@/components/ui/Avatar";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { callServer } from "@/data/callServer";
import { useQuery } from "@/data/useQuery";
import { unlinkTrainerCallable } from "@/domain/callables/households";
import { joinNames, listTrainerIds } from "@/domain/households/household";
import { queryRecaps } from "@/domain/queries/sessions";
import type { Dog } from "@/domain/records/dog";
import type { Household } from "@/domain/records/household";
import { routes } from "@/domain/routes";
import { useCurrentUser } from "../account/CurrentUserContext";
import { ConfirmSheet } from "../forms/ConfirmSheet";
import { NextSessionRow } from "../sessions/NextSessionRow";

type Trainer = { id: string; name: string; dogs: Dog[] };

/** For the owner only. It outlasts the trainer link, since the family keeps its recaps. */
function RecapsRow({ dog }: { dog: Dog }): ReactElement | null {
  const { data: recaps } = useQuery(dog.trainerId ? null : queryRecaps(dog.id, 1));
  if (!dog.trainerId && recaps.length === 0) return null;
  return (
    <Row
      icon="text-box-outline"
      title="Session recaps"
      subtitle={dog.name}
      onPress={() => router.push(routes.recaps(dog.id))}
    />
  );
}

export function TrainerSection({
  household,
  dogs,
}: {
  household: Household;
  dogs: Dog[];
}): ReactElement | null {
  const isOwner = household.ownerId === useCurrentUser().userId;
  const [trainerToUnlink, setTrainerToUnlink] = useState<Trainer | null>(null);
  const trainers = listTrainerIds(household, dogs).map((id) => {
    const trainedDogs = dogs.filter((dog) => dog.trainerId === id);
    return { id, name: trainedDogs[0]?.trainerName ?? "", dogs: trainedDogs };
  });
  if (!isOwner && trainers.length === 0) return null;
  return (
    <Section title={trainers.length > 1 ? "Trainers" : "Trainer"}>
      <View>
        {trainers.map((trainer) => (
          <View key={trainer.id}>
            <Row
              leading={<Avatar name={trainer.name} tone="good" />}
              title={trainer.name}
              subtitle={`Trains ${joinNames(trainer.dogs.map((dog) => dog.name))}`}
              control={
                isOwner && (
                  <IconButton
                    icon="link-variant-off"
                    label={`End the link with ${trainer.name}`}
                    onPress={() => setTrainerToUnlink(trainer)}
                  />
                )
              }
            />
            {trainer.dogs.map((dog) => (
              <NextSessionRow key={dog.id} dog={dog} />
            ))}
          </View>
        ))}
        {trainers.length === 0 && (
          <Row
            icon="link-variant"
            title="Working with a trainer?"
            subtitle="Their invite link adds their plan, free."
            onPress={() => router.push(routes.pasteInvite)}
          />
        )}
        {isOwner && dogs.map((dog) => <RecapsRow key={dog.id} dog={dog} />)}
      </View>
      {trainerToUnlink && (
        <ConfirmSheet
          title={`End the link with ${trainerToUnlink.name}?`}
          message="You keep the plan, history and recaps, free. They'll no longer see your dogs, and upcoming sessions are canceled."
          confirmLabel="End link"
          isDestructive
          onConfirm={() =>
            callServer(unlinkTrainerCallable, { householdId: household.id, trainerId: trainerToUnlink.id })
          }
          onClose={() => setTrainerToUnlink(null)}
        />
      )}
    </Section>
  );
}
