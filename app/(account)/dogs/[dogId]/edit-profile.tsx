export { EditDogScreen as default } from "@/features/dogProfile/EditDogScreen";
