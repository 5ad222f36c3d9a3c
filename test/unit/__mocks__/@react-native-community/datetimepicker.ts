// The Android build of the library looks up its native module on import, which Jest does not have.
export { View as default } from "react-native";
