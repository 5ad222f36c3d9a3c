import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import type { Difference } from "@/domain/coaching/assignmentDifferences";

type ChangeCardProps = {
  title: string;
  subtitle?: string;
  differences?: Difference[];
  onEdit?: () => void;
  onRemove: () => void;
};

export function ChangeCard({
  title,
  subtitle,
  differences = [],
  onEdit,
  onRemove,
}: ChangeCardProps): ReactElement {
  return (
    <Card testID="draft-change">
      <View className="-my-8 -mr-8 flex-row items-center">
        <View className="flex-1 py-8">
          <Text variant="strong">{title}</Text>
          {subtitle !== undefined && (
            <Text variant="detail" color="soft">
              {subtitle}
            </Text>
          )}
        </View>
        {onEdit && (
          <IconButton icon="pencil-outline" variant="plain" label={`Edit ${title}`} onPress={onEdit} />
        )}
        <IconButton icon="close" variant="plain" label={`Drop ${title}`} onPress={onRemove} />
      </View>
      {differences.map(({ label, before, after }) => (
        <View key={label}>
          <Text variant="caption" color="faint">
            {label}
          </Text>
          <Text variant="detail" color="soft">
            {before !== null && `${before} → `}
            <Text variant="label">{after}</Text>
          </Text>
        </View>
      ))}
    </Card>
  );
}

/** Stands in for an item whose element has not loaded, or can no longer be used. */
export function UnresolvedCard({
  isLoading,
  onRemove,
}: {
  isLoading: boolean;
  onRemove: () => void;
}): ReactElement {
  if (isLoading) return <ChangeCard title="Loading…" onRemove={onRemove} />;
  return (
    <ChangeCard
      title="No longer in your methodology"
      subtitle="Drop this to confirm the rest."
      onRemove={onRemove}
    />
  );
}
