import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { showToast } from "@/components/ui/Toast";
import { copyText } from "@/device/share";
import { showErrorToast } from "../forms/useAction";

async function copyLink(url: string): Promise<void> {
  const wasCopied = await copyText(url);
  showToast({
    message: wasCopied ? "Link copied" : "We couldn't copy it. Select the link and copy it yourself.",
  });
}

export function CopyableLink({ url }: { url: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-4 rounded-field bg-well p-4 pl-12">
      <Text selectable variant="detail" color="soft" numberOfLines={1} className="flex-1">
        {url}
      </Text>
      <Button
        label="Copy link"
        icon="content-copy"
        variant="plain"
        isCompact
        onPress={() => copyLink(url).catch(showErrorToast)}
      />
    </View>
  );
}
