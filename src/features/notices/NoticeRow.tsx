import type { ReactElement } from "react";
import { RecencyLabel } from "@/components/RecencyLabel";
import { Avatar } from "@/components/ui/Avatar";
import type { IconName } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import type { Tone } from "@/components/ui/tones";
import type { Notice, NoticeKind } from "@/domain/records/user";

const QUOTE_LINE_COUNT = 3;

const AVATARS_BY_KIND: Record<NoticeKind, { icon: IconName; tone: Tone }> = {
  message: { icon: "message-text-outline", tone: "neutral" },
  recap: { icon: "text-box-check-outline", tone: "good" },
  session: { icon: "calendar-blank-outline", tone: "neutral" },
  flag: { icon: "flag-outline", tone: "caution" },
  doubleDose: { icon: "pill", tone: "caution" },
  household: { icon: "account-group-outline", tone: "neutral" },
};

/** These quote a person's text, which the opened screen shows in full. Other notices are never truncated. */
const QUOTING_KINDS: NoticeKind[] = ["message", "recap", "flag"];

type NoticeRowProps = { notice: Notice; timeLabel: string; isUnread: boolean; onPress: () => void };

export function NoticeRow({ notice, timeLabel, isUnread, onPress }: NoticeRowProps): ReactElement {
  return (
    <Row
      testID="notice"
      leading={<Avatar {...AVATARS_BY_KIND[notice.kind]} />}
      title={notice.title}
      trailing={<RecencyLabel timeLabel={timeLabel} isUnread={isUnread} />}
      onPress={onPress}
    >
      <Text
        variant="detail"
        color="faint"
        numberOfLines={QUOTING_KINDS.includes(notice.kind) ? QUOTE_LINE_COUNT : undefined}
      >
        {notice.body}
      </Text>
    </Row>
  );
}
