export type HandoutBlock =
  | { type: "heading"; level: number; text: string }
  | { type: "paragraph"; text: string }
  | { type: "list"; isOrdered: boolean; items: string[] };

export type Handout = { fileName: string; blocks: HandoutBlock[] };

export type HandoutAssistant = {
  /** Resolves to an array of `elementContentSchema` values. */
  proposeElements: (handout: Handout, signal: AbortSignal) => Promise<unknown>;
};
