export { MethodologyTabScreen as default } from "@/features/methodology/MethodologyScreens";
