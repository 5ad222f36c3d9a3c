import { z } from "zod";
import { defineDeviceValue } from "./deviceValue";

/** The token of an invite that was opened while signed out. The start route reopens it after sign-in. */
export const heldInviteToken = defineDeviceValue("heldInviteToken", z.string());
