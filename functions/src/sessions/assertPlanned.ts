import { AppError } from "@/domain/errors";
import type { TrainingSession } from "@/domain/records/session";

export function assertPlanned({ status }: TrainingSession): void {
  if (status === "cancelled") throw new AppError("conflict", "This session was canceled.");
  if (status === "done") throw new AppError("conflict", "This session is already confirmed.");
}
