import { useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useState, type ReactElement } from "react";
import { ConfirmSheet } from "./ConfirmSheet";

function DiscardSheet({ onDiscard, onClose }: { onDiscard: () => void; onClose: () => void }): ReactElement {
  return (
    <ConfirmSheet
      title="Discard your changes?"
      message="What you entered here hasn't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}

/** Asks before the screen closes with unsaved changes, whether by the arrow, a swipe or Android's back button. */
export function DiscardGuard({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;
  return (
    <DiscardSheet
      onDiscard={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
