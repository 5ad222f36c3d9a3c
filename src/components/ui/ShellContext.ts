import { createContext, type ReactNode } from "react";

/** What the signed-in app adds to every screen, so that the kit needs no data layer. */
export type Shell = {
  banner?: ReactNode;
  retryLoading?: () => void;
};

export const ShellContext = createContext<Shell>({});

export const IsScreenFocusedContext = createContext(true);
