import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { ELEMENT_TYPES } from "@/components/elementTypes";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { LoadState } from "@/components/ui/LoadState";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { showToast } from "@/components/ui/Toast";
import { removeLink } from "@/domain/methodology/links";
import type { MethodElement } from "@/domain/records/element";
import { routes } from "@/domain/routes";
import { useCurrentUser } from "../account/CurrentUserContext";
import { showErrorToast } from "../forms/useAction";
import { AddLinkSheet } from "./AddLinkSheet";
import { saveElementLinks } from "./elementWrites";
import type { ElementLinks, ResolvedLink } from "./useElementLinks";

function LinkRow({ label, link, source, otherEnd }: ResolvedLink): ReactElement {
  const { userId } = useCurrentUser();

  async function unlinkElements(): Promise<void> {
    await saveElementLinks(userId, source, removeLink(source.links, link));
    showToast({
      message: "Link removed.",
      action: {
        label: "Undo",
        onPress: () => saveElementLinks(userId, source, source.links).catch(showErrorToast),
      },
    });
  }

  return (
    <Row
      title={otherEnd.title}
      subtitle={ELEMENT_TYPES[otherEnd.type].label}
      icon={ELEMENT_TYPES[otherEnd.type].icon}
      onPress={() => router.push(routes.element(otherEnd.id))}
      control={
        <IconButton
          icon="link-off"
          label={`Remove link: ${label} ${otherEnd.title}`}
          variant="plain"
          onPress={() => unlinkElements().catch(showErrorToast)}
        />
      }
    />
  );
}

export function LinksSection({
  element,
  links,
}: {
  element: MethodElement;
  links: ElementLinks;
}): ReactElement {
  const [isAdding, setIsAdding] = useState(false);
  const allLinks = [...links.outgoing, ...links.incoming];
  const labels = [...new Set(allLinks.map(({ label }) => label))];
  const addButton = (
    <Button label="Add a link" icon="plus" variant="plain" isCompact onPress={() => setIsAdding(true)} />
  );
  return (
    <Section title="Links" trailing={addButton}>
      {labels.map((label) => (
        <View key={label} role="group" aria-label={label}>
          <Text variant="label" color="faint">
            {label}
          </Text>
          {allLinks
            .filter((link) => link.label === label)
            .map((link) => (
              <LinkRow key={link.otherEnd.id} {...link} />
            ))}
        </View>
      ))}
      <LoadState status={links.status} />
      {links.status === "ready" && allLinks.length === 0 && (
        <Text color="faint">No links yet. Say what this requires, trains or helps with.</Text>
      )}
      {isAdding && <AddLinkSheet source={element} onClose={() => setIsAdding(false)} />}
    </Section>
  );
}
