import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Avatar } from "@/components/ui/Avatar";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";
import { routes } from "@/domain/routes";
import { useCurrentUser } from "../account/CurrentUserContext";
import { TodayProgress } from "./TodayProgress";
import { useDogSelection } from "./useMemberDogs";

export function DogSwitcherSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { userId, account } = useCurrentUser();
  const { dogs, selectedDog, selectDog } = useDogSelection();

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  return (
    <Sheet title="Dogs" onClose={onClose}>
      <View role="radiogroup" aria-label="Dogs">
        {dogs.map((dog) => (
          <Row
            key={dog.id}
            role="radio"
            isSelected={dog.id === selectedDog?.id}
            leading={<Avatar name={dog.name} tone={dog.id === selectedDog?.id ? "page" : "neutral"} />}
            title={dog.name}
            subtitle={dog.ownerId === userId ? "Your household" : `Helping ${dog.householdName}`}
            onPress={() => closeAndRun(() => selectDog(dog.id))}
          >
            <TodayProgress dog={dog} />
          </Row>
        ))}
      </View>
      <View>
        <Row icon="plus" title="Add a dog" onPress={() => closeAndRun(() => router.push(routes.newDog))} />
        <Row
          icon="link-variant"
          title="Use an invite link"
          onPress={() => closeAndRun(() => router.push(routes.pasteInvite))}
        />
        {account.role === "trainer" && (
          <Row
            icon="home-outline"
            title="Back to my clients"
            onPress={() => closeAndRun(() => router.dismissTo(routes.trainerHome))}
          />
        )}
      </View>
    </Sheet>
  );
}
