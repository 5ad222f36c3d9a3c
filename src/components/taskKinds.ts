import type { Outcome, QuickEntryKind, TaskKind } from "@/domain/records/task";
import type { IconName } from "./ui/Icon";

type KindAppearance = { label: string; icon: IconName };

export const TASK_KINDS: Record<TaskKind, KindAppearance> = {
  exercise: { label: "Exercise", icon: "paw" },
  meal: { label: "Meal", icon: "bowl-mix-outline" },
  walk: { label: "Walk", icon: "walk" },
  medication: { label: "Medication", icon: "pill" },
  management: { label: "Reminder", icon: "shield-home-outline" },
  custom: { label: "Other task", icon: "star-four-points-outline" },
};

export const QUICK_ENTRY_KINDS: Record<QuickEntryKind, KindAppearance> = {
  reaction: { label: "Reaction", icon: "flash-outline" },
  toilet: { label: "Toilet", icon: "grass" },
  appetite: { label: "Appetite", icon: "food-drumstick-outline" },
  practice: { label: "Extra practice", icon: "paw-outline" },
  note: { label: "Note", icon: "note-text-outline" },
};

export const OUTCOME_LABELS: Record<Outcome, string> = { easy: "Easy", ok: "OK", tooHard: "Too hard" };
