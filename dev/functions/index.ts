import { onRequest } from "firebase-functions/https";
import type { ScheduleFunction } from "firebase-functions/scheduler";
import { createCallableFunctions } from "../../functions/src/core/callableFunctions";
import { createFunctions } from "../../functions/src/createFunctions";
import { initializeAdmin } from "../seed/admin";
import { devBilling } from "../standIns/billing/handler";
import { createDevServices } from "./services";

initializeAdmin();

const services = createDevServices();
const productFunctions = createFunctions(services);

/** The emulator fires no schedules, so the dev runner and the tests call `/devRunSchedule?name=…`. */
const devRunSchedule = onRequest({ timeoutSeconds: 840 }, async (request, response) => {
  const scheduledFunction = productFunctions[String(request.query.name)] as ScheduleFunction;
  await scheduledFunction.run({ scheduleTime: new Date().toISOString() });
  response.sendStatus(204);
});

module.exports = {
  ...productFunctions,
  devBilling: createCallableFunctions([devBilling], services).devBilling,
  devRunSchedule,
};
