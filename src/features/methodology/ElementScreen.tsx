import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { ELEMENT_TYPES } from "@/components/elementTypes";
import { goBack } from "@/components/navigation";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { Heading } from "@/components/ui/Text";
import { showToast } from "@/components/ui/Toast";
import type { MethodElement } from "@/domain/records/element";
import { useCurrentUser } from "../account/CurrentUserContext";
import { ConfirmSheet } from "../forms/ConfirmSheet";
import { UpdateDogsButton } from "../training/UpdateDogsButton";
import { ElementRoute } from "./ElementRoute";
import { ElementText } from "./ElementText";
import { deleteElement } from "./elementWrites";
import { LinksSection } from "./LinksSection";
import { methodologyRoutes, useMethodologyHref } from "./methodologyRoutes";
import { useElementLinks } from "./useElementLinks";

function ElementDetails({ element }: { element: MethodElement }): ReactElement {
  const { userId } = useCurrentUser();
  const backHref = useMethodologyHref();
  const links = useElementLinks(element);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  async function confirmDelete(): Promise<void> {
    await deleteElement(
      userId,
      element,
      links.incoming.map(({ source }) => source),
    );
    showToast({ message: `Deleted ${element.title}.` });
    goBack(backHref);
  }

  // Deleting also removes the incoming links, so it waits until they are known.
  const deleteButton = links.status === "ready" && (
    <IconButton
      icon="trash-can-outline"
      label="Delete"
      variant="plain"
      onPress={() => setIsConfirmingDelete(true)}
    />
  );
  const editButton = (
    <Button
      label="Edit"
      icon="pencil-outline"
      onPress={() => router.push(methodologyRoutes.editElement(element.id))}
    />
  );
  return (
    <Screen
      title={ELEMENT_TYPES[element.type].label}
      backHref={backHref}
      headerAction={deleteButton}
      footer={editButton}
    >
      <View className="gap-12 pb-4">
        <Heading variant="title">{element.title}</Heading>
        <ElementText content={element} />
        <UpdateDogsButton element={element} />
      </View>
      <LinksSection element={element} links={links} />
      {isConfirmingDelete && (
        <ConfirmSheet
          title={`Delete ${element.title}?`}
          message="Its links go with it. Dogs who already have it in their plan keep their copy."
          confirmLabel="Delete"
          isDestructive
          onConfirm={confirmDelete}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </Screen>
  );
}

export function ElementScreen(): ReactElement {
  return <ElementRoute>{(element) => <ElementDetails element={element} />}</ElementRoute>;
}
