import { useState, type PropsWithChildren, type ReactElement } from "react";
import { Provider } from "react-redux";
import { getAccountData } from "./accountData";

/** Mount it with the user's id as `key`, after `useAuthState` reports "signedIn". */
export function AccountStoreProvider({ children }: PropsWithChildren): ReactElement {
  const [store] = useState(() => getAccountData().store);
  return <Provider store={store}>{children}</Provider>;
}
