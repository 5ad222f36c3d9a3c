import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { retrySync } from "@/data/accountData";
import { useIsOnline } from "@/data/connectivity";
import { useHasFailedListener, useRefusedWrites, useUnsentCount } from "@/data/syncState";
import { formatCount } from "@/domain/text";
import { RefusedWritesSheet } from "./RefusedWritesSheet";

function OfflineBanner(): ReactElement {
  const unsentCount = useUnsentCount();
  const detail =
    unsentCount === 0
      ? "Anything you log is saved here."
      : `${formatCount(unsentCount, "change")} will sync later.`;
  return <Banner icon="cloud-off-outline" message={`You're offline. ${detail}`} />;
}

/** Shown under every header while the app is offline, cannot sync or holds a refused write. */
export function SyncBanner(): ReactElement | null {
  const isOnline = useIsOnline();
  const hasFailedListener = useHasFailedListener();
  const refusedWrites = useRefusedWrites();
  const [isReviewing, setIsReviewing] = useState(false);
  const hasRefusedWrites = refusedWrites.length > 0;
  if (isReviewing && !hasRefusedWrites) setIsReviewing(false);
  if (isOnline && !hasFailedListener && !hasRefusedWrites) return null;

  return (
    <View className="gap-8 px-16 pb-8">
      {!isOnline && <OfflineBanner />}
      {isOnline && hasFailedListener && (
        <Banner
          tone="caution"
          icon="sync-alert"
          message="Can't sync right now. We'll keep trying."
          action={<Button label="Retry" variant="plain" isCompact onPress={retrySync} />}
        />
      )}
      {hasRefusedWrites && (
        <Banner
          tone="caution"
          message={`${formatCount(refusedWrites.length, "change")} couldn't be saved.`}
          action={<Button label="Review" variant="plain" isCompact onPress={() => setIsReviewing(true)} />}
        />
      )}
      {isReviewing && <RefusedWritesSheet writes={refusedWrites} onClose={() => setIsReviewing(false)} />}
    </View>
  );
}
