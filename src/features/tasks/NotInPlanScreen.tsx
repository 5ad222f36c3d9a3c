import type { ReactElement } from "react";
import type { LoadStatus } from "@/domain/loadStatus";
import { MissingRecordScreen } from "../shell/MissingRecordScreen";

/** Shown for a task or plan item that is still loading, failed to load or does not exist. */
export function NotInPlanScreen(props: { title: string; status: LoadStatus }): ReactElement {
  return <MissingRecordScreen {...props} message="This is no longer in the plan." />;
}
