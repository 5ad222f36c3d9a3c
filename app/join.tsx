export { PasteInviteScreen as default } from "@/features/invites/PasteInviteScreen";
