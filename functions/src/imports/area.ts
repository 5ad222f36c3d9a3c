import type { Area } from "../core/area";
import { addStarterLibrary } from "./addStarterLibrary";
import { finishImport } from "./finishImport";
import { parseImport } from "./parseImport";

export const importsArea: Area = { handlers: [parseImport, finishImport, addStarterLibrary] };
