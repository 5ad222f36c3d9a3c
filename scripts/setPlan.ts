// Usage: npm run set-plan -- <project id> <email> <pro|free>
// Needs Application Default Credentials that can read the project's Auth users and write its Firestore.
import { initializeApp } from "firebase-admin/app";
import { z } from "zod";
import { collections } from "@/domain/collections";
import { emailSchema } from "@/domain/records/fields";
import { planTierSchema } from "@/domain/records/user";
import { findAuthUser } from "../functions/src/accounts/authUsers";
import { setPlanTier } from "../functions/src/accounts/setPlanTier";
import { findRecord } from "../functions/src/core/database";

const argumentsSchema = z.tuple([z.string(), emailSchema, z.string().toLowerCase().pipe(planTierSchema)]);

async function setPlan(commandArguments: string[]): Promise<void> {
  const { data } = argumentsSchema.safeParse(commandArguments);
  if (!data) throw new Error("Usage: npm run set-plan -- <project id> <email> <pro|free>");
  const [projectId, email, planTier] = data;
  initializeApp({ projectId });
  const authUser = await findAuthUser({ email });
  const account = authUser && (await findRecord(collections.accounts, authUser.uid));
  if (!account) throw new Error(`Project ${projectId} has no account with the email ${email}`);
  await setPlanTier(account.id, planTier);
  console.log(`Changed the plan of ${email} from ${account.planTier} to ${planTier}`);
}

setPlan(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
