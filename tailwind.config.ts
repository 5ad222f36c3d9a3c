import path from "node:path";
import nativewindPreset from "nativewind/preset";
import type { Config } from "tailwindcss";
import plugin from "tailwindcss/plugin";
import { palettes, type Palette } from "./src/theme/colors";
import { radii, sizes, spacing } from "./src/theme/dimensions";
import { fontFamilies, typeScale } from "./src/theme/typography";

function mapValues<Input, Output>(
  record: Record<string, Input>,
  mapValue: (value: Input, key: string) => Output,
): Record<string, Output> {
  return Object.fromEntries(Object.entries(record).map(([key, value]) => [key, mapValue(value, key)]));
}

function formatPixels(value: number): string {
  return `${value}px`;
}

function createColorVariables(palette: Palette): Record<string, string> {
  return Object.fromEntries(Object.entries(palette).map(([name, value]) => [`--color-${name}`, value]));
}

export default {
  content: [
    path.join(__dirname, "{app,src}/**/*.{ts,tsx}"),
    path.join(__dirname, "dev/{client,storybook}/**/*.{ts,tsx}"),
  ],
  presets: [nativewindPreset],
  darkMode: "class",
  theme: {
    colors: { transparent: "transparent", ...mapValues(palettes.light, (_, name) => `var(--color-${name})`) },
    spacing: mapValues({ ...spacing, ...sizes }, formatPixels),
    borderRadius: mapValues(radii, formatPixels),
    fontFamily: mapValues(fontFamilies, (family) => [family]),
    fontWeight: {},
    fontSize: mapValues(typeScale, (style) => [
      formatPixels(style.fontSize),
      { lineHeight: formatPixels(style.lineHeight), letterSpacing: formatPixels(style.letterSpacing) },
    ]),
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ":root": createColorVariables(palettes.light),
        "input::placeholder, textarea::placeholder": { color: "var(--color-faint)" },
        "@media (prefers-color-scheme: dark)": { ":root": createColorVariables(palettes.dark) },
      }),
    ),
    // A multiline field grows with its text on phones; this does the same in a browser.
    plugin(({ addUtilities }) => addUtilities({ ".size-to-content": { fieldSizing: "content" } })),
  ],
} satisfies Config;
