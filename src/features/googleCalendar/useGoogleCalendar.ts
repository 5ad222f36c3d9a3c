import { router, useLocalSearchParams, useNavigation } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { showToast } from "@/components/ui/Toast";
import { callServer } from "@/data/callServer";
import { consentBrowser } from "@/device/consent";
import {
  connectGoogleCalendarCallable,
  startGoogleConsentCallable,
  syncGoogleCalendarCallable,
  type ConsentResult,
} from "@/domain/callables/googleCalendar";
import { AppError } from "@/domain/errors";
import { useAction } from "../forms/useAction";

type GoogleCalendarActions = {
  requestConsent: () => void;
  syncCalendar: () => void;
  isRunning: boolean;
  error: string | null;
};

async function requestConsent(): Promise<void> {
  const request = await callServer(startGoogleConsentCallable, { returnTarget: consentBrowser.returnTarget });
  const result = await consentBrowser.openConsentPage(request);
  if (result) router.setParams(result);
}

async function syncCalendar(): Promise<void> {
  const { isConnected } = await callServer(syncGoogleCalendarCallable, {});
  if (isConnected) showToast({ message: "Google Calendar is up to date." });
}

/**
 * The consent result is always read from the route's parameters, because it arrives as a page load on the web
 * and as a deep link on Android, whose auth session can report a dismissal after success.
 */
export function useGoogleCalendar(): GoogleCalendarActions {
  const { state, code } = useLocalSearchParams<Partial<ConsentResult>>();
  const navigation = useNavigation<{ setParams: (params: Partial<ConsentResult>) => void }>();
  // The steps share one action, so that the screen has one busy state and shows only the latest error.
  const action = useAction((runStep: () => Promise<void>) => runStep());

  const redeemConsent = useEffectEvent(async (consentState: string) => {
    await action.run(async () => {
      if (code === undefined)
        throw new AppError("conflict", "Google didn't give Treatpouch access, so nothing changed.");
      await callServer(connectGoogleCalendarCallable, { state: consentState, code });
      await syncCalendar();
    });
    navigation.setParams({ state: undefined, code: undefined, error: undefined });
  });

  useEffect(() => {
    if (state !== undefined) void redeemConsent(state);
  }, [state]);

  return {
    requestConsent: () => void action.run(requestConsent),
    syncCalendar: () => void action.run(syncCalendar),
    isRunning: action.isRunning,
    error: action.error,
  };
}
