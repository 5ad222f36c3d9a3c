export const fontFamilies = { regular: "Inter_400Regular", semibold: "Inter_600SemiBold" } as const;

export const typeScale = {
  display: { fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  title: { fontSize: 24, lineHeight: 31, letterSpacing: -0.4 },
  heading: { fontSize: 20, lineHeight: 24, letterSpacing: 0 },
  strong: { fontSize: 16, lineHeight: 20, letterSpacing: 0 },
  label: { fontSize: 14, lineHeight: 18, letterSpacing: 0 },
  body: { fontSize: 16, lineHeight: 24, letterSpacing: 0 },
  detail: { fontSize: 14, lineHeight: 20, letterSpacing: 0 },
  captionStrong: { fontSize: 12, lineHeight: 16, letterSpacing: 0 },
  caption: { fontSize: 12, lineHeight: 16, letterSpacing: 0 },
} as const;

export type TextVariant = keyof typeof typeScale;
