import { z } from "zod";
import { emailSchema, nameSchema } from "@/domain/records/fields";
import { roleSchema } from "@/domain/records/user";
import { defineDeviceValue } from "../deviceValue";

export const signUpDetailsSchema = z.object({
  role: roleSchema,
  displayName: nameSchema,
  email: emailSchema,
});
export type SignUpDetails = z.infer<typeof signUpDetailsSchema>;

/** The name is absent when the sign-up link was requested on another device. */
const pendingSignUpSchema = signUpDetailsSchema.partial({ displayName: true });

/** Saved before the Auth user is created, so that an interrupted sign-up finishes at the next start. */
export const pendingSignUp = defineDeviceValue("pendingSignUp", pendingSignUpSchema);

/** Returns the saved details only when they belong to `email`. */
export async function findPendingSignUp(
  email: string | null,
): Promise<z.infer<typeof pendingSignUpSchema> | null> {
  const details = await pendingSignUp.read();
  return details?.email === email ? details : null;
}
