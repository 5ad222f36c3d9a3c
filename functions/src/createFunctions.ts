import { accountsArea } from "./accounts/area";
import { calendarFeedArea } from "./calendarFeed/area";
import { clientsArea } from "./clients/area";
import type { Area } from "./core/area";
import { createCallableFunctions } from "./core/callableFunctions";
import type { Handler } from "./core/handler";
import { daysArea } from "./days/area";
import { dogsArea } from "./dogs/area";
import { draftsArea } from "./drafts/area";
import { googleCalendarArea } from "./googleCalendar/area";
import { householdsArea } from "./households/area";
import { importsArea } from "./imports/area";
import { invitesArea } from "./invites/area";
import { noticesArea } from "./notices/area";
import { questionsArea } from "./questions/area";
import { sessionsArea } from "./sessions/area";
import { trainingArea } from "./training/area";
import type { ServerServices } from "./services";

const areas: Area[] = [
  accountsArea,
  calendarFeedArea,
  clientsArea,
  daysArea,
  dogsArea,
  draftsArea,
  googleCalendarArea,
  householdsArea,
  importsArea,
  invitesArea,
  noticesArea,
  questionsArea,
  sessionsArea,
  trainingArea,
];

export const allHandlers: Handler[] = areas.flatMap((area) => area.handlers ?? []);

/** Creates every Cloud Function, keyed by its deployed name. The Admin SDK has to be initialized first. */
export function createFunctions(services: ServerServices): Record<string, unknown> {
  return Object.assign(
    createCallableFunctions(allHandlers, services),
    ...areas.map((area) => area.createFunctions?.(services)),
  );
}
