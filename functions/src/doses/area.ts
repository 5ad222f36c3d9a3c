import type { Area } from "../core/area";

export const dosesArea: Area = {};
