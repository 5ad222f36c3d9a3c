import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { ErrorBanner } from "@/components/ui/Banner";
import type { IconName } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { LoadState } from "@/components/ui/LoadState";
import { addLink, RELATION_LABELS, RELATIONS, type Relation } from "@/domain/methodology/links";
import type { MethodElement } from "@/domain/records/element";
import { useCurrentUser } from "../account/CurrentUserContext";
import { useAction } from "../forms/useAction";
import { ElementPickerSheet } from "../training/ElementPickerSheet";
import { ORDERED_ELEMENT_TYPES } from "./elementGuidance";
import { saveElementLinks } from "./elementWrites";
import { useElements } from "./useElements";

const RELATION_ICONS: Record<Relation, IconName> = {
  requires: "stairs-up",
  trains: "school-outline",
  helpsWith: "hand-heart-outline",
};

type AddLinkSheetProps = { source: MethodElement; onClose: () => void };

type RelationSheetProps = AddLinkSheetProps & { target: MethodElement; onSaved: () => void };

function RelationSheet({ source, target, onSaved, onClose }: RelationSheetProps): ReactElement {
  const { userId } = useCurrentUser();
  // The loop check needs every element.
  const { data: elements, status } = useElements();
  const linking = useAction(async (relation: Relation) => {
    await saveElementLinks(userId, source, addLink(source, { relation, targetId: target.id }, elements));
    onSaved();
  });
  return (
    <Sheet title="How are they linked?" onClose={onClose}>
      <Text color="soft">{`${source.title}…`}</Text>
      <ErrorBanner message={linking.error} />
      <LoadState status={status} />
      {status === "ready" && (
        <View>
          {RELATIONS.map((relation) => (
            <Row
              key={relation}
              icon={RELATION_ICONS[relation]}
              title={RELATION_LABELS[relation].outgoing}
              subtitle={target.title}
              onPress={() => linking.run(relation)}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}

export function AddLinkSheet({ source, onClose }: AddLinkSheetProps): ReactElement {
  const [target, setTarget] = useState<MethodElement | null>(null);
  return (
    <ElementPickerSheet
      title="Link to"
      types={ORDERED_ELEMENT_TYPES}
      excludedIds={[source.id]}
      onPick={setTarget}
      onClose={onClose}
    >
      {target && (
        <RelationSheet source={source} target={target} onSaved={onClose} onClose={() => setTarget(null)} />
      )}
    </ElementPickerSheet>
  );
}
