import { removeSkillLevelCallable, setSkillLevelCallable } from "@/domain/callables/training";
import { collections } from "@/domain/collections";
import { AppError } from "@/domain/errors";
import { listTrackedSkills } from "@/domain/progress/skillLevels";
import { deleteRecord, findRecord, updateRecord } from "../core/database";
import { requireDogCoach } from "../core/guards";
import { defineHandler } from "../core/handler";
import { runCoachTransaction } from "./coachTransaction";
import { readSkillProgress, writeSkillProgress } from "./skillProgress";

export const setSkillLevel = defineHandler(
  setSkillLevelCallable,
  requireDogCoach,
  ({ dogId, skillId, level, comment }, caller) =>
    runCoachTransaction(caller, async (transaction) => {
      const [element, progress] = await Promise.all([
        findRecord(collections.elements(caller.userId), skillId, transaction),
        readSkillProgress(dogId, transaction),
      ]);
      // The dog's copy of the title serves when the element was deleted or belongs to a former trainer.
      const skill = listTrackedSkills(progress.skillLevels, progress.milestones).find(
        ({ id }) => id === skillId,
      );
      const title = element?.type === "skill" ? element.title : skill?.title;
      if (title === undefined) throw new AppError("notFound");

      const latestEntry = skill?.history.at(-1);
      const isRepeatedCall = latestEntry?.level === level && latestEntry.comment === comment;
      if (isRepeatedCall) updateRecord(transaction, collections.skillLevels(dogId), skillId, { title });
      else writeSkillProgress(transaction, progress, [{ skillId, title, level, comment }], caller.nowMs);
      return null;
    }),
);

export const removeSkillLevel = defineHandler(
  removeSkillLevelCallable,
  requireDogCoach,
  ({ dogId, skillId }, caller) =>
    runCoachTransaction(
      caller,
      async (transaction) => {
        const progress = await readSkillProgress(dogId, transaction);
        deleteRecord(transaction, collections.skillLevels(dogId), skillId);
        const skillLevels = progress.skillLevels.filter(({ id }) => id !== skillId);
        writeSkillProgress(transaction, { ...progress, skillLevels }, [], caller.nowMs);
        return null;
      },
      { countsAsSelfTraining: false },
    ),
);
