import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { ELEMENT_TYPES } from "@/components/elementTypes";
import { useFormatter } from "@/components/FormatterContext";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import type { MethodElement } from "@/domain/records/element";
import { assignmentScheduleSchema } from "@/domain/records/plan";
import { formatSchedule } from "@/domain/training/formatSchedule";
import type { ScheduledElement } from "@/domain/training/programs";
import { AssignmentScheduleFields } from "./AssignmentScheduleFields";

type ScheduledElementListProps = {
  /** Includes the elements that `value` refers to. */
  elements: MethodElement[];
  value: ScheduledElement[];
  onChange: (value: ScheduledElement[]) => void;
  initialExpandedId?: string;
  isRemovable?: boolean;
};

/** Chosen elements, each of which expands to its schedule inputs. */
export function ScheduledElementList({
  elements,
  value,
  onChange,
  initialExpandedId,
  isRemovable = false,
}: ScheduledElementListProps): ReactElement {
  const formatter = useFormatter();
  const [expandedId, setExpandedId] = useState(initialExpandedId);

  function renderEntry(entry: ScheduledElement): ReactElement | null {
    const element = elements.find(({ id }) => id === entry.elementId);
    if (!element) return null;
    const hasDuration = element.type === "activity";
    // An invalid entry stays expanded, so that its error is visible.
    const isExpanded = element.id === expandedId || !assignmentScheduleSchema.safeParse(entry).success;
    return (
      <View key={element.id} role="group" aria-label={element.title}>
        <Row
          icon={ELEMENT_TYPES[element.type].icon}
          title={element.title}
          subtitle={formatSchedule(entry, formatter, { hasDuration })}
          isSelected={isExpanded}
          trailing={<Icon name={isExpanded ? "chevron-up" : "chevron-down"} color="faint" />}
          control={
            isRemovable && (
              <IconButton
                icon="trash-can-outline"
                label={`Remove ${element.title}`}
                variant="plain"
                onPress={() => onChange(value.filter((item) => item !== entry))}
              />
            )
          }
          onPress={() => setExpandedId(isExpanded ? undefined : element.id)}
        />
        {isExpanded && (
          <View className="gap-12 py-12">
            <AssignmentScheduleFields
              value={entry}
              hasDuration={hasDuration}
              onChange={(schedule) =>
                onChange(value.map((item) => (item === entry ? { ...item, ...schedule } : item)))
              }
            />
          </View>
        )}
      </View>
    );
  }

  return <View>{value.map(renderEntry)}</View>;
}
