export { TrainerTabLayout as default } from "@/features/shell/TabLayouts";
