import { router } from "expo-router";
import type { Notice } from "@/domain/records/user";
import { routes } from "@/domain/routes";
import { useDogSelection } from "../dogs/useMemberDogs";

const TAB_PATHS: string[] = [
  routes.today,
  routes.plan,
  routes.progress,
  routes.household,
  routes.trainerHome,
  routes.clients,
  routes.sessions,
];

/** Returns the function that selects a notice's dog and opens its screen. */
export function useOpenNotice(): (notice: Pick<Notice, "href" | "dogId">) => void {
  const { dogs, selectDog } = useDogSelection();
  return ({ href, dogId }) => {
    const memberDog = dogs.find((dog) => dog.id === dogId);
    if (memberDog) selectDog(memberDog.id);
    // Navigating to a tab from an inner screen would stack a second copy of the tab navigator.
    const isTab = TAB_PATHS.some((path) => href === path || href.startsWith(`${path}?`));
    if (isTab && router.canDismiss()) router.dismissTo(href);
    else router.navigate(href);
  };
}
