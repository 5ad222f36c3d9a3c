// On the web a sortable list brings its own root, which keeps the gesture library out of the first bundle.
export { Fragment as GestureRoot } from "react";
