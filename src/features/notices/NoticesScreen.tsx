import { router } from "expo-router";
import type { ReactElement } from "react";
import { FlatList } from "react-native";
import { RecencyLabel } from "@/components/RecencyLabel";
import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import type { IconName } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { LoadState } from "@/components/ui/LoadState";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { SCREEN_CONTENT_STYLE } from "@/components/ui/ScreenFrame";
import type { Tone } from "@/components/ui/tones";
import { usePagedQuery } from "@/data/usePagedQuery";
import { queryLatestNotices } from "@/domain/queries/notices";
import type { NoticeKind } from "@/domain/records/user";
import { routes } from "@/domain/routes";
import { useCurrentUser } from "../account/CurrentUserContext";
import { useRecentTime } from "../account/useRecentTime";
import { useMarkNoticesRead } from "./useMarkNoticesRead";
import { useOpenNotice } from "./useOpenNotice";

const PAGE_SIZE = 20;

const AVATARS_BY_KIND: Record<NoticeKind, { icon: IconName; tone: Tone }> = {
  message: { icon: "message-text-outline", tone: "neutral" },
  recap: { icon: "text-box-check-outline", tone: "good" },
  session: { icon: "calendar-blank-outline", tone: "neutral" },
  flag: { icon: "flag-outline", tone: "caution" },
  doubleDose: { icon: "pill", tone: "caution" },
  household: { icon: "account-group-outline", tone: "neutral" },
};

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
          onPress={() => router.push(routes.notificationSettings)}
        />
      }
    >
      <FlatList
        data={notices.data}
        initialNumToRender={10}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        renderItem={({ item: notice }) => (
          <Row
            testID="notice"
            leading={<Avatar {...AVATARS_BY_KIND[notice.kind]} />}
            title={notice.title}
            subtitle={notice.body}
            trailing={
              <RecencyLabel
                timeLabel={formatRecentTime(notice.createdAt)}
                isUnread={notice.createdAt > initialReadAt}
              />
            }
            onPress={() => openNotice(notice)}
          />
        )}
        ListEmptyComponent={
          notices.status === "ready" ? (
            <EmptyState
              icon="bell-outline"
              message="Nothing yet. Messages, sessions and household news will show up here."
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
