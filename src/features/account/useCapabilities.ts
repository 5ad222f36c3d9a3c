import type { z } from "zod";
import { callServer } from "@/data/callServer";
import { useLocalValue } from "@/data/useLocalValue";
import { getCapabilitiesCallable } from "@/domain/callables/accounts";
import { useRequest } from "../forms/useRequest";

type Capabilities = z.infer<typeof getCapabilitiesCallable.output>;

/** The server's optional services, as last reported; null until the first answer on this device. */
export function useCapabilities(): Capabilities | null {
  const [capabilities, setCapabilities] = useLocalValue<Capabilities>("capabilities");
  useRequest("capabilities", async () => setCapabilities(await callServer(getCapabilitiesCallable, {})));
  return capabilities ?? null;
}
