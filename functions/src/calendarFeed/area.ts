import type { Area } from "../core/area";

export const calendarFeedArea: Area = {};
