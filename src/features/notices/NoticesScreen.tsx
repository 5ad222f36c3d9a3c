import { router } from "expo-router";
import type { ReactElement } from "react";
import { FlatList } from "react-native";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { LoadState } from "@/components/ui/LoadState";
import { Screen } from "@/components/ui/Screen";
import { SCREEN_CONTENT_STYLE } from "@/components/ui/ScreenFrame";
import { usePagedQuery } from "@/data/usePagedQuery";
import { queryLatestNotices } from "@/domain/queries/notices";
import { routes } from "@/domain/routes";
import { useCurrentUser } from "../account/CurrentUserContext";
import { useRecentTime } from "../account/useRecentTime";
import { NoticeRow } from "./NoticeRow";
import { useMarkNoticesRead } from "./useMarkNoticesRead";
import { useOpenNotice } from "./useOpenNotice";

const PAGE_SIZE = 20;

function openNotificationSettings(): void {
  router.push(routes.notificationSettings);
}

export function NoticesScreen(): ReactElement {
  const { userId } = useCurrentUser();
  const formatRecentTime = useRecentTime();
  const openNotice = useOpenNotice();
  const notices = usePagedQuery((limit) => queryLatestNotices(userId, limit), {
    pageSize: PAGE_SIZE,
    cacheName: "latest",
    keepOffline: true,
  });
  const initialReadAt = useMarkNoticesRead(notices);

  return (
    <Screen
      title="Notices"
      isScrollable={false}
      headerAction={
        <IconButton
          icon="tune-variant"
          label="Notification settings"
          variant="plain"
          onPress={openNotificationSettings}
        />
      }
    >
      <FlatList
        data={notices.data}
        initialNumToRender={10}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        renderItem={({ item: notice }) => (
          <NoticeRow
            notice={notice}
            timeLabel={formatRecentTime(notice.createdAt)}
            isUnread={notice.createdAt > initialReadAt}
            onPress={() => openNotice(notice)}
          />
        )}
        ListEmptyComponent={
          notices.status === "ready" ? (
            <EmptyState
              icon="bell-outline"
              message="Nothing yet. Messages, sessions and household news will show up here."
              action={{
                label: "Choose notifications",
                variant: "secondary",
                onPress: openNotificationSettings,
              }}
            />
          ) : (
            <LoadState status={notices.status} />
          )
        }
        ListFooterComponent={
          notices.hasMore ? (
            <Button label="Show earlier notices" variant="plain" onPress={notices.loadMore} />
          ) : null
        }
      />
    </Screen>
  );
}
