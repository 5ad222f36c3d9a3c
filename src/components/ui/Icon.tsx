import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactElement } from "react";
import type { ColorName } from "@/theme/colors";
import { usePalette } from "@/theme/usePalette";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const iconFont = MaterialCommunityIcons.font;

const SIZES = { small: 16, medium: 22, large: 40 } as const;

type IconProps = { name: IconName; size?: keyof typeof SIZES; color?: ColorName };

/** The only module that imports the icon set. Icons are decorative; the control around one carries the name. */
export function Icon({ name, size = "medium", color = "action" }: IconProps): ReactElement {
  return <MaterialCommunityIcons aria-hidden name={name} size={SIZES[size]} color={usePalette()[color]} />;
}
