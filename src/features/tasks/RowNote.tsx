import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";

type RowNoteProps = { icon: IconName; text: string; color?: "soft" | "caution"; numberOfLines?: number };

/** A line with a small icon below a row's subtitle. */
export function RowNote({ icon, text, color = "soft", numberOfLines }: RowNoteProps): ReactElement {
  return (
    <View className="flex-row gap-4 pt-2">
      <View className="pt-2">
        <Icon name={icon} size="small" color={color} />
      </View>
      <Text variant="detail" color={color} numberOfLines={numberOfLines} className="flex-1">
        {text}
      </Text>
    </View>
  );
}

/** The note and the flag of a log or a quick entry. */
export function AuthorNote({ note, isFlagged }: { note: string; isFlagged: boolean }): ReactElement {
  return (
    <>
      {note !== "" && <RowNote icon="note-text-outline" text={note} />}
      {isFlagged && <RowNote icon="flag-outline" color="caution" text="Flagged for the trainer" />}
    </>
  );
}
