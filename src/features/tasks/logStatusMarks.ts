import type { IconName } from "@/components/ui/Icon";
import type { Tone } from "@/components/ui/tones";
import type { LogStatus } from "@/domain/records/task";

export const LOG_STATUS_MARKS: Record<LogStatus, { icon: IconName; tone: Tone }> = {
  done: { icon: "check", tone: "action" },
  partial: { icon: "circle-half-full", tone: "action" },
  skipped: { icon: "minus", tone: "neutral" },
};
