// On Android a drag outranks a scroll view only when the gesture root is above that scroll view.
export { GestureHandlerRootView as GestureRoot } from "react-native-gesture-handler";
