export { ThreadScreen as default } from "@/features/questions/ThreadScreen";
