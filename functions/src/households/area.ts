import type { Area } from "../core/area";

export const householdsArea: Area = {};
