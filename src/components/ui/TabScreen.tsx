import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Icon } from "./Icon";
import { ScreenFrame, type ScreenBodyProps } from "./ScreenFrame";
import { Heading, Text } from "./Text";
import { useIsNarrow } from "./useIsNarrow";

export type TabScreenProps = ScreenBodyProps & {
  /** The faint line above the title. */
  overline: string;
  title: string;
  /** Turns the title into a button with a chevron. */
  titleAction?: { label: string; onPress: () => void };
  /** Round buttons at the right of the header. */
  headerActions?: ReactNode;
};

/** A top-level screen, shown above the tab bar. */
export function TabScreen({
  overline,
  title,
  titleAction,
  headerActions,
  ...bodyProps
}: TabScreenProps): ReactElement {
  // On a narrow screen a display-size title does not fit beside the header's buttons.
  const isNarrow = useIsNarrow();
  const heading = (
    <Heading
      level={1}
      variant={isNarrow ? "title" : "display"}
      numberOfLines={1}
      adjustsFontSizeToFit
      minimumFontScale={0.6}
      className="shrink"
    >
      {title}
    </Heading>
  );
  const header = (
    <View className="flex-row items-center gap-8 px-16 pb-12 pt-16">
      <View className="flex-1">
        <Text color="faint" numberOfLines={1}>
          {overline}
        </Text>
        {titleAction ? (
          <Pressable
            role="button"
            aria-label={titleAction.label}
            onPress={() => titleAction.onPress()}
            className="-my-4 max-w-full flex-row items-center gap-4 self-start py-4 active:opacity-60"
          >
            {heading}
            <Icon name="chevron-down" color="text" />
          </Pressable>
        ) : (
          heading
        )}
      </View>
      {headerActions}
    </View>
  );
  return <ScreenFrame header={header} isAboveTabBar {...bodyProps} />;
}
