import type { ElementType } from "@/domain/records/element";
import type { IconName } from "./ui/Icon";

export const ELEMENT_TYPES: Record<ElementType, { label: string; pluralLabel: string; icon: IconName }> = {
  skill: { label: "Skill", pluralLabel: "Skills", icon: "star-outline" },
  state: { label: "Behavioral state", pluralLabel: "States", icon: "emoticon-outline" },
  activity: { label: "Activity", pluralLabel: "Activities", icon: "paw" },
  capability: { label: "Capability", pluralLabel: "Capabilities", icon: "puzzle-outline" },
  management: { label: "Management", pluralLabel: "Management", icon: "shield-home-outline" },
  health: { label: "Health", pluralLabel: "Health", icon: "heart-outline" },
};
