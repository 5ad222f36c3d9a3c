import { z } from "zod";
import type { AppServices } from "./services";

const requiredTextSchema = z.string().trim().min(1);

const variablesSchema = z.object({
  TREATPOUCH_PUBLIC_URL: z.url({ protocol: /^https?$/ }),
  TREATPOUCH_FIREBASE_API_KEY: requiredTextSchema,
  TREATPOUCH_FIREBASE_PROJECT_ID: requiredTextSchema,
  TREATPOUCH_FIREBASE_APP_ID: requiredTextSchema,
  TREATPOUCH_SUPPORT_EMAIL: z.string().trim().optional(),
});

type ReleaseConfiguration = { services: AppServices } | { invalidVariableNames: string[] };

/** Converts the build's environment variables, which `app.config.ts` copies into `extra`, to services. */
export function parseReleaseConfiguration(variables: object): ReleaseConfiguration {
  const { data, error } = variablesSchema.safeParse(variables);
  if (error) return { invalidVariableNames: Object.keys(z.flattenError(error).fieldErrors) };
  return {
    services: {
      publicUrl: new URL(data.TREATPOUCH_PUBLIC_URL).origin,
      supportEmail: data.TREATPOUCH_SUPPORT_EMAIL,
      firebaseOptions: {
        apiKey: data.TREATPOUCH_FIREBASE_API_KEY,
        projectId: data.TREATPOUCH_FIREBASE_PROJECT_ID,
        appId: data.TREATPOUCH_FIREBASE_APP_ID,
      },
    },
  };
}
