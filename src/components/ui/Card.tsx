import type { PropsWithChildren, ReactElement } from "react";
import { Pressable, View } from "react-native";
import { TONES, type Tone } from "./tones";

type CardProps = PropsWithChildren<{
  /** "hero" is the one dark summary card of a screen; its text is "spark" or "on-hero". */
  tone?: Tone | "hero";
  onPress?: () => void;
  className?: string;
  testID?: string;
}>;

export function Card({ tone = "neutral", onPress, className = "", ...props }: CardProps): ReactElement {
  const classes = `gap-8 rounded-card p-16 ${tone === "hero" ? "bg-hero" : TONES[tone].background} ${className}`;
  if (!onPress) return <View {...props} className={classes} />;
  return (
    <Pressable
      {...props}
      role="button"
      onPress={() => onPress()}
      className={`${classes} active:opacity-70`}
    />
  );
}
