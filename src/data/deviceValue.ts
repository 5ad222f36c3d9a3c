import AsyncStorage from "@react-native-async-storage/async-storage";
import type { z } from "zod";

export type DeviceValue<Value> = {
  read: () => Promise<Value | null>;
  write: (value: Value) => Promise<void>;
  clear: () => Promise<void>;
};

/** A stored value that belongs to the device and not to an account, such as an invite held across sign-up. */
export function defineDeviceValue<Value>(name: string, schema: z.ZodType<Value>): DeviceValue<Value> {
  const key = `treatpouch:device:${name}`;
  return {
    async read() {
      const json = await AsyncStorage.getItem(key);
      return json === null ? null : schema.parse(JSON.parse(json));
    },
    write: (value) => AsyncStorage.setItem(key, JSON.stringify(value)),
    clear: () => AsyncStorage.removeItem(key),
  };
}
