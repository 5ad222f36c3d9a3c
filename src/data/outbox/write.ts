/** One change to one document. Applying it twice has the same effect as applying it once. */
export type Write = {
  id: string;
  operation: "set" | "update" | "delete";
  /** The path of the document's collection. */
  path: string;
  documentId: string;
  fields: Record<string, unknown>;
  /** Names the change to its author if the server refuses it, such as "Your log of Breakfast". */
  description: string;
};

export type QueuedWrite = Write & {
  /** The send order, which does not depend on the device clock. */
  sequence: number;
  isRefused: boolean;
};
