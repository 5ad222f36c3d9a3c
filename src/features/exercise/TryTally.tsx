import type { ReactElement } from "react";
import { View } from "react-native";
import { Avatar } from "@/components/ui/Avatar";
import { IconButton } from "@/components/ui/IconButton";
import { Section } from "@/components/ui/Section";
import { LiveText } from "@/components/ui/LiveText";
import { TRY_COUNT } from "@/domain/day/practice";

function TryMark({ isSuccess }: { isSuccess: boolean | undefined }): ReactElement {
  if (isSuccess === undefined)
    return <View className="h-avatar w-avatar rounded-full border-2 border-faint" />;
  return isSuccess ? <Avatar icon="check" tone="action" /> : <Avatar icon="minus" />;
}

export function TryTally({ tries, onUndo }: { tries: boolean[]; onUndo: () => void }): ReactElement {
  const successCount = tries.filter(Boolean).length;
  const status = (
    <LiveText variant="detail" color="faint">
      {tries.length === 0 ? "Mark each one below" : `${successCount} of ${tries.length} right`}
    </LiveText>
  );
  return (
    <Section title="Five tries" trailing={status}>
      <View className="flex-row items-center justify-between">
        {Array.from({ length: TRY_COUNT }, (_, index) => (
          <TryMark key={index} isSuccess={tries[index]} />
        ))}
        <IconButton
          icon="undo"
          label="Undo the last try"
          variant="plain"
          isDisabled={tries.length === 0}
          onPress={onUndo}
        />
      </View>
    </Section>
  );
}
