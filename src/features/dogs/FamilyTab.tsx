import { router } from "expo-router";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { LoadState } from "@/components/ui/LoadState";
import type { Dog } from "@/domain/records/dog";
import { routes } from "@/domain/routes";
import { getFirstName } from "@/domain/text";
import { useCurrentUser } from "../account/CurrentUserContext";
import { MainScreen } from "../shell/MainScreen";
import { useDogSelection } from "./useMemberDogs";

type FamilyTabProps = {
  /** The header's title while there is no dog. */
  title: string;
  children: (dog: Dog) => ReactElement;
};

/** Renders a family tab for the selected dog, or the way to get a first dog. */
export function FamilyTab({ title, children: renderScreen }: FamilyTabProps): ReactElement {
  const { profile, account } = useCurrentUser();
  const { selectedDog, status } = useDogSelection();
  if (selectedDog) return renderScreen(selectedDog);
  return (
    <MainScreen overline={`Welcome, ${getFirstName(profile.displayName)}`} title={title}>
      <LoadState status={status} />
      {status === "ready" && (
        <>
          <EmptyState icon="dog" message="Add your dog to start one daily list for everyone who helps." />
          <Button label="Add your dog" icon="plus" onPress={() => router.push(routes.newDog)} />
          <Button
            label="I have an invite link"
            variant="secondary"
            onPress={() => router.push(routes.pasteInvite)}
          />
          {account.role === "trainer" && (
            <Button
              label="Back to my clients"
              variant="plain"
              onPress={() => router.dismissTo(routes.trainerHome)}
            />
          )}
        </>
      )}
    </MainScreen>
  );
}
