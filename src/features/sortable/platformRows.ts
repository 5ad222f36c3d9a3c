export { DraggableRows } from "./DraggableRows";
