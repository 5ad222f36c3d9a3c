import type { ReactElement } from "react";
import type { LoadStatus } from "@/domain/loadStatus";
import { MissingRecordScreen } from "../shell/MissingRecordScreen";
import { useMethodologyHref } from "./methodologyRoutes";

/** A MissingRecordScreen that leads back to the methodology. */
export function UnavailableScreen(props: {
  title: string;
  status: LoadStatus;
  message: string;
}): ReactElement {
  return <MissingRecordScreen {...props} icon="book-open-variant" backHref={useMethodologyHref()} />;
}
