import type { Area } from "../core/area";
import { listAssignedCopies, updateAssignedCopies } from "./assignedCopies";
import { applyProgram, assignElements } from "./assignElements";
import { removeAssignment, updateAssignment } from "./changeAssignment";
import { deleteMilestone, moveMilestone, saveMilestone, tickMilestone } from "./milestones";
import { removeSkillLevel, setSkillLevel } from "./skillLevels";

export const trainingArea: Area = {
  handlers: [
    assignElements,
    updateAssignment,
    removeAssignment,
    listAssignedCopies,
    updateAssignedCopies,
    applyProgram,
    setSkillLevel,
    removeSkillLevel,
    saveMilestone,
    tickMilestone,
    moveMilestone,
    deleteMilestone,
  ],
};
