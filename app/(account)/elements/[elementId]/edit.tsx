export { EditElementScreen as default } from "@/features/methodology/EditElementScreen";
