import type { ReactElement } from "react";
import type { LoadStatus } from "@/domain/loadStatus";
import { MissingRecordScreen } from "../shell/MissingRecordScreen";

export function SessionFallback(props: { title: string; status: LoadStatus }): ReactElement {
  return <MissingRecordScreen {...props} message="We couldn't find this session." />;
}
