import type { Area } from "../core/area";

export const clientsArea: Area = {};
