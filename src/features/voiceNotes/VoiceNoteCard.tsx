import { useKeepAwake } from "expo-keep-awake";
import { useEffect, useState, type ReactElement } from "react";
import { View } from "react-native";
import { Banner, ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import { LIMITS } from "@/domain/limits";
import { formatTimer } from "@/domain/formatTimer";
import type { Recorder } from "./useRecorder";
import { useVoiceNote } from "./useVoiceNote";
import { VoiceNotePlayer } from "./VoiceNotePlayer";

const TIMER_INTERVAL_MS = 250;

function RecordingCard({ recorder }: { recorder: Recorder }): ReactElement {
  // A locked screen would send the app to the background and end the recording.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const [elapsedMs, setElapsedMs] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setElapsedMs(Date.now() - recorder.startedAt), TIMER_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [recorder.startedAt]);
  return (
    <Card tone="hero">
      <Text variant="label" color="on-hero">
        Recording · up to 10 minutes
      </Text>
      <Text role="timer" variant="display" color="spark">
        {formatTimer(elapsedMs)}
      </Text>
      <ProgressBar
        isOnHero
        label="Recording time used"
        fraction={Math.min(1, elapsedMs / LIMITS.voiceNoteMs)}
      />
      <Button label="Stop recording" icon="stop" variant="spark" className="mt-4" onPress={recorder.stop} />
    </Card>
  );
}

export function VoiceNoteCard({
  sessionId,
  recorder,
}: {
  sessionId: string;
  recorder: Recorder;
}): ReactElement {
  const { durationMs } = useVoiceNote(sessionId);
  if (recorder.isActive) return <RecordingCard recorder={recorder} />;
  if (durationMs !== undefined) return <VoiceNotePlayer sessionId={sessionId} durationMs={durationMs} />;
  if (recorder.isDenied) {
    return (
      <Banner
        icon="microphone-off"
        message="The microphone is off for Treatpouch. Type your notes below, or allow it in your device's settings."
        action={<Button label="Retry" variant="plain" isCompact onPress={recorder.start} />}
      />
    );
  }
  return (
    <Card tone="hero">
      <View className="gap-2">
        <Text variant="title" color="spark">
          Talk it through
        </Text>
        <Text variant="detail" color="on-hero">
          What went well, where each skill stands, and what changes at home.
        </Text>
      </View>
      <ErrorBanner message={recorder.error} />
      <Button
        label="Record a voice note"
        icon="microphone-outline"
        variant="spark"
        className="mt-4"
        onPress={recorder.start}
      />
    </Card>
  );
}
