import type { ReactElement } from "react";
import { RecencyLabel } from "./RecencyLabel";

export default { title: "Shared/RecencyLabel" };

export function Unread(): ReactElement {
  return <RecencyLabel timeLabel="Tue" isUnread />;
}
