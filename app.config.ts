import type { ExpoConfig } from "expo/config";
import palettes from "./src/theme/palettes.json";

const publicUrl = process.env.TREATPOUCH_PUBLIC_URL ?? "";
const projectId = process.env.TREATPOUCH_FIREBASE_PROJECT_ID;
const nativeAppId = process.env.TREATPOUCH_NATIVE_APP_ID || "com.treatpouch.app";

/** The HTTPS links that open the installed app: the product's own, and those that Firebase mails. */
function listAppLinks(): { host: string; pathPrefixes: string[] }[] {
  if (!URL.canParse(publicUrl) || !projectId) return [];
  return [
    {
      host: new URL(publicUrl).hostname,
      pathPrefixes: ["/invite/", "/email-link", "/reset-password"],
    },
    { host: `${projectId}.firebaseapp.com`, pathPrefixes: ["/__/auth/links"] },
  ];
}

const config: ExpoConfig = {
  name: "Treatpouch",
  slug: "treatpouch",
  scheme: "treatpouch",
  version: "1.0.0",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: nativeAppId,
    supportsTablet: true,
    associatedDomains: listAppLinks().map(({ host }) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSMicrophoneUsageDescription:
        "Treatpouch uses the microphone only while you record a voice note about a training session.",
    },
  },
  android: {
    package: nativeAppId,
    adaptiveIcon: { foregroundImage: "./assets/mark.png", backgroundColor: palettes.light.hero },
    // A restored backup would copy the sign-in token and the unsent writes to another phone.
    allowBackup: false,
    permissions: [
      // Voice notes after a session.
      "android.permission.RECORD_AUDIO",
      // Reminders and notices.
      "android.permission.POST_NOTIFICATIONS",
      // Without it, a medication reminder can be an hour late.
      "android.permission.SCHEDULE_EXACT_ALARM",
    ],
    // Expo's template requests it, and the app never draws over other apps.
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
    intentFilters: listAppLinks().map(({ host, pathPrefixes }) => ({
      action: "VIEW",
      autoVerify: true,
      category: ["BROWSABLE", "DEFAULT"],
      data: pathPrefixes.map((pathPrefix) => ({ scheme: "https", host, pathPrefix })),
    })),
  },
  web: { output: "single", favicon: "./assets/favicon.png" },
  plugins: [
    ["expo-router", { sitemap: false }],
    [
      "expo-splash-screen",
      { image: "./assets/mark.png", imageWidth: 220, backgroundColor: palettes.light.hero },
    ],
    ["expo-notifications", { icon: "./assets/mark.png", color: palettes.light.hero }],
    "expo-font",
    "expo-localization",
    "expo-web-browser",
    "@react-native-community/datetimepicker",
    "./scripts/withoutLaunchLinkReplay",
  ],
  extra: {
    TREATPOUCH_PUBLIC_URL: publicUrl,
    TREATPOUCH_FIREBASE_API_KEY: process.env.TREATPOUCH_FIREBASE_API_KEY,
    TREATPOUCH_FIREBASE_PROJECT_ID: projectId,
    TREATPOUCH_FIREBASE_APP_ID: process.env.TREATPOUCH_FIREBASE_APP_ID,
    TREATPOUCH_SUPPORT_EMAIL: process.env.TREATPOUCH_SUPPORT_EMAIL,
  },
};

export default config;
