import type { ReactElement } from "react";
import { LoadState } from "./LoadState";

export default { title: "UI/LoadState" };

export function Loading(): ReactElement {
  return <LoadState status="loading" />;
}

export function Failed(): ReactElement {
  return <LoadState status="failed" />;
}
