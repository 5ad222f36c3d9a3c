import { getLoopbackUrl, getProcessPorts } from "../ports";

export function getStandInUrl(path: string): string {
  return `${getLoopbackUrl(getProcessPorts().standIns)}${path}`;
}

/** Sends a GET to the stand-in server, or a POST when there is a `body`, and resolves to the JSON response. */
export async function requestStandIn<Result>(path: string, body?: unknown): Promise<Result> {
  const postOptions = {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify(body),
  };
  const response = await fetch(getStandInUrl(path), body === undefined ? {} : postOptions);
  if (!response.ok) throw new Error(`Stand-in request to ${path} returned status ${response.status}`);
  return response.json();
}
