export { RecapsScreen as default } from "@/features/sessions/RecapsScreen";
