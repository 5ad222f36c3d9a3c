import type { DogProfile } from "../records/dog";

export function isSafetyCardEmpty(safety: DogProfile["safety"]): boolean {
  return Object.values(safety).every((text) => text === "");
}
