import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "./Icon";
import { LiveText } from "./LiveText";
import { TONES } from "./tones";

const DEFAULT_ICONS = {
  neutral: "information-outline",
  good: "check-circle-outline",
  caution: "alert-outline",
  danger: "alert-circle-outline",
} as const;

type BannerProps = {
  message: string;
  tone?: keyof typeof DEFAULT_ICONS;
  icon?: IconName;
  action?: ReactNode;
  announcesOnMount?: boolean;
};

export function Banner({
  message,
  tone = "neutral",
  icon = DEFAULT_ICONS[tone],
  action,
  announcesOnMount = tone === "caution" || tone === "danger",
}: BannerProps): ReactElement {
  const { background, color } = TONES[tone];
  return (
    <View
      className={`min-h-target flex-row items-center gap-8 rounded-button pl-12 ${action ? "" : "pr-12"} ${background}`}
    >
      <Icon name={icon} color={color} />
      <LiveText
        role={tone === "danger" ? "alert" : undefined}
        announcesOnMount={announcesOnMount}
        variant="detail"
        color={color}
        className="flex-1 py-12"
      >
        {message}
      </LiveText>
      {action}
    </View>
  );
}

/** Renders nothing while there is no error. */
export function ErrorBanner({ message }: { message: string | null }): ReactElement | null {
  return message === null ? null : <Banner tone="danger" message={message} />;
}
