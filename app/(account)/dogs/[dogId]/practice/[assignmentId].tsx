export { PracticeScreen as default } from "@/features/exercise/PracticeScreen";
