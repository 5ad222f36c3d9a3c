export { InboxScreen as default } from "@/features/questions/InboxScreen";
