import { getFirestore } from "firebase-admin/firestore";
import { taskKindSchema } from "@/domain/records/task";
import { clearEmulators } from "../runner/emulators";
import { initializeAdmin } from "../seed/admin";
import { seedTrainer, seedUser } from "../seed/users";
import { seedStarterLibrary } from "./library";
import { seedClientWithDraft, seedPaperClient, seedQuietClient } from "./otherClients";
import { seedRiveraFamily } from "./riveraFamily";
import { seedSelfTrainer } from "./selfTrainer";

/** Written last, so that an interrupted load is repeated at the next start. */
const COMPLETION_MARKER_PATH = "dev/demoData";

const LOGINS = {
  trainer: { email: "dana@treatpouch.test", description: "Pro trainer with four clients" },
  owner: { email: "sam@treatpouch.test", description: "Owner of Biscuit, with five weeks of history" },
  walker: { email: "priya@treatpouch.test", description: "Walker who helps with Biscuit and Juno" },
  quietOwner: { email: "ada@treatpouch.test", description: "Owner of Juno, with a week of unlogged days" },
  selfTrainer: { email: "lee@treatpouch.test", description: "Free self-trainer" },
};

export const DEMO_LOGINS = Object.values(LOGINS);

export async function hasDemoData(): Promise<boolean> {
  initializeAdmin();
  return (await getFirestore().doc(COMPLETION_MARKER_PATH).get()).exists;
}

/** Loads the demo accounts, dated from today in this computer's time zone. */
export async function seedDemoData(): Promise<void> {
  await clearEmulators();
  const settings = {
    timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    reminderKinds: taskKindSchema.options,
  };
  const trainer = await seedTrainer({ ...settings, email: LOGINS.trainer.email });
  const owner = await seedUser({ ...settings, email: LOGINS.owner.email });
  const walker = await seedUser({ ...settings, email: LOGINS.walker.email, displayName: "Priya Nair" });
  const quietOwner = await seedUser({
    ...settings,
    email: LOGINS.quietOwner.email,
    displayName: "Ada Okafor",
  });
  const selfTrainer = await seedUser({
    ...settings,
    email: LOGINS.selfTrainer.email,
    displayName: "Lee Moreau",
  });

  await seedStarterLibrary(trainer.id);
  await seedRiveraFamily({ trainer, owner, walker });
  await seedQuietClient(trainer, quietOwner, walker);
  await seedClientWithDraft(trainer);
  await seedPaperClient(trainer);
  await seedSelfTrainer(selfTrainer);
  await getFirestore().doc(COMPLETION_MARKER_PATH).set({ loadedAt: Date.now() });
}
