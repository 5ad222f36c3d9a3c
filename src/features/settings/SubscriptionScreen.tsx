import type { ReactElement } from "react";
import { Linking } from "react-native";
import { useFormatter } from "@/components/FormatterContext";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { getServices, type Billing } from "@/data/services";
import { useNowMs } from "@/device/clock";
import { getCreditBalance } from "@/domain/credits";
import type { PlanTier } from "@/domain/records/user";
import { routes } from "@/domain/routes";
import { useCurrentUser } from "../account/CurrentUserContext";
import { useCapabilities } from "../account/useCapabilities";
import { useAction } from "../forms/useAction";
import { openPaywall } from "../paywall/paywallRequest";
import { PLAN_NAMES } from "./planNames";

const PLAN_DESCRIPTIONS: Record<PlanTier, string> = {
  free: "One dog of your own, and any dog that comes with a trainer's plan.",
  pro: "Care for and train as many dogs as you like. If Pro ends, nothing is deleted.",
};

function CreditsSection(): ReactElement {
  const { formatDate } = useFormatter();
  const { allowance, remainingCount, renewsOn } = getCreditBalance(useCurrentUser().account, useNowMs());
  return (
    <Section title="Assistant credits" hasBand={false}>
      <Text variant="strong">{`${remainingCount} of ${allowance} left`}</Text>
      <ProgressBar fraction={remainingCount / allowance} label="Credits left" />
      <Text variant="detail" color="faint">
        {`Each handout import or session draft uses one. Credits renew on ${formatDate(renewsOn, "withYear")}.`}
      </Text>
    </Section>
  );
}

function ManageSubscriptionButton({ billing }: { billing: Billing }): ReactElement {
  const management = useAction(async () => Linking.openURL((await billing.getPlan()).managementUrl));
  return (
    <>
      <ErrorBanner message={management.error} />
      <Button
        label="Manage or cancel"
        icon="open-in-new"
        variant="secondary"
        isBusy={management.isRunning}
        onPress={management.run}
      />
    </>
  );
}

export function SubscriptionScreen(): ReactElement {
  const { planTier } = useCurrentUser().account;
  const { billing } = getServices();
  const capabilities = useCapabilities();
  const footer =
    planTier === "free" ? (
      <Button label={billing ? "Upgrade or restore" : "See what Pro adds"} onPress={openPaywall} />
    ) : (
      billing && <ManageSubscriptionButton billing={billing} />
    );
  return (
    <Screen title="Subscription" backHref={routes.settings} footer={footer}>
      <Card tone="hero">
        <Text variant="label" color="on-hero">
          Your plan
        </Text>
        <Text variant="display" color="spark">
          {PLAN_NAMES[planTier]}
        </Text>
        <Text variant="detail" color="on-hero">
          {PLAN_DESCRIPTIONS[planTier]}
        </Text>
      </Card>
      {capabilities?.hasAssistant !== false && <CreditsSection />}
    </Screen>
  );
}
