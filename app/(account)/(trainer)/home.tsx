export { TrainerHomeScreen as default } from "@/features/trainerHome/TrainerHomeScreen";
