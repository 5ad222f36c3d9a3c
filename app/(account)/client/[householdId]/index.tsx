export { ClientScreen as default } from "@/features/clients/ClientScreen";
