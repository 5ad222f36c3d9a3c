import type { Area } from "../core/area";

export const noticesArea: Area = {};
