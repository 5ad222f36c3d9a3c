import { connectAuthEmulator } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore";
import { connectFunctionsEmulator } from "firebase/functions";
import { Platform } from "react-native";
import type { AppServices } from "@/data/services";
import { API_KEY, getAppUrl, getLoopbackUrl, LOOPBACK_HOST, PORTS, PROJECT_ID } from "../ports";

const isServedByTests = Platform.OS === "web" && window.location.port === String(PORTS.test.app);

/** The ports of the stack that served this bundle. */
export const ports = isServedByTests ? PORTS.test : PORTS.dev;

/** The emulators' addresses, without any stand-in. */
export const emulatorServices: AppServices = {
  firebaseOptions: { apiKey: API_KEY, projectId: PROJECT_ID },
  publicUrl: getAppUrl(ports),
  configureFirebase({ auth, firestore, functions }) {
    connectAuthEmulator(auth, getLoopbackUrl(ports.auth), { disableWarnings: true });
    connectFirestoreEmulator(firestore, LOOPBACK_HOST, ports.firestore);
    connectFunctionsEmulator(functions, LOOPBACK_HOST, ports.functions);
  },
};
