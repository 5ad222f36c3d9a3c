import { lazy } from "react";

/** Keeps the gesture and animation libraries out of the chunk that every web screen loads. */
export const DraggableRows = lazy(async () => ({ default: (await import("./DraggableRows")).DraggableRows }));
