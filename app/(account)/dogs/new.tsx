export { NewDogScreen as default } from "@/features/dogProfile/NewDogScreen";
