export { ExerciseScreen as default } from "@/features/exercise/ExerciseScreen";
