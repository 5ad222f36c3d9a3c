export { ReviewScreen as default } from "@/features/handoutImport/ReviewScreen";
