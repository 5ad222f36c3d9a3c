import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { ELEMENT_TYPES } from "@/components/elementTypes";
import { Row } from "@/components/ui/Row";
import type { ElementContent, MethodElement } from "@/domain/records/element";
import { routes } from "@/domain/routes";
import { formatCount, joinDetails } from "@/domain/text";

/** Formats "Activity · 3 steps". */
export function describeElement({ type, steps }: ElementContent): string {
  return joinDetails([ELEMENT_TYPES[type].label, steps.length > 0 && formatCount(steps.length, "step")]);
}

export const ElementRow = memo(function ElementRow({ element }: { element: MethodElement }): ReactElement {
  return (
    <Row
      title={element.title}
      subtitle={describeElement(element)}
      icon={ELEMENT_TYPES[element.type].icon}
      onPress={() => router.push(routes.element(element.id))}
    />
  );
});
