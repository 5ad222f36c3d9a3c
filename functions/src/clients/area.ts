import type { Area } from "../core/area";
import { addClientDog, removeClient, renameClient } from "./changeClient";
import { createClient } from "./createClient";

export const clientsArea: Area = { handlers: [createClient, addClientDog, renameClient, removeClient] };
