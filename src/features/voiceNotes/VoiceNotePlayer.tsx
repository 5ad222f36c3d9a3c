import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { ErrorBanner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { startPlayback } from "@/device/recorder";
import { ConfirmSheet } from "../forms/ConfirmSheet";
import { formatTimer } from "@/domain/formatTimer";
import { useAudioActivity } from "./useAudioActivity";
import { useVoiceNote } from "./useVoiceNote";

export function VoiceNotePlayer({
  sessionId,
  durationMs,
}: {
  sessionId: string;
  durationMs: number;
}): ReactElement {
  const { erase } = useVoiceNote(sessionId);
  const [positionMs, setPositionMs] = useState(0);
  const [isDeleting, setIsDeleting] = useState(false);
  const playback = useAudioActivity((stop) => {
    setPositionMs(0);
    return startPlayback(sessionId, { onProgress: setPositionMs, onEnd: stop });
  });
  const duration = formatTimer(durationMs);
  return (
    <Card tone="good">
      <View className="flex-row items-center gap-12">
        <IconButton
          icon={playback.isActive ? "stop" : "play"}
          label={playback.isActive ? "Stop playing" : "Play the voice note"}
          onPress={playback.isActive ? playback.stop : playback.start}
        />
        <View className="flex-1">
          <Text variant="strong">Voice note</Text>
          <Text variant="detail" color="soft">
            {playback.isActive ? `${formatTimer(positionMs)} of ${duration}` : `${duration} · On this device`}
          </Text>
        </View>
        <IconButton
          icon="trash-can-outline"
          variant="plain"
          label="Delete the voice note"
          onPress={() => setIsDeleting(true)}
        />
      </View>
      <ErrorBanner message={playback.error} />
      {isDeleting && (
        <ConfirmSheet
          title="Delete the voice note?"
          message="It can't be brought back, but you can record a new one."
          confirmLabel="Delete"
          isDestructive
          onConfirm={erase}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Card>
  );
}
