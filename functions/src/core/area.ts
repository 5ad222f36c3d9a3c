import type { ServerServices } from "../services";
import type { Handler } from "./handler";

/** What one directory of the server contributes to the deployment. */
export type Area = {
  handlers?: Handler[];
  /** Creates the area's triggers, schedules and HTTP functions, keyed by function name. */
  createFunctions?: (services: ServerServices) => Record<string, unknown>;
};
