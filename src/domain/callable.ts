import type { z } from "zod";

/** The Cloud Function that serves every callable without one of its own, so that they share warm instances. */
export const SHARED_FUNCTION_NAME = "api";

export const DEFAULT_CALLABLE_TIMEOUT_SECONDS = 60;

/** The contract between the app and the server for one operation. */
export type Callable<
  InputSchema extends z.ZodType = z.ZodType,
  OutputSchema extends z.ZodType = z.ZodType,
> = {
  name: string;
  input: InputSchema;
  output: OutputSchema;
  /** Deploys the callable as a Cloud Function of its own, under `name`. */
  dedicated?: { timeoutSeconds: number; memory: "256MiB" | "512MiB" | "1GiB" | "2GiB"; concurrency?: number };
};

export function defineCallable<InputSchema extends z.ZodType, OutputSchema extends z.ZodType>(
  callable: Callable<InputSchema, OutputSchema>,
): Callable<InputSchema, OutputSchema> {
  return callable;
}
