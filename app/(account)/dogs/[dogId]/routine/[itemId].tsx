export { EditRoutineItemScreen as default } from "@/features/routine/EditRoutineItemScreen";
