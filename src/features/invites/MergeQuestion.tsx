import type { ReactElement } from "react";
import { View } from "react-native";
import { Banner } from "@/components/ui/Banner";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import type { DogMerge, InvitePreview } from "@/domain/callables/invites";
import type { Dog } from "@/domain/records/dog";

type MergeQuestionProps = {
  arrivingDog: InvitePreview["dogs"][number];
  ownDogs: Dog[];
  /** The answers for all arriving dogs. */
  merges: DogMerge[];
  onChange: (merges: DogMerge[]) => void;
};

export function MergeQuestion({ arrivingDog, ownDogs, merges, onChange }: MergeQuestionProps): ReactElement {
  const question = `Is ${arrivingDog.name} already in your list?`;
  const currentMerge = merges.find((merge) => merge.arrivingDogId === arrivingDog.id);
  const otherMerges = merges.filter((merge) => merge !== currentMerge);
  const currentTrainerName = ownDogs.find((dog) => dog.id === currentMerge?.ownDogId)?.trainerName;

  function selectOwnDog(ownDogId: string): void {
    onChange([
      ...otherMerges.filter((merge) => merge.ownDogId !== ownDogId),
      { arrivingDogId: arrivingDog.id, ownDogId },
    ]);
  }

  return (
    <Section title={question} hasBand={false}>
      {currentTrainerName && currentTrainerName !== arrivingDog.trainerName ? (
        <Banner
          tone="caution"
          message={`A dog has one trainer at a time, so ${arrivingDog.trainerName} will take over from ${currentTrainerName}.`}
        />
      ) : null}
      <View role="radiogroup" aria-label={question}>
        {ownDogs.map((dog) => (
          <Row
            key={dog.id}
            role="radio"
            icon="dog"
            isSelected={dog.id === currentMerge?.ownDogId}
            title={`Yes, this is my ${dog.name}`}
            subtitle="Adds the training plan. Your profile, routine, medication and history stay."
            onPress={() => selectOwnDog(dog.id)}
          />
        ))}
        <Row
          role="radio"
          icon="plus"
          isSelected={!currentMerge}
          title="No, add as another dog"
          onPress={() => onChange(otherMerges)}
        />
      </View>
    </Section>
  );
}
