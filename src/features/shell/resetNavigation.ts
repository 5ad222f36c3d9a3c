import { router } from "expo-router";
import { routes } from "@/domain/routes";

/** Opens `href` with no earlier screen behind it. */
export function resetNavigation(href: string = routes.start): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace(href);
}
