import type { ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { restartApp } from "@/device/restartApp";
import { MessageScreen } from "./MessageScreen";

/** Replaces the whole navigator after a render error, so leaving a screen that keeps failing takes a restart. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const footer = (
    <>
      <Button label="Try again" onPress={retry} />
      <Button label="Restart Treatpouch" variant="secondary" onPress={restartApp} />
    </>
  );
  return (
    <MessageScreen
      icon="bandage"
      title="Something went wrong"
      message="That's on us. Everything you had saved or logged is still here."
      footer={footer}
    />
  );
}
