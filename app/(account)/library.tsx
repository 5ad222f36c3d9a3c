export { LibraryScreen as default } from "@/features/methodology/MethodologyScreens";
