/** Speech quality: ten minutes is 2.4 MB. */
export const VOICE_ENCODING = { channelCount: 1, sampleRateHz: 16_000, bitsPerSecond: 32_000 } as const;

/** `stop` resolves once the recording is stored on the device. */
export type ActiveRecording = { stop: () => Promise<void> };

export type PlaybackListeners = { onProgress: (positionMs: number) => void; onEnd: () => void };

export type ActivePlayback = { stop: () => Promise<void> };
