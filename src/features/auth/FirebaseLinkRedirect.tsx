import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { convertActionLinkToHref } from "@/domain/authLinks";
import { NotFoundScreen } from "../shell/NotFoundScreen";

/** A link that Firebase mailed reaches a phone as `/__/auth/links?link=…`. */
export function FirebaseLinkRedirect(): ReactElement {
  const { link = "" } = useLocalSearchParams<{ link?: string }>();
  const href = convertActionLinkToHref(link);
  return href ? <Redirect href={href} /> : <NotFoundScreen />;
}
