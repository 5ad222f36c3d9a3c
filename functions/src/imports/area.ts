import type { Area } from "../core/area";

export const importsArea: Area = {};
