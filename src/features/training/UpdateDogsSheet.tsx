import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { showToast } from "@/components/ui/Toast";
import { callServer } from "@/data/callServer";
import {
  listAssignedCopiesCallable,
  updateAssignedCopiesCallable,
  type AssignedCopy,
} from "@/domain/callables/training";
import { formatCount } from "@/domain/text";
import { RequestFallback } from "../forms/RequestFallback";
import { useAction } from "../forms/useAction";
import { useRequest } from "../forms/useRequest";

const MAX_NAMED_DOG_COUNT = 8;

function describeCopies(copies: AssignedCopy[]): string {
  if (copies.length === 0) return "No dog is using this yet.";
  const names = copies.filter((copy) => copy.isOutdated).map((copy) => copy.dogName);
  if (names.length === 0) {
    return copies.some((copy) => copy.hasCustomSteps)
      ? "Apart from tailored steps, every dog using this is up to date."
      : "Every dog using this is up to date.";
  }
  const unnamedCount = names.length - MAX_NAMED_DOG_COUNT;
  const nameList = names.slice(0, MAX_NAMED_DOG_COUNT).join(", ");
  return `The latest text goes to ${nameList}${unnamedCount > 0 ? ` and ${unnamedCount} more` : ""}. Schedules and notes stay as they are.`;
}

export function UpdateDogsSheet({
  elementId,
  onClose,
}: {
  elementId: string;
  onClose: () => void;
}): ReactElement {
  const request = useRequest(elementId, () => callServer(listAssignedCopiesCallable, { elementId }));
  const [replaceStepsDogIds, setReplaceStepsDogIds] = useState<string[]>([]);
  const update = useAction(async () => {
    const { updatedCount } = await callServer(updateAssignedCopiesCallable, {
      elementId,
      replaceStepsDogIds,
    });
    showToast({ message: `Updated ${formatCount(updatedCount, "dog")}.` });
    onClose();
  });
  const copies = request.data ?? [];
  const tailoredCopies = copies.filter((copy) => copy.hasCustomSteps);
  const updateCount = copies.filter(
    (copy) => copy.isOutdated || replaceStepsDogIds.includes(copy.dogId),
  ).length;

  function toggleDog(dogId: string): void {
    setReplaceStepsDogIds((ids) =>
      ids.includes(dogId) ? ids.filter((id) => id !== dogId) : [...ids, dogId],
    );
  }

  const footer = updateCount > 0 && (
    <>
      <ErrorBanner message={update.error} />
      <Button
        label={`Update ${formatCount(updateCount, "dog")}`}
        isBusy={update.isRunning}
        onPress={update.run}
      />
    </>
  );
  return (
    <Sheet title="Dogs using this" onClose={onClose} footer={footer}>
      {request.data ? (
        <Text color="soft">{describeCopies(copies)}</Text>
      ) : (
        <RequestFallback request={request} />
      )}
      {tailoredCopies.length > 0 && (
        <View className="gap-4">
          <Text variant="label">Tailored steps are kept unless you choose to replace them</Text>
          {tailoredCopies.map(({ dogId, dogName, householdName }) => (
            <Row
              key={dogId}
              role="checkbox"
              title={`Replace ${dogName}'s steps`}
              subtitle={householdName}
              isSelected={replaceStepsDogIds.includes(dogId)}
              onPress={() => toggleDog(dogId)}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}
