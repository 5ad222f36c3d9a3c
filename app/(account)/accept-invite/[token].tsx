export { AcceptInviteScreen as default } from "@/features/invites/AcceptInviteScreen";
