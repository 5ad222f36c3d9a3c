import { router } from "expo-router";
import type { ReactElement } from "react";
import { IconButton } from "@/components/ui/IconButton";
import { TabScreen, type TabScreenProps } from "@/components/ui/TabScreen";
import { routes } from "@/domain/routes";
import { useCurrentUser } from "../account/CurrentUserContext";

/** A tab's screen, with the notices and settings buttons after any `headerActions` of its own. */
export function MainScreen({ headerActions, ...screenProps }: TabScreenProps): ReactElement {
  const { account, profile } = useCurrentUser();
  const hasUnreadNotices = account.latestNoticeAt > profile.noticesReadAt;
  return (
    <TabScreen
      {...screenProps}
      headerActions={
        <>
          {headerActions}
          <IconButton
            icon="bell-outline"
            label={hasUnreadNotices ? "Notices, some unread" : "Notices"}
            hasDot={hasUnreadNotices}
            onPress={() => router.push(routes.notices)}
          />
          <IconButton icon="cog-outline" label="Settings" onPress={() => router.push(routes.settings)} />
        </>
      }
    />
  );
}
