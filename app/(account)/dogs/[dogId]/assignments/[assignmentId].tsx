export { TailorAssignmentScreen as default } from "@/features/training/TailorAssignmentScreen";
