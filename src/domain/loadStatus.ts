export type LoadStatus = "loading" | "ready" | "failed";

/** The status of a view that needs every one of `results`. */
export function combineStatuses(...results: { status: LoadStatus }[]): LoadStatus {
  if (results.some((result) => result.status === "failed")) return "failed";
  return results.some((result) => result.status === "loading") ? "loading" : "ready";
}
