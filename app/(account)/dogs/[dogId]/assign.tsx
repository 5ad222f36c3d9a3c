export { AssignScreen as default } from "@/features/training/AssignScreen";
