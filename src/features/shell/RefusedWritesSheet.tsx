import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import type { QueuedWrite } from "@/data/outbox/write";
import { discardRefusedWrite, retryRefusedWrite } from "@/data/syncState";

/** The author's own words, shown so that they can be copied before the write is discarded. */
function getTypedText({ fields }: QueuedWrite): string {
  return [fields.note, fields.text, fields.body]
    .filter((value) => typeof value === "string" && value !== "")
    .join("\n");
}

export function RefusedWritesSheet({
  writes,
  onClose,
}: {
  writes: QueuedWrite[];
  onClose: () => void;
}): ReactElement {
  return (
    <Sheet title="Not saved" onClose={onClose}>
      <Text color="soft">
        These changes weren&apos;t accepted. You may no longer have access to that dog or household.
      </Text>
      {writes.map((write) => (
        <Card key={write.id}>
          <Text variant="strong">{write.description}</Text>
          {getTypedText(write) !== "" && (
            <Text selectable color="soft">
              {getTypedText(write)}
            </Text>
          )}
          <View className="flex-row justify-end gap-8">
            <Button
              label="Discard"
              variant="danger"
              isCompact
              onPress={() => discardRefusedWrite(write.id)}
            />
            <Button label="Try again" isCompact onPress={() => retryRefusedWrite(write.id)} />
          </View>
        </Card>
      ))}
    </Sheet>
  );
}
