export { SessionScreen as default } from "@/features/sessions/SessionScreen";
