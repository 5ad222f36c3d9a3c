import { once } from "node:events";
import type { Server } from "node:http";
import express from "express";
import { LOOPBACK_HOST } from "../ports";
import { createBillingRouter } from "./billing/router";
import { createGoogleRouter } from "./google/router";
import { createMailRouter } from "./mail/router";
import { createPushRouter } from "./push/router";

/** Serves the stand-ins that have an address of their own. Their state is in this process's memory. */
export async function startStandInServer(port: number): Promise<Server> {
  const app = express();
  app.use("/billing", createBillingRouter());
  app.use("/mail", createMailRouter());
  app.use("/push", createPushRouter());
  // Google's library keeps only the origin of its root URL, so this router takes no prefix.
  app.use(createGoogleRouter());
  const server = app.listen(port, LOOPBACK_HOST);
  await once(server, "listening");
  return server;
}
