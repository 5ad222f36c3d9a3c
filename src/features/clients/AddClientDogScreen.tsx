import { useState, type ReactElement } from "react";
import { FormProvider } from "react-hook-form";
import { z } from "zod";
import { goBack } from "@/components/navigation";
import { Banner } from "@/components/ui/Banner";
import { callServer } from "@/data/callServer";
import { createId } from "@/data/ids";
import { addClientDogCallable } from "@/domain/callables/clients";
import { EMPTY_DOG_PROFILE_FORM_VALUES } from "@/domain/dogProfile/profileForm";
import { hasFamilyJoined } from "@/domain/households/household";
import type { Household } from "@/domain/records/household";
import { routes } from "@/domain/routes";
import { DogProfileFields, useDogProfileSchema } from "../dogProfile/DogProfileFields";
import { FormScreen } from "../forms/FormContainers";
import { useAppForm } from "../forms/useAppForm";
import { ClientRoute } from "./ClientRoute";

function AddClientDogForm({ household }: { household: Household }): ReactElement {
  const [dogId] = useState(createId);
  const clientHref = routes.client(household.id);
  const form = useAppForm({
    schema: z.object({ profile: useDogProfileSchema(household.timezone) }),
    defaultValues: { profile: EMPTY_DOG_PROFILE_FORM_VALUES },
    async onSubmit({ profile }) {
      await callServer(addClientDogCallable, { householdId: household.id, dogId, profile });
      goBack(clientHref);
    },
  });
  return (
    <FormScreen title="Add a dog" backHref={clientHref} form={form} submitLabel="Add dog">
      <FormProvider {...form}>
        <DogProfileFields nameLabel="Dog's name" />
      </FormProvider>
      {hasFamilyJoined(household) && (
        <Banner message="This dog joins the family's list right away. If they've already added the dog themselves, add a new client and send an invite instead, so they can link the two." />
      )}
    </FormScreen>
  );
}

export function AddClientDogScreen(): ReactElement {
  return <ClientRoute>{({ household }) => <AddClientDogForm household={household} />}</ClientRoute>;
}
