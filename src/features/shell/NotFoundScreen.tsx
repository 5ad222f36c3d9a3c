import type { ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { MessageScreen } from "./MessageScreen";
import { resetNavigation } from "./resetNavigation";

export function NotFoundScreen(): ReactElement {
  return (
    <MessageScreen
      icon="paw"
      title="We can't find that page"
      message="The link may be incomplete or out of date."
      footer={<Button label="Back to Treatpouch" onPress={resetNavigation} />}
    />
  );
}
