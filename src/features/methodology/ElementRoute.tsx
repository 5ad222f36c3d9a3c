import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useDocument } from "@/data/useQuery";
import { collections } from "@/domain/collections";
import type { MethodElement } from "@/domain/records/element";
import { idSchema } from "@/domain/records/fields";
import { useCurrentUser } from "../account/CurrentUserContext";
import { UnavailableScreen } from "./UnavailableScreen";

/** Renders `children` with the element that the route's `elementId` names. */
export function ElementRoute({
  children: renderScreen,
}: {
  children: (element: MethodElement) => ReactElement;
}): ReactElement {
  const elementId = idSchema.safeParse(useLocalSearchParams().elementId).data ?? null;
  const { data: element, status } = useDocument(collections.elements(useCurrentUser().userId), elementId);
  if (element) return renderScreen(element);
  return (
    <UnavailableScreen title="Methodology" status={status} message="This is no longer in your methodology." />
  );
}
