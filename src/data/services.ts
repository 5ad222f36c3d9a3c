import type { FirebaseOptions } from "firebase/app";
import type { PlanTier } from "@/domain/records/user";
import { initializeFirebase, type FirebaseClients } from "./firebase";

export type BillingPlan = {
  name: string;
  /** Localized by the store, such as "$19.99". */
  price: string;
  period: "month" | "year";
  /** The trial, renewal and cancellation terms that the store requires on the paywall. */
  terms: string;
  /** Where a subscriber manages or cancels the subscription. */
  managementUrl: string;
};

/** `purchase` and `restore` resolve to the account's tier once the server has recorded it. */
export type Billing = {
  getPlan: () => Promise<BillingPlan>;
  purchase: () => Promise<PlanTier>;
  restore: () => Promise<PlanTier>;
};

export type PushMessage = { title: string; body: string; href: string; dogId: string | null };

export type PushHandlers = {
  /** A message arrived while the app was in the foreground. */
  onReceive: (message: PushMessage) => void;
  /** The user opened a message from outside the app. */
  onOpen: (message: PushMessage) => void;
};

/** The device half of the gateway; the server half has `send`. `register` resolves to the unregister function. */
export type PushGateway = {
  register: (userId: string, handlers: PushHandlers) => Promise<() => void>;
};

/** What an entry point hands to the app. */
export type AppServices = {
  firebaseOptions: FirebaseOptions;
  /** The origin of the web build, with which invite and sign-in links start. */
  publicUrl: string;
  /** The operator's contact address, shown on the privacy and terms pages. */
  supportEmail?: string;
  /** Runs once, before the first request. */
  configureFirebase?: (clients: FirebaseClients) => void;
  billing?: Billing;
  pushGateway?: PushGateway;
};

let activeServices: AppServices | null = null;

export function initializeServices(services: AppServices): void {
  if (activeServices) return;
  activeServices = services;
  const clients = initializeFirebase(services.firebaseOptions);
  services.configureFirebase?.(clients);
}

export function getServices(): AppServices {
  if (!activeServices) throw new Error("getServices was called before initializeServices");
  return activeServices;
}
