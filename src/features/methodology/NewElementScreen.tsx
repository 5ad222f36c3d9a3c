import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { createId } from "@/data/ids";
import { saveRecord } from "@/data/writes";
import { collections } from "@/domain/collections";
import { elementTypeSchema, type ElementContent } from "@/domain/records/element";
import { routes } from "@/domain/routes";
import { useCurrentUser } from "../account/CurrentUserContext";
import { ElementForm } from "./ElementForm";
import { useMethodologyHref } from "./methodologyRoutes";

export function NewElementScreen(): ReactElement {
  const { userId } = useCurrentUser();
  const type = elementTypeSchema.catch("activity").parse(useLocalSearchParams().type);
  const [id] = useState(createId);

  async function createElement(content: ElementContent): Promise<void> {
    const element = { ...content, id, links: [], sourceImportId: null, updatedAt: Date.now() };
    await saveRecord(collections.elements(userId), element, `Adding ${content.title} to your methodology`);
    router.replace(routes.element(id));
  }

  return (
    <ElementForm
      titlePrefix="New"
      backHref={useMethodologyHref()}
      defaultValues={{ type, title: "", body: "", steps: [], successCriteria: "" }}
      onSubmit={createElement}
    />
  );
}
