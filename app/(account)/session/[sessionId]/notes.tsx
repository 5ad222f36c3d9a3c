export { WriteUpScreen as default } from "@/features/drafts/WriteUpScreen";
