export { BriefingScreen as default } from "@/features/briefing/BriefingScreen";
