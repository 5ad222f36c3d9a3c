export { DogTrainingScreen as default } from "@/features/training/DogTrainingScreen";
