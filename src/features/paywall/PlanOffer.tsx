import type { ReactElement } from "react";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import type { Billing } from "@/data/services";
import { RequestFallback } from "../forms/RequestFallback";
import { useRequest } from "../forms/useRequest";

export function PlanOffer({ billing }: { billing: Billing }): ReactElement {
  const request = useRequest("billingPlan", billing.getPlan);
  if (!request.data) return <RequestFallback request={request} />;
  const { name, price, period, terms } = request.data;
  return (
    <Card tone="hero">
      <Text variant="label" color="on-hero">
        {name}
      </Text>
      <Text variant="display" color="spark">{`${price} a ${period}`}</Text>
      <Text variant="detail" color="on-hero">
        {terms}
      </Text>
    </Card>
  );
}
