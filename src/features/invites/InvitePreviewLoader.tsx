import type { ReactElement } from "react";
import { goBack } from "@/components/navigation";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import type { IconName } from "@/components/ui/Icon";
import { callServer } from "@/data/callServer";
import { heldInviteToken } from "@/data/heldInvite";
import { previewInviteCallable, type InvitePreview, type UnusableInvite } from "@/domain/callables/invites";
import { describeUnusableInvite } from "@/domain/households/inviteText";
import { RequestFallback } from "../forms/RequestFallback";
import { useRequest } from "../forms/useRequest";
import { DismissInviteButton, InviteFrame } from "./InviteFrame";
import { releaseHeldInvite } from "./releaseHeldInvite";

const STATUS_ICONS: Record<UnusableInvite["status"], IconName> = {
  unknown: "link-variant-off",
  used: "link-variant-off",
  cancelled: "link-variant-off",
  expired: "clock-outline",
  own: "share-variant-outline",
  member: "account-group-outline",
};

type InvitePreviewLoaderProps = {
  token: string;
  /** Holds a usable invite on the device, so that it is reopened after sign-in. */
  shouldHold?: boolean;
  children: (preview: InvitePreview, isHeld: boolean) => ReactElement;
};

/** Renders `children` for an invite that can be accepted, and otherwise says why it cannot. */
export function InvitePreviewLoader({
  token,
  shouldHold = false,
  children: renderScreen,
}: InvitePreviewLoaderProps): ReactElement {
  const request = useRequest(token, async () => {
    const preview = await callServer(previewInviteCallable, { token });
    if (preview.status !== "pending") await releaseHeldInvite(token);
    else if (shouldHold) await heldInviteToken.write(token);
    return { preview, isHeld: (await heldInviteToken.read()) === token };
  });

  if (!request.data) {
    return (
      <InviteFrame footer={request.error !== null && <DismissInviteButton token={token} />}>
        <RequestFallback request={request} />
      </InviteFrame>
    );
  }
  const { preview, isHeld } = request.data;
  if (preview.status === "pending") return renderScreen(preview, isHeld);
  return (
    <InviteFrame footer={<Button label="Continue to Treatpouch" onPress={goBack} />}>
      <EmptyState icon={STATUS_ICONS[preview.status]} message={describeUnusableInvite(preview)} />
    </InviteFrame>
  );
}
