import { AppError } from "./errors";
import type { Account } from "./records/user";

/** The server enforces each gate with this. The app calls it before an outbox write that the rules would refuse. */
export function assertPro(
  account: Pick<Account, "planTier">,
  userMessage = "Working with clients needs Treatpouch Pro.",
): void {
  if (account.planTier !== "pro") throw new AppError("proRequired", userMessage);
}
