import type { Area } from "../core/area";

export const trainingArea: Area = {};
