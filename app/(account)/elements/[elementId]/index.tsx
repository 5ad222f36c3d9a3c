export { ElementScreen as default } from "@/features/methodology/ElementScreen";
