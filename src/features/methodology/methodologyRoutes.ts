import { routes } from "@/domain/routes";
import { useCurrentUser } from "../account/CurrentUserContext";

/** The paths that only the methodology and import screens open. */
export const methodologyRoutes = {
  editElement: (elementId: string) => `/elements/${elementId}/edit`,
  review: (importId: string) => `/imports/${importId}`,
  editProposal: (importId: string, proposalId: string) => `/imports/${importId}/${proposalId}`,
} as const;

/** The path of the element list for the current user's role. */
export function useMethodologyHref(): string {
  return useCurrentUser().account.role === "trainer" ? routes.methodology : routes.library;
}
