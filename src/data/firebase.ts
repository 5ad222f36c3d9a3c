import { initializeApp, type FirebaseOptions } from "firebase/app";
import { initializeAuth, type Auth } from "firebase/auth";
import {
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
  setLogLevel,
  type Firestore,
} from "firebase/firestore";
import { getFunctions, type Functions } from "firebase/functions";
import { authPersistence } from "./auth/authPersistence";

export type FirebaseClients = { auth: Auth; firestore: Firestore; functions: Functions };

let clients: FirebaseClients | null = null;

export function initializeFirebase(options: FirebaseOptions): FirebaseClients {
  const app = initializeApp(options);
  // The SDK logs being offline as an error; here it is a normal state that the sync banner reports.
  setLogLevel("silent");
  clients = {
    auth: initializeAuth(app, { persistence: authPersistence }),
    // The app has its own cache, so the SDK keeps a document only while it is listened to. A restarted
    // listener therefore takes the server's version, which `listenToDocument` depends on.
    firestore: initializeFirestore(app, {
      localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }),
    }),
    functions: getFunctions(app),
  };
  return clients;
}

export function getFirebase(): FirebaseClients {
  if (!clients) throw new Error("getFirebase was called before initializeFirebase");
  return clients;
}
