import type { Area } from "../core/area";

export const draftsArea: Area = {};
