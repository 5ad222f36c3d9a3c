import { lazy } from "react";

// The gesture and animation libraries are a chunk of their own. It starts loading with the first route that
// imports this module, in parallel with that route's data.
const rowsModule = import("./DraggableRows");

export const DraggableRows = lazy(async () => ({ default: (await rowsModule).DraggableRows }));
