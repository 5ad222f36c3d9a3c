import { useEffect, useRef, type ReactElement } from "react";
import { View } from "react-native";
import { goBack } from "@/components/navigation";
import { Banner, ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { assertOnline } from "@/data/connectivity";
import { getServices } from "@/data/services";
import { AppError } from "@/domain/errors";
import { LIMITS } from "@/domain/limits";
import { useCurrentUser } from "../account/CurrentUserContext";
import { useCapabilities } from "../account/useCapabilities";
import { useAction } from "../forms/useAction";
import { LegalLinks } from "../legal/LegalLinks";
import { usePaywallRequest } from "./paywallRequest";
import { PlanOffer } from "./PlanOffer";

export function PaywallScreen(): ReactElement {
  const { billing } = getServices();
  const { role } = useCurrentUser().account;
  const capabilities = useCapabilities();
  const request = usePaywallRequest();
  const hasProRef = useRef(false);

  // Reporting on unmount covers every way of leaving, and lets the gated action navigate from its own screen.
  useEffect(() => () => request?.finish(hasProRef.current), [request]);

  function closeWithPro(): void {
    hasProRef.current = true;
    goBack();
  }

  const purchase = useAction(async () => {
    assertOnline();
    if ((await billing?.purchase()) === "pro") closeWithPro();
  });
  const restoration = useAction(async () => {
    assertOnline();
    if ((await billing?.restore()) !== "pro")
      throw new AppError("notFound", "We didn't find a purchase to restore.");
    closeWithPro();
  });

  const footer = billing && (
    <>
      <ErrorBanner message={purchase.error ?? restoration.error} />
      <Button label="Get Pro" isBusy={purchase.isRunning} onPress={purchase.run} />
      <Button
        label="Restore purchase"
        variant="secondary"
        isBusy={restoration.isRunning}
        onPress={restoration.run}
      />
    </>
  );

  return (
    <Screen title="Treatpouch Pro" footer={footer}>
      {request?.reason ? <Banner icon="lock-outline" message={request.reason} /> : null}
      {billing ? (
        <PlanOffer billing={billing} />
      ) : (
        <Banner tone="caution" message="Purchases are unavailable in this version of Treatpouch." />
      )}
      <View>
        {role === "trainer" && (
          <Row
            icon="account-group-outline"
            title="Unlimited clients"
            subtitle="Plans, sessions and the week at home for every family."
          />
        )}
        <Row icon="dog" title="Unlimited dogs of your own" subtitle="Care for and train more than one." />
        {capabilities?.hasAssistant !== false && (
          <Row
            icon="creation-outline"
            title={`${LIMITS.monthlyCredits.pro} assistant credits a month`}
            subtitle={`For handouts and session drafts. The free plan has ${LIMITS.monthlyCredits.free}.`}
          />
        )}
      </View>
      <LegalLinks caption="Families and helpers never pay to follow a trainer's plan." />
    </Screen>
  );
}
