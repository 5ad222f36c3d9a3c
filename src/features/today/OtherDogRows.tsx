import type { ReactElement } from "react";
import { Avatar } from "@/components/ui/Avatar";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import type { Dog } from "@/domain/records/dog";
import { TodayProgress } from "../dogs/TodayProgress";
import { useDogSelection } from "../dogs/useMemberDogs";

/** The other dogs of `dog`'s household, so that finishing one dog's list does not look like a finished day. */
export function OtherDogRows({ dog }: { dog: Dog }): ReactElement | null {
  const { dogs, selectDog } = useDogSelection();
  const otherDogs = dogs.filter(({ id, householdId }) => householdId === dog.householdId && id !== dog.id);
  if (otherDogs.length === 0) return null;
  return (
    <Section>
      {otherDogs.map((otherDog) => (
        <Row
          key={otherDog.id}
          leading={<Avatar name={otherDog.name} />}
          title={`${otherDog.name}'s day`}
          onPress={() => selectDog(otherDog.id)}
        >
          <TodayProgress dog={otherDog} />
        </Row>
      ))}
    </Section>
  );
}
