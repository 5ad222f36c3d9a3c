import { createContext, type ReactNode } from "react";

/** What the signed-in app adds to every screen and sheet, so that the kit needs no data layer. */
export type Shell = {
  banner?: ReactNode;
  retryLoading?: () => void;
  /** A native modal covers every screen, so open sheets are hidden while the paywall is pushed above them. */
  areSheetsHidden?: boolean;
};

export const ShellContext = createContext<Shell>({});
