export { AddClientDogScreen as default } from "@/features/clients/AddClientDogScreen";
