import type { Area } from "../core/area";

export const questionsArea: Area = {};
