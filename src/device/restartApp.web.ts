import { routes } from "@/domain/routes";

export function restartApp(): void {
  window.location.assign(routes.start);
}
