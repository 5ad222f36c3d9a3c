import { AppError } from "@/domain/errors";
import type { Dog } from "@/domain/records/dog";
import { useCurrentUser } from "../account/CurrentUserContext";
import { openPaywall } from "../paywall/paywallRequest";

const PRO_REASON = "Changing a client's dog needs Treatpouch Pro.";

/**
 * Returns the check to await before an owner's outbox write. A trainer who owns a client's dog needs Pro: the
 * check opens the paywall, and rejects if they decline.
 */
export function useEnsureCanEdit(dog: Dog): () => Promise<void> {
  const { userId, account } = useCurrentUser();
  return async () => {
    if (dog.memberIds.includes(userId) || account.planTier === "pro") return;
    if (!(await openPaywall(PRO_REASON))) throw new AppError("forbidden", PRO_REASON);
  };
}
