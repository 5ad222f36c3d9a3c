import type { Area } from "../core/area";

export const googleCalendarArea: Area = {};
