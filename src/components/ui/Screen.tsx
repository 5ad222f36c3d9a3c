import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { goBack } from "../navigation";
import { IconButton } from "./IconButton";
import { ScreenFrame, type ScreenBodyProps } from "./ScreenFrame";
import { Heading } from "./Text";

export type ScreenProps = ScreenBodyProps & {
  title: string;
  /** Where Back leads when the screen was opened directly. */
  backHref?: string;
  isBackDisabled?: boolean;
  /** One IconButton at the right of the header. */
  headerAction?: ReactNode;
};

/** An inner screen: back arrow, centered title and an optional pinned footer. */
export function Screen({
  title,
  backHref,
  isBackDisabled,
  headerAction,
  ...bodyProps
}: ScreenProps): ReactElement {
  const header = (
    <View className="flex-row items-center gap-8 px-4 py-8">
      <IconButton
        icon="arrow-left"
        label="Back"
        variant="plain"
        isDisabled={isBackDisabled}
        onPress={() => goBack(backHref)}
      />
      <Heading level={1} variant="strong" numberOfLines={2} className="flex-1 text-center">
        {title}
      </Heading>
      <View className="min-w-target">{headerAction}</View>
    </View>
  );
  return <ScreenFrame header={header} {...bodyProps} />;
}
