import "@/theme/global.css";
import { ExpoRoot } from "expo-router";
import { useEffect, useState, type ReactElement } from "react";
import { watchAuthState } from "@/data/auth/authState";
import { watchConnectivity } from "@/data/connectivity";
import { initializeServices, type AppServices } from "@/data/services";
import { routeContext } from "./routeContext";

/** The component that every entry point registers, with that entry's services. */
export function AppRoot({ services }: { services: AppServices }): ReactElement {
  useState(() => initializeServices(services));
  useEffect(() => watchConnectivity(), []);
  useEffect(() => watchAuthState(), []);
  return <ExpoRoot context={routeContext} />;
}
