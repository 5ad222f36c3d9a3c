// The values are JSON because app.config.ts, which cannot import TypeScript, also reads them.
import paletteValues from "./palettes.json";

export type ColorName = keyof typeof paletteValues.light;
export type Palette = Record<ColorName, string>;

export const palettes: { light: Palette; dark: Palette } = paletteValues;
