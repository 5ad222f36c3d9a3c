import { collections } from "@/domain/collections";
import type { Area } from "../core/area";
import { onDogRecordCreated } from "../core/triggers";
import { notifyDoubleDose } from "./notifyDoubleDose";

export const dosesArea: Area = {
  createFunctions: () => ({
    onDoseLogged: onDogRecordCreated(collections.logs, (dogId, log) =>
      notifyDoubleDose(dogId, log, Date.now()),
    ),
  }),
};
