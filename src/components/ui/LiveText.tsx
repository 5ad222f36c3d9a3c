import type { ReactElement } from "react";
import { Text, type TextProps } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

type LiveTextProps = TextProps & { children: string; announcesOnMount?: boolean };

/** Text whose changes a screen reader announces. */
export function LiveText({ announcesOnMount = false, ...props }: LiveTextProps): ReactElement {
  useAnnouncement(props.children, { announcesOnMount });
  return <Text {...props} aria-live="polite" />;
}
