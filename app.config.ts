import type { ExpoConfig } from "expo/config";
import palettes from "./src/theme/palettes.json";

const config: ExpoConfig = {
  name: "Treatpouch",
  slug: "treatpouch",
  scheme: "treatpouch",
  version: "1.0.0",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: { bundleIdentifier: "com.treatpouch.app", supportsTablet: true },
  android: {
    package: "com.treatpouch.app",
    adaptiveIcon: { foregroundImage: "./assets/mark.png", backgroundColor: palettes.light.hero },
  },
  web: { output: "single", favicon: "./assets/favicon.png" },
  plugins: [
    ["expo-router", { asyncRoutes: { web: true, default: false } }],
    [
      "expo-splash-screen",
      { image: "./assets/mark.png", imageWidth: 220, backgroundColor: palettes.light.hero },
    ],
    "expo-font",
    "expo-localization",
    "@react-native-community/datetimepicker",
  ],
  extra: {
    publicUrl: process.env.TREATPOUCH_PUBLIC_URL,
    firebase: {
      apiKey: process.env.TREATPOUCH_FIREBASE_API_KEY,
      projectId: process.env.TREATPOUCH_FIREBASE_PROJECT_ID,
      appId: process.env.TREATPOUCH_FIREBASE_APP_ID,
    },
  },
};

export default config;
