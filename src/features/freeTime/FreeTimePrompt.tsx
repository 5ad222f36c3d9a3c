import { useState, type ReactElement } from "react";
import { useFormatter } from "@/components/FormatterContext";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { EMPTY_AVAILABILITY } from "@/domain/arranging/availability";
import type { Dog } from "@/domain/records/dog";
import { showErrorToast } from "../forms/useAction";
import { useSaveAvailability } from "./availabilityData";
import { FreeTimeSheet } from "./FreeTimeSheet";

/** Asks an owner whose household has no windows to add some, or to choose manual mode. */
export function FreeTimePrompt({ dog }: { dog: Dog }): ReactElement {
  const { firstWeekday } = useFormatter();
  const saveAvailability = useSaveAvailability(dog);
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      <EmptyState
        icon="clock-outline"
        message={`Tell us when you're usually free, and we'll fit ${dog.name}'s practice and walks into it.`}
      />
      <Button label="Add my free time" icon="plus" onPress={() => setIsAdding(true)} />
      <Button
        label="I'll set times by hand"
        variant="secondary"
        onPress={() => saveAvailability({ ...EMPTY_AVAILABILITY, isManual: true }).catch(showErrorToast)}
      />
      {isAdding && (
        <FreeTimeSheet
          dog={dog}
          availability={EMPTY_AVAILABILITY}
          weekday={firstWeekday}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
