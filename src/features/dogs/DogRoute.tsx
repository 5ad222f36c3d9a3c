import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { goBack } from "@/components/navigation";
import { EmptyState } from "@/components/ui/EmptyState";
import { LoadState } from "@/components/ui/LoadState";
import { Screen } from "@/components/ui/Screen";
import { useIsOnline } from "@/data/connectivity";
import { useDocument, type QueryResult } from "@/data/useQuery";
import { collections } from "@/domain/collections";
import { getCoachId, type Dog } from "@/domain/records/dog";
import { idSchema } from "@/domain/records/fields";
import { useCurrentUser } from "../account/CurrentUserContext";
import { useMemberDogs } from "./useMemberDogs";

/** A dog that the user is a member or the trainer of. A member's dog costs no extra read. */
function useDog(dogId: string): QueryResult<Dog | null> {
  const memberDogs = useMemberDogs();
  const memberDog = memberDogs.data.find((dog) => dog.id === dogId);
  const clientDog = useDocument(
    collections.dogs,
    memberDog || !idSchema.safeParse(dogId).success ? null : dogId,
    { keepOffline: true },
  );
  return memberDog ? { ...memberDogs, data: memberDog } : clientDog;
}

const ACCESS_CHECKS = {
  anyone: () => true,
  member: (dog, userId) => dog.memberIds.includes(userId),
  owner: (dog, userId) => dog.ownerId === userId,
  coach: (dog, userId) => getCoachId(dog) === userId,
} satisfies Record<string, (dog: Dog, userId: string) => boolean>;

type DogRouteProps = {
  /** The header's title while the dog is loading or unavailable. */
  title: string;
  access?: keyof typeof ACCESS_CHECKS;
  children: (dog: Dog) => ReactElement;
};

/** Loads the dog that the route's `dogId` names, and renders the screen once the user may see it. */
export function DogRoute({ title, access = "anyone", children: renderScreen }: DogRouteProps): ReactElement {
  const { dogId } = useLocalSearchParams<{ dogId: string }>();
  const { userId } = useCurrentUser();
  const { data: dog, status } = useDog(dogId);
  const isOnline = useIsOnline();
  if (dog && ACCESS_CHECKS[access](dog, userId)) return renderScreen(dog);
  const isUnavailable = status === "ready" || (status === "failed" && isOnline);
  // The key keeps React from reusing this Screen, and its scroll view, for the loaded one.
  return (
    <Screen key="fallback" title={title}>
      {isUnavailable ? (
        <EmptyState
          icon="dog"
          message="This page isn't available to you."
          action={{ label: "Go back", onPress: goBack }}
        />
      ) : (
        <LoadState status={status} />
      )}
    </Screen>
  );
}
