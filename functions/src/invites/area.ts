import type { Area } from "../core/area";

export const invitesArea: Area = {};
