export { NewRoutineItemScreen as default } from "@/features/routine/NewRoutineItemScreen";
