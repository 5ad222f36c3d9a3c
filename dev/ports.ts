import devConfig from "../firebase.dev.json";
import testConfig from "../firebase.test.json";

export const PROJECT_ID = "demo-treatpouch";
export const API_KEY = "demo-api-key";
export const LOOPBACK_HOST = "127.0.0.1";

/** The tests have ports of their own, so that they can run beside `npm run dev`. */
export type StackName = "dev" | "test";

export type Ports = {
  app: number;
  standIns: number;
  auth: number;
  firestore: number;
  functions: number;
  hub: number;
};

function readEmulatorPorts({ emulators }: typeof devConfig): Omit<Ports, "app" | "standIns"> {
  return {
    auth: emulators.auth.port,
    firestore: emulators.firestore.port,
    functions: emulators.functions.port,
    hub: emulators.hub.port,
  };
}

export const PORTS: Record<StackName, Ports> = {
  dev: { app: 8081, standIns: 8025, ...readEmulatorPorts(devConfig) },
  test: { app: 18081, standIns: 18025, ...readEmulatorPorts(testConfig) },
};

export function getLoopbackUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}

export function getAppUrl(ports: Ports): string {
  return `http://localhost:${ports.app}`;
}

export function getFunctionsUrl(ports: Ports): string {
  return `${getLoopbackUrl(ports.functions)}/${PROJECT_ID}/us-central1`;
}

/** The ports of the emulators that this Node process is connected to. */
export function getProcessPorts(): Ports {
  const emulatorHost = process.env.FIRESTORE_EMULATOR_HOST;
  const ports = Object.values(PORTS).find(({ firestore }) => emulatorHost?.endsWith(`:${firestore}`));
  if (!ports)
    throw new Error(`FIRESTORE_EMULATOR_HOST "${emulatorHost}" matches neither the dev nor the test ports`);
  return ports;
}
