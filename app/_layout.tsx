export { ErrorScreen as ErrorBoundary } from "@/features/shell/ErrorScreen";
export { RootLayout as default } from "@/features/shell/RootLayout";
