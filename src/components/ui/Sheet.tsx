import {
  createContext,
  use,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type SetStateAction,
} from "react";
import { Modal, Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing } from "@/theme/dimensions";
import { GestureRoot } from "./GestureRoot";
import { KeyboardPaddedView } from "./keyboard";
import { SheetPanel, type SheetProps } from "./SheetPanel";
import { IsScreenFocusedContext } from "./ShellContext";
import { useIsMotionReduced } from "./useIsMotionReduced";

export type { SheetProps };

/** By id, in opening order. */
type NestedSheets = Map<string, SheetProps>;
type SetNestedSheets = Dispatch<SetStateAction<NestedSheets>>;

const SetNestedSheetsContext = createContext<SetNestedSheets | null>(null);

function SheetModal(props: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useIsMotionReduced();
  // A native modal would otherwise cover a screen that is pushed above its own, such as the paywall.
  const isScreenFocused = use(IsScreenFocusedContext);
  const [nestedSheets, setNestedSheets] = useState<NestedSheets>(new Map());
  const topSheet = [...nestedSheets.values()].at(-1) ?? props;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isScreenFocused}
      animationType={isMotionReduced ? "none" : "fade"}
      aria-label={topSheet.title}
      onRequestClose={topSheet.onClose}
    >
      <GestureRoot>
        <KeyboardPaddedView>
          <View
            className="flex-1 justify-end px-8"
            style={{
              paddingTop: insets.top + spacing[8],
              paddingBottom: Math.max(insets.bottom, spacing[24]),
            }}
          >
            <SetNestedSheetsContext value={setNestedSheets}>
              <SheetPanel {...props} isCovered={props !== topSheet} />
              {[...nestedSheets].map(([id, sheet]) => (
                <SheetPanel key={id} {...sheet} isCovered={sheet !== topSheet} />
              ))}
            </SetNestedSheetsContext>
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={topSheet.onClose}
              className="absolute inset-0 bg-scrim"
            />
          </View>
        </KeyboardPaddedView>
      </GestureRoot>
    </Modal>
  );
}

/** Shows its panel in the enclosing sheet's modal, because iOS cannot dismiss two modals at once. */
function NestedSheet({
  sheet,
  setNestedSheets,
}: {
  sheet: SheetProps;
  setNestedSheets: SetNestedSheets;
}): null {
  const id = useId();
  useLayoutEffect(
    () => setNestedSheets((sheets) => new Map(sheets).set(id, sheet)),
    [id, sheet, setNestedSheets],
  );
  useLayoutEffect(
    () => () => setNestedSheets((sheets) => new Map([...sheets].filter(([key]) => key !== id))),
    [id, setNestedSheets],
  );
  return null;
}

/** A floating sheet. It is open while mounted, so render it conditionally and its state resets on close. */
export function Sheet(props: SheetProps): ReactElement {
  const setNestedSheets = use(SetNestedSheetsContext);
  return setNestedSheets ? (
    <NestedSheet sheet={props} setNestedSheets={setNestedSheets} />
  ) : (
    <SheetModal {...props} />
  );
}
