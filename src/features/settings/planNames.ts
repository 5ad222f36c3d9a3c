import type { PlanTier } from "@/domain/records/user";

export const PLAN_NAMES: Record<PlanTier, string> = { free: "Free plan", pro: "Treatpouch Pro" };
