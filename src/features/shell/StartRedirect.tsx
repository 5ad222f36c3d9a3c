import { Redirect } from "expo-router";
import type { ReactElement } from "react";
import { heldInviteToken } from "@/data/heldInvite";
import { routes } from "@/domain/routes";
import { useCurrentUser } from "../account/CurrentUserContext";
import { useRequest } from "../forms/useRequest";

/** Opens a held invite if there is one, and otherwise the first screen of the user's role. */
export function StartRedirect(): ReactElement | null {
  const { account } = useCurrentUser();
  const { data, error } = useRequest("heldInvite", async () => ({ token: await heldInviteToken.read() }));
  if (!data && !error) return null;
  if (data?.token) return <Redirect href={routes.invite(data.token)} />;
  return <Redirect href={account.role === "trainer" ? routes.trainerHome : routes.today} />;
}
