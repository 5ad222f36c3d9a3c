import type { HandoutAssistant } from "../imports/handoutAssistant";
import type { SessionAssistant } from "../drafts/sessionAssistant";

/** The model service. Its output is untrusted: callers validate it before they store it. */
export type Assistant = HandoutAssistant & SessionAssistant;
