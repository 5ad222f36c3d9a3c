export { PrintPlanScreen as default } from "@/features/print/PrintPlanScreen";
