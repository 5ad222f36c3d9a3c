import { sizes } from "@/theme/dimensions";

/** Makes a multiline field tall enough to read a few paragraphs. */
export const LONG_TEXT_STYLE = { minHeight: 2 * sizes.textarea };
