export { DogProfileScreen as default } from "@/features/dogProfile/DogProfileScreen";
