export type HandoutBlock =
  | { type: "heading"; level: number; text: string }
  | { type: "paragraph"; text: string }
  | { type: "list"; isOrdered: boolean; items: string[] };

export type HandoutAssistant = {
  /** Resolves to an array of `elementContentSchema` values. */
  proposeElements: (
    handout: { fileName: string; blocks: HandoutBlock[] },
    signal: AbortSignal,
  ) => Promise<unknown>;
};
