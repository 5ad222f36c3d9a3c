export { DeleteAccountScreen as default } from "@/features/accountDeletion/DeleteAccountScreen";
