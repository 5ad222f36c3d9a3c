import {
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  type RefCallback,
} from "react";
import { View, type ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing } from "@/theme/dimensions";
import { KeyboardFooter, KeyboardScrollView } from "./keyboard";
import { IsScreenFocusedContext, ShellContext } from "./ShellContext";
import { toastClearance } from "./Toast";

const TAB_BAR_HEIGHT = 68;

/** For a screen that brings its own FlatList or ScrollView: pass it as `contentContainerStyle`. */
export const SCREEN_CONTENT_STYLE = { paddingHorizontal: spacing[16], paddingBottom: spacing[24] };

const SCROLL_CONTENT_STYLE = { ...SCREEN_CONTENT_STYLE, gap: spacing[12], flexGrow: 1 };

export type ScreenBodyProps = PropsWithChildren<{
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Set to false when `children` scroll by themselves. */
  isScrollable?: boolean;
  scrollRef?: RefCallback<ScrollView>;
}>;

type ScreenFrameProps = ScreenBodyProps & { header?: ReactNode; isAboveTabBar?: boolean };

/** The column, safe areas, banner, scrolling body and pinned footer that every screen shares. */
export function ScreenFrame({
  header,
  footer,
  isScrollable = true,
  scrollRef,
  isAboveTabBar = false,
  children,
}: ScreenFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { banner } = use(ShellContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const isFocused = use(IsScreenFocusedContext);
  const bottomBarsHeight = (footer ? footerHeight : 0) + (isAboveTabBar ? TAB_BAR_HEIGHT : 0);
  useEffect(() => {
    if (isFocused) toastClearance.setValue(bottomBarsHeight);
  }, [isFocused, bottomBarsHeight]);

  return (
    <View className="flex-1 bg-page" style={{ paddingTop: insets.top, paddingBottom: bottomInset }}>
      <View className="w-full max-w-column flex-1 self-center">
        {header}
        {banner}
        {isScrollable ? (
          <KeyboardScrollView
            scrollRef={scrollRef}
            bottomOffset={footerHeight + spacing[24]}
            contentContainerStyle={SCROLL_CONTENT_STYLE}
          >
            {children}
          </KeyboardScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer ? (
          <KeyboardFooter bottomInset={bottomInset} isSticky={!isAboveTabBar}>
            <View
              className="gap-8 bg-page px-16 pb-16 pt-8"
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            >
              {footer}
            </View>
          </KeyboardFooter>
        ) : null}
      </View>
    </View>
  );
}
