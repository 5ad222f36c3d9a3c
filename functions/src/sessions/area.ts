import type { Area } from "../core/area";

export const sessionsArea: Area = {};
