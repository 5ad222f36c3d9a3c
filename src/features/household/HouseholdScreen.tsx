import { router } from "expo-router";
import { useState, type PropsWithChildren, type ReactElement } from "react";
import { View } from "react-native";
import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import { LoadState } from "@/components/ui/LoadState";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useQuery } from "@/data/useQuery";
import { queryMemberHouseholds } from "@/domain/queries/dogs";
import type { Dog } from "@/domain/records/dog";
import type { Household } from "@/domain/records/household";
import { routes } from "@/domain/routes";
import { useCurrentUser } from "../account/CurrentUserContext";
import { DogTabScreen } from "../dogs/DogTabScreen";
import { FamilyTab } from "../dogs/FamilyTab";
import { useDogSelection, useMemberDogs } from "../dogs/useMemberDogs";
import { MainScreen } from "../shell/MainScreen";
import { HouseholdSettingsSection } from "./HouseholdSettingsSection";
import { InviteHelperSheet } from "./InviteHelperSheet";
import { PeopleSection } from "./PeopleSection";
import { TrainerSection } from "./TrainerSection";

const SCREEN_TITLE = "Household";

function DogsSection({ dogs, isOwner }: { dogs: Dog[]; isOwner: boolean }): ReactElement {
  return (
    <Section title="Dogs">
      <View>
        {dogs.map((dog) => (
          <Row
            key={dog.id}
            leading={<Avatar name={dog.name} />}
            title={dog.name}
            subtitle={dog.breed ?? undefined}
            onPress={() => router.push(routes.dogProfile(dog.id))}
          />
        ))}
        {isOwner && <Row icon="plus" title="Add a dog" onPress={() => router.push(routes.newDog)} />}
        {!isOwner && dogs.length === 0 && (
          <Text color="soft">Dogs appear here when the owner adds them.</Text>
        )}
      </View>
    </Section>
  );
}

function HouseholdDetails({
  household,
  children,
}: PropsWithChildren<{ household: Household }>): ReactElement {
  const isOwner = household.ownerId === useCurrentUser().userId;
  const dogs = useMemberDogs().data.filter((dog) => dog.householdId === household.id);
  const [isInviting, setIsInviting] = useState(false);
  return (
    <DogTabScreen
      overline={household.name}
      title={SCREEN_TITLE}
      footer={
        isOwner && (
          <Button label="Invite a helper" icon="account-plus-outline" onPress={() => setIsInviting(true)} />
        )
      }
    >
      <PeopleSection household={household} />
      <DogsSection dogs={dogs} isOwner={isOwner} />
      <TrainerSection household={household} dogs={dogs} />
      <HouseholdSettingsSection household={household} />
      {children}
      {isInviting && <InviteHelperSheet householdId={household.id} onClose={() => setIsInviting(false)} />}
    </DogTabScreen>
  );
}

type HouseholdSwitcherProps = { households: Household[]; defaultHousehold: Household };

/** Lists the other households too, because the dog switcher cannot reach one that has no dog. */
function HouseholdSwitcher({ households, defaultHousehold }: HouseholdSwitcherProps): ReactElement {
  const { userId } = useCurrentUser();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const household = households.find(({ id }) => id === selectedId) ?? defaultHousehold;
  const otherHouseholds = households.filter(({ id }) => id !== household.id);
  return (
    <HouseholdDetails key={household.id} household={household}>
      {otherHouseholds.length > 0 && (
        <Section title="Your other households">
          <View>
            {otherHouseholds.map(({ id, name, ownerId }) => (
              <Row
                key={id}
                icon="home-outline"
                title={name}
                subtitle={ownerId === userId ? "You're the owner" : "You're a helper"}
                onPress={() => setSelectedId(id)}
              />
            ))}
          </View>
        </Section>
      )}
    </HouseholdDetails>
  );
}

export function HouseholdScreen(): ReactElement {
  const { data: households, status } = useQuery(queryMemberHouseholds(useCurrentUser().userId), {
    keepOffline: true,
  });
  const { selectedDog } = useDogSelection();
  const household = households.find(({ id }) => id === selectedDog?.householdId) ?? households[0];
  if (household)
    return <HouseholdSwitcher key={selectedDog?.id} households={households} defaultHousehold={household} />;
  return (
    <FamilyTab title={SCREEN_TITLE}>
      {(dog) => (
        <MainScreen overline={dog.householdName} title={SCREEN_TITLE}>
          <LoadState status={status} />
        </MainScreen>
      )}
    </FamilyTab>
  );
}
