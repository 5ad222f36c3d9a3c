import { router, useLocalSearchParams, useNavigation } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { callServer } from "@/data/callServer";
import { consentBrowser } from "@/device/consent";
import {
  connectGoogleCalendarCallable,
  startGoogleConsentCallable,
  type ConsentResult,
} from "@/domain/callables/googleCalendar";
import { AppError } from "@/domain/errors";
import { useAction, type Action } from "../forms/useAction";

async function requestConsent(): Promise<void> {
  const request = await callServer(startGoogleConsentCallable, { returnTarget: consentBrowser.returnTarget });
  const result = await consentBrowser.openConsentPage(request);
  if (result) router.setParams(result);
}

async function redeemConsent({ state, code }: ConsentResult): Promise<void> {
  if (code === undefined)
    throw new AppError("conflict", "Google didn't give Treatpouch access, so nothing changed.");
  await callServer(connectGoogleCalendarCallable, { state, code });
}

/**
 * The action that connects Google Calendar. Its result is always read from the route's parameters: it arrives
 * as a page load on the web, and as a deep link on Android, whose auth session can report a dismissal after success.
 */
export function useGoogleConsent(onConnected: () => void): Action<[]> {
  const { state, code } = useLocalSearchParams<Partial<ConsentResult>>();
  const navigation = useNavigation<{ setParams: (params: Partial<ConsentResult>) => void }>();
  const request = useAction(requestConsent);
  const redemption = useAction(redeemConsent);

  const handleResult = useEffectEvent(async (result: ConsentResult) => {
    const isConnected = await redemption.run(result);
    // A code works once, so a reload must not present it again.
    navigation.setParams({ state: undefined, code: undefined, error: undefined });
    if (isConnected) onConnected();
  });

  useEffect(() => {
    if (state !== undefined) void handleResult({ state, code });
  }, [state, code]);

  const isRunning = request.isRunning || redemption.isRunning;
  return { run: request.run, isRunning, error: isRunning ? null : (request.error ?? redemption.error) };
}
