import { useState, type ReactElement } from "react";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { showToast } from "@/components/ui/Toast";
import { callServer } from "@/data/callServer";
import {
  disconnectGoogleCalendarCallable,
  syncGoogleCalendarCallable,
} from "@/domain/callables/googleCalendar";
import { CALENDAR_NAME } from "@/domain/records/googleCalendar";
import type { Account } from "@/domain/records/user";
import { ConfirmSheet } from "../forms/ConfirmSheet";
import { useAction } from "../forms/useAction";
import { useGoogleConsent } from "./useGoogleConsent";

async function syncCalendar(): Promise<void> {
  const { isConnected } = await callServer(syncGoogleCalendarCallable, {});
  if (isConnected) showToast({ message: "Google Calendar is up to date." });
}

export function ConnectionActions({ status }: { status: Account["googleCalendarStatus"] }): ReactElement {
  const sync = useAction(syncCalendar);
  const consent = useGoogleConsent(sync.run);
  const [isConfirmingDisconnect, setIsConfirmingDisconnect] = useState(false);
  const isConnected = status === "connected";

  return (
    <>
      <ErrorBanner message={isConnected ? sync.error : consent.error} />
      {isConnected ? (
        <Button label="Sync now" icon="sync" isBusy={sync.isRunning} onPress={sync.run} />
      ) : (
        <Button
          label={status === "disconnected" ? "Connect Google Calendar" : "Reconnect"}
          isBusy={consent.isRunning}
          onPress={consent.run}
        />
      )}
      {status !== "disconnected" && (
        <Button label="Disconnect" variant="secondary" onPress={() => setIsConfirmingDisconnect(true)} />
      )}
      {isConfirmingDisconnect && (
        <ConfirmSheet
          title="Disconnect Google Calendar?"
          message={`Your sessions stay in Treatpouch. “${CALENDAR_NAME}” stays in Google but stops updating, and you can delete it there.`}
          confirmLabel="Disconnect"
          isDestructive
          onConfirm={() => callServer(disconnectGoogleCalendarCallable, {})}
          onClose={() => setIsConfirmingDisconnect(false)}
        />
      )}
    </>
  );
}
