export { FirebaseLinkRedirect as default } from "@/features/auth/FirebaseLinkRedirect";
