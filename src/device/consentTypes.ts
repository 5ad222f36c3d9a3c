import type { ConsentRequest, ReturnTarget } from "@/domain/callables/googleCalendar";

export type ConsentBrowser = {
  returnTarget: ReturnTarget;
  /**
   * Resolves to the query parameters of the return URL, or to null when the user closed the page or the
   * result arrives as a navigation to the return URL instead.
   */
  openConsentPage: (request: ConsentRequest) => Promise<Record<string, string> | null>;
};
