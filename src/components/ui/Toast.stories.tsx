import type { ReactElement } from "react";
import { action } from "storybook/actions";
import { Button } from "./Button";
import { ToastHost, showToast } from "./Toast";

export default { title: "UI/Toast" };

export function WithUndo(): ReactElement {
  return (
    <>
      <Button
        label="Log breakfast"
        onPress={() =>
          showToast({ message: "Breakfast logged.", action: { label: "Undo", onPress: action("undo") } })
        }
      />
      <ToastHost />
    </>
  );
}
