import type { Area } from "../core/area";
import { completeSignUp } from "./completeSignUp";
import { getCapabilities } from "./getCapabilities";

export const accountsArea: Area = { handlers: [completeSignUp, getCapabilities] };
