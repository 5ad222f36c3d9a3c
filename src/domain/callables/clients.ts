import { z } from "zod";
import { defineCallable } from "../callable";
import { dogProfileSchema } from "../records/dog";
import { emailSchema, idSchema, nameSchema } from "../records/fields";

const newDogSchema = z.object({ householdId: idSchema, dogId: idSchema, profile: dogProfileSchema });

/** Creates a client with a first dog. The caller makes both ids, so a repeated call adds one client. */
export const createClientCallable = defineCallable({
  name: "createClient",
  input: newDogSchema.extend({ name: nameSchema, contactEmail: emailSchema.nullable() }),
  output: z.null(),
});

export const addClientDogCallable = defineCallable({
  name: "addClientDog",
  input: newDogSchema,
  output: z.null(),
});

export const renameClientCallable = defineCallable({
  name: "renameClient",
  input: z.object({ householdId: idSchema, name: nameSchema }),
  output: z.null(),
});

/** Removes a client whose family never joined. */
export const removeClientCallable = defineCallable({
  name: "removeClient",
  input: z.object({ householdId: idSchema }),
  output: z.null(),
});
