import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from "react";
import { Modal, Pressable, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing } from "@/theme/dimensions";
import { IconButton } from "./IconButton";
import { KeyboardPaddedView } from "./keyboard";
import { ShellContext } from "./ShellContext";
import { Heading } from "./Text";
import { useIsMotionReduced } from "./useIsMotionReduced";

export type SheetProps = PropsWithChildren<{
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** Set to false when `children` scroll by themselves. */
  isScrollable?: boolean;
}>;

/** Lets a sheet tell the sheet that contains it that it is covered, so that screen readers skip the lower one. */
const SetParentCoveredContext = createContext<((isCovered: boolean) => void) | null>(null);

/** A floating sheet. It is open while mounted, so render it conditionally and its state resets on close. */
export function Sheet({ title, onClose, footer, isScrollable = true, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useIsMotionReduced();
  const { areSheetsHidden } = use(ShellContext);
  const [isCovered, setIsCovered] = useState(false);
  const setParentCovered = use(SetParentCoveredContext);
  useEffect(() => {
    setParentCovered?.(true);
    return () => setParentCovered?.(false);
  }, [setParentCovered]);

  return (
    <SetParentCoveredContext value={setIsCovered}>
      <Modal
        aria-hidden={isCovered}
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        visible={!areSheetsHidden}
        animationType={isMotionReduced ? "none" : "fade"}
        aria-label={title}
        onRequestClose={onClose}
      >
        <KeyboardPaddedView>
          <View
            className="flex-1 justify-end px-8"
            style={{
              paddingTop: insets.top + spacing[8],
              paddingBottom: Math.max(insets.bottom, spacing[24]),
            }}
          >
            <View className="z-10 w-full max-w-column shrink gap-8 self-center rounded-card bg-page py-16">
              <View className="flex-row items-center gap-12 px-16">
                <Heading variant="title" numberOfLines={3} className="flex-1">
                  {title}
                </Heading>
                <IconButton icon="close" label="Close" onPress={onClose} />
              </View>
              {isScrollable ? (
                <ScrollView
                  keyboardShouldPersistTaps="handled"
                  className="grow-0"
                  contentContainerClassName="gap-12 px-16"
                >
                  {children}
                </ScrollView>
              ) : (
                <View className="shrink gap-12">{children}</View>
              )}
              {footer ? <View className="gap-8 px-16 pt-8">{footer}</View> : null}
            </View>
            <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0 bg-scrim" />
          </View>
        </KeyboardPaddedView>
      </Modal>
    </SetParentCoveredContext>
  );
}
