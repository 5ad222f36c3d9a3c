import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import type { TextVariant } from "@/theme/typography";

const VARIANT_CLASSES: Record<TextVariant, string> = {
  display: "font-semibold text-display",
  title: "font-semibold text-title",
  heading: "font-semibold text-heading",
  strong: "font-semibold text-strong",
  label: "font-semibold text-label",
  body: "font-regular text-body",
  detail: "font-regular text-detail",
  captionStrong: "font-semibold text-captionStrong",
  caption: "font-regular text-caption",
};

const COLOR_CLASSES = {
  text: "text-text",
  soft: "text-soft",
  page: "text-page",
  faint: "text-faint",
  action: "text-action",
  "on-action": "text-on-action",
  spark: "text-spark",
  "on-spark": "text-on-spark",
  "on-hero": "text-on-hero",
  caution: "text-caution",
  danger: "text-danger",
} as const;

export type TextColor = keyof typeof COLOR_CLASSES;

export type TextProps = NativeTextProps & { variant?: TextVariant; color?: TextColor };

export function Text({
  variant = "body",
  color = "text",
  className = "",
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText {...props} className={`${VARIANT_CLASSES[variant]} ${COLOR_CLASSES[color]} ${className}`} />
  );
}

/** Text that assistive technology announces as a heading. */
export function Heading({
  level = 2,
  variant = "heading",
  ...props
}: TextProps & { level?: 1 | 2 | 3 }): ReactElement {
  return <Text {...props} variant={variant} role="heading" aria-level={level} />;
}
