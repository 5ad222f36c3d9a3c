import type { ReactElement } from "react";
import { FlatList, type FlatListProps } from "react-native";
import { SCREEN_CONTENT_STYLE } from "@/components/ui/ScreenFrame";
import type { MethodElement } from "@/domain/records/element";
import { ElementRow } from "./ElementRow";

function renderElement({ item }: { item: MethodElement }): ReactElement {
  return <ElementRow element={item} />;
}

export function ElementList(props: Omit<FlatListProps<MethodElement>, "renderItem">): ReactElement {
  return (
    <FlatList
      testID="element-list"
      renderItem={renderElement}
      initialNumToRender={8}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={SCREEN_CONTENT_STYLE}
      {...props}
    />
  );
}
