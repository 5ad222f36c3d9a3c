import type { z } from "zod";
import type { Callable } from "@/domain/callable";
import { AppError } from "@/domain/errors";
import type { ServerServices } from "../services";
import type { Guard, Identity } from "./guards";

export type RequestContext = {
  services: ServerServices;
  /** Read once per request, so that every record written by it agrees on the time. */
  nowMs: number;
  /** Absent when no proxy reports it. */
  ipAddress?: string;
};

export type Handler = {
  callable: Callable;
  handleRequest: (identity: Identity | null, rawInput: unknown, context: RequestContext) => Promise<unknown>;
};

const GENERIC_INPUT_MESSAGE = new AppError("invalidInput").userMessage;

/** The only way to implement a callable: its input is validated and its guard has passed before `execute` runs. */
export function defineHandler<InputSchema extends z.ZodType, OutputSchema extends z.ZodType, Grant>(
  callable: Callable<InputSchema, OutputSchema>,
  guard: Guard<NoInfer<z.output<InputSchema>>, Grant>,
  execute: (input: z.output<InputSchema>, context: Grant & RequestContext) => Promise<z.input<OutputSchema>>,
): Handler {
  return {
    callable,
    async handleRequest(identity, rawInput, context) {
      // A message declared on the schema is written for users and takes precedence over the generic one.
      const parsed = callable.input.safeParse(rawInput, { error: () => GENERIC_INPUT_MESSAGE });
      if (!parsed.success) throw new AppError("invalidInput", parsed.error.issues[0]?.message);
      const grant = await guard(identity, parsed.data);
      // Parsing removes any field that the contract does not name.
      return callable.output.parse(await execute(parsed.data, { ...grant, ...context }));
    },
  };
}
