import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { FormProvider } from "react-hook-form";
import { z } from "zod";
import { Banner } from "@/components/ui/Banner";
import { callServer } from "@/data/callServer";
import { createId } from "@/data/ids";
import { createOwnDogCallable } from "@/domain/callables/dogs";
import { getLocalDate } from "@/domain/dates";
import { hasReachedFreeDogLimit } from "@/domain/dogProfile/dogLimit";
import { EMPTY_DOG_PROFILE_FORM_VALUES } from "@/domain/dogProfile/profileForm";
import { routes } from "@/domain/routes";
import { createDailyItem } from "@/domain/routine/routineDefaults";
import { useCurrentUser } from "../account/CurrentUserContext";
import { useDogSelection } from "../dogs/useMemberDogs";
import { FormScreen } from "../forms/FormContainers";
import { useAppForm } from "../forms/useAppForm";
import { saveRoutineItem } from "../routine/saveRoutineItem";
import { DogProfileFields, useDogProfileSchema } from "./DogProfileFields";
import { createStarterItems, StarterRoutineFields, starterItemsSchema } from "./StarterRoutineFields";

export function NewDogScreen(): ReactElement {
  const { userId, account, profile: userProfile } = useCurrentUser();
  const { dogs, selectDog } = useDogSelection();
  const householdTimezone = dogs.find((dog) => dog.ownerId === userId)?.timezone ?? userProfile.timezone;
  const [dogId] = useState(createId);
  // The new dog reaches `dogs` before this screen closes.
  const otherDogs = dogs.filter(({ id }) => id !== dogId);
  const [initialStarterItems] = useState(createStarterItems);
  const form = useAppForm({
    schema: z.object({
      profile: useDogProfileSchema(userProfile.timezone),
      starterItems: starterItemsSchema,
    }),
    defaultValues: { profile: EMPTY_DOG_PROFILE_FORM_VALUES, starterItems: initialStarterItems },
    async onSubmit({ profile, starterItems }) {
      await callServer(createOwnDogCallable, { dogId, profile });
      const startDate = getLocalDate(Date.now(), householdTimezone);
      for (const { itemId, isSelected, ...preset } of starterItems) {
        if (isSelected) await saveRoutineItem(dogId, createDailyItem(itemId, preset, startDate));
      }
      selectDog(dogId);
      router.dismissTo(routes.today);
    },
  });
  return (
    <FormScreen title="Add your dog" form={form} submitLabel="Add dog">
      {account.planTier === "free" && hasReachedFreeDogLimit(otherDogs, userId) && (
        <Banner message="The free plan covers one dog of your own. More come with Pro." />
      )}
      <FormProvider {...form}>
        <DogProfileFields />
        <StarterRoutineFields />
      </FormProvider>
    </FormScreen>
  );
}
