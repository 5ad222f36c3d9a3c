import { initializeApp, type FirebaseOptions } from "firebase/app";
import { initializeAuth, type Auth } from "firebase/auth";
import { getFirestore, setLogLevel, type Firestore } from "firebase/firestore";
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
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
  return clients;
}

export function getFirebase(): FirebaseClients {
  if (!clients) throw new Error("getFirebase was called before initializeFirebase");
  return clients;
}
