import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { AccessibilityInfo, Animated, Platform, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useIsMotionReduced } from "@/components/ui/useIsMotionReduced";
import { useLocalValue } from "@/data/useLocalValue";
import { playSuccessHaptic } from "@/device/haptics";
import type { BadgeCode, Summary } from "@/domain/records/progress";
import { durationsMs } from "@/theme/dimensions";
import { useIsScreenVisible } from "../shell/useIsScreenVisible";
import { BADGES } from "./badges";

const VISIBLE_MS = 4_000;
/** One pixel larger than the card, whose dark corners would otherwise show through the antialiased edge. */
const LAYER_STYLE = { position: "absolute", inset: -1, pointerEvents: "none" } as const;

type CelebrationLayerProps = { code: BadgeCode; onShown: () => void; onFinished: () => void };

function CelebrationLayer({ code, onShown, onFinished }: CelebrationLayerProps): ReactElement {
  const { title, icon } = BADGES[code];
  const isMotionReduced = useIsMotionReduced();
  const [progress] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));
  const finishCelebration = useEffectEvent(onFinished);
  const startCelebration = useEffectEvent(() => {
    onShown();
    playSuccessHaptic();
    AccessibilityInfo.announceForAccessibility(`New badge: ${title}`);
    Animated.timing(progress, {
      toValue: 1,
      duration: durationsMs.long,
      useNativeDriver: Platform.OS !== "web",
    }).start();
  });

  useEffect(() => {
    startCelebration();
    const timer = setTimeout(() => finishCelebration(), VISIBLE_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Animated.View style={[LAYER_STYLE, { opacity: progress }]}>
      <View
        role="status"
        className="flex-1 flex-row items-center justify-center gap-16 overflow-hidden rounded-card bg-spark px-16"
      >
        <Animated.View style={{ transform: [{ scale: progress }] }}>
          <View className="h-row w-row items-center justify-center rounded-full bg-hero">
            <Icon name={icon} size="large" color="spark" />
          </View>
        </Animated.View>
        <View className="shrink">
          <Text variant="label" color="on-spark">
            New badge
          </Text>
          <Text variant="title" color="on-spark">
            {title}
          </Text>
        </View>
      </View>
    </Animated.View>
  );
}

/**
 * Celebrates each newly earned badge once. It fills its parent and takes no touches, so render it as the last
 * child of the summary card: no control is covered and no row moves.
 */
export function BadgeCelebration({ summary }: { summary: Summary }): ReactElement | null {
  const isScreenVisible = useIsScreenVisible();
  const [seenCodes, setSeenCodes] = useLocalValue<BadgeCode[]>(`seenBadgeCodes:${summary.id}`);
  const [activeCode, setActiveCode] = useState<BadgeCode | null>(null);

  // Badges that the dog had before this device first saw it are not new.
  useEffect(() => {
    if (!seenCodes) setSeenCodes(summary.badgeCodes);
  }, [seenCodes, setSeenCodes, summary.badgeCodes]);

  if (!seenCodes) return null;
  if (activeCode === null) {
    const unseenCode = summary.badgeCodes.find((code) => !seenCodes.includes(code));
    if (unseenCode && isScreenVisible) setActiveCode(unseenCode);
    return null;
  }
  return (
    <CelebrationLayer
      key={activeCode}
      code={activeCode}
      onShown={() => setSeenCodes([...seenCodes, activeCode])}
      onFinished={() => setActiveCode(null)}
    />
  );
}
