import type { Area } from "../core/area";
import { archiveDog } from "./archiveDog";
import { createOwnDog } from "./createOwnDog";

export const dogsArea: Area = { handlers: [createOwnDog, archiveDog] };
