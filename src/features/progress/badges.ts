import type { IconName } from "@/components/ui/Icon";
import type { BadgeCode } from "@/domain/records/progress";

type BadgeAppearance = {
  title: string;
  /** Fits under the badge in a row of five. */
  shortTitle: string;
  requirement: string;
  icon: IconName;
};

export const BADGES: Record<BadgeCode, BadgeAppearance> = {
  firstLog: { title: "First log", shortTitle: "First log", requirement: "Log any task.", icon: "paw" },
  streak7: {
    title: "7-day streak",
    shortTitle: "7 days",
    requirement: "Do at least 80% of the list on 7 days in a row.",
    icon: "fire",
  },
  streak30: {
    title: "30-day streak",
    shortTitle: "30 days",
    requirement: "Do at least 80% of the list on 30 days in a row.",
    icon: "calendar-star",
  },
  level3: {
    title: "Level 3 skill",
    shortTitle: "Level 3",
    requirement: "Bring any skill to level 3, with mild distractions.",
    icon: "star",
  },
  milestone: {
    title: "First milestone",
    shortTitle: "Milestone",
    requirement: "Reach any milestone.",
    icon: "trophy-outline",
  },
};
