import { createContext, use } from "react";
import type { Author } from "@/domain/records/task";
import type { Account, Profile } from "@/domain/records/user";

export type CurrentUser = { userId: string; profile: Profile; account: Account; author: Author };

export const CurrentUserContext = createContext<CurrentUser | null>(null);

/** Available on every route in the `(account)` group. */
export function useCurrentUser(): CurrentUser {
  const currentUser = use(CurrentUserContext);
  if (!currentUser) throw new Error("useCurrentUser was called outside the (account) route group");
  return currentUser;
}
