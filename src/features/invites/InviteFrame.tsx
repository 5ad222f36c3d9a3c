import type { ReactElement } from "react";
import { goBack } from "@/components/navigation";
import { Button } from "@/components/ui/Button";
import { ScreenFrame, type ScreenBodyProps } from "@/components/ui/ScreenFrame";
import { Heading } from "@/components/ui/Text";
import { showErrorToast } from "../forms/useAction";
import { releaseHeldInvite } from "./releaseHeldInvite";

/** Has no back arrow, because the start route would reopen an invite that is still held. */
export function InviteFrame(bodyProps: ScreenBodyProps): ReactElement {
  const header = (
    <Heading level={1} variant="strong" className="p-16 text-center">
      Your invite
    </Heading>
  );
  return <ScreenFrame header={header} {...bodyProps} />;
}

export function DismissInviteButton({ token }: { token: string }): ReactElement {
  function dismissInvite(): void {
    releaseHeldInvite(token).then(() => goBack(), showErrorToast);
  }
  return <Button label="Not now" variant="plain" onPress={dismissInvite} />;
}
