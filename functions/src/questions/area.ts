import { collections } from "@/domain/collections";
import type { Area } from "../core/area";
import { onDogRecordCreated } from "../core/triggers";
import { handleNewMessage } from "./handleNewMessage";

export const questionsArea: Area = {
  createFunctions: () => ({
    onMessageCreated: onDogRecordCreated(collections.messages, (dogId, message) =>
      handleNewMessage(dogId, message, Date.now()),
    ),
  }),
};
