export { FreeTimeScreen as default } from "@/features/freeTime/FreeTimeScreen";
