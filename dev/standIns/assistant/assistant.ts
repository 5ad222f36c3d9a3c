import type { Assistant } from "../../../functions/src/assistant/assistant";
import { handoutAssistantStandIn } from "./handoutAssistant";
import { sessionAssistantStandIn } from "./sessionAssistant";

export const assistantStandIn: Assistant = { ...handoutAssistantStandIn, ...sessionAssistantStandIn };
