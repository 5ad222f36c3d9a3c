export { ImportScreen as default } from "@/features/handoutImport/ImportScreen";
