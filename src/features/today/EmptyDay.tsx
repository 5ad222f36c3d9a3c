import type { ReactElement } from "react";
import { EmptyState } from "@/components/ui/EmptyState";

type EmptyDayProps = { isPast: boolean; isOwner: boolean; onAdd: () => void };

export function EmptyDay({ isPast, isOwner, onAdd }: EmptyDayProps): ReactElement {
  if (isPast) return <EmptyState icon="calendar-blank-outline" message="Nothing was planned for this day." />;
  if (!isOwner) {
    return (
      <EmptyState
        icon="calendar-blank-outline"
        message="Nothing is planned yet. What the owner adds shows here."
      />
    );
  }
  return (
    <EmptyState
      icon="bowl-mix-outline"
      message="Add a meal or walk to start your day"
      action={{ label: "Add to the day", icon: "plus", onPress: onAdd }}
    />
  );
}
