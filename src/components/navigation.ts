import { router } from "expo-router";
import { routes } from "@/domain/routes";

/** After a reload or a deep link there is no earlier screen, so this opens `fallbackHref` instead. */
export function goBack(fallbackHref: string = routes.start): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackHref);
}
