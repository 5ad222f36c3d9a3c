import { z } from "zod";
import { defineCallable } from "../callable";
import { dogProfileSchema } from "../records/dog";
import { idSchema } from "../records/fields";

/** Adds a dog to the caller's own household. The caller makes `dogId`, so a repeated call adds one dog. */
export const createOwnDogCallable = defineCallable({
  name: "createOwnDog",
  input: z.object({ dogId: idSchema, profile: dogProfileSchema }),
  output: z.null(),
});

export const archiveDogCallable = defineCallable({
  name: "archiveDog",
  input: z.object({ dogId: idSchema }),
  output: z.null(),
});
