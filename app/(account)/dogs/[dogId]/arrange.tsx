export { ArrangeScreen as default } from "@/features/arranging/ArrangeScreen";
