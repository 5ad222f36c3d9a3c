export { ShareInviteScreen as default } from "@/features/invites/ShareInviteScreen";
