export { NewElementScreen as default } from "@/features/methodology/NewElementScreen";
