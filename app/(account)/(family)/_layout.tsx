export { FamilyTabLayout as default } from "@/features/shell/TabLayouts";
