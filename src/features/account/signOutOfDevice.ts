import { signOutAndErase } from "@/data/auth/authState";
import { pendingSignUp } from "@/data/auth/pendingSignUp";
import { heldInviteToken } from "@/data/heldInvite";
import { eraseExportFile } from "@/device/exportFile";
import { eraseAllRecordings } from "@/device/recordingStore";

/** Erases what an account leaves on the device outside its store, so that the next user finds none of it. */
export async function eraseResidualDeviceData(): Promise<void> {
  await Promise.all([
    eraseAllRecordings(),
    eraseExportFile(),
    heldInviteToken.clear(),
    pendingSignUp.clear(),
  ]);
}

export async function signOutOfDevice(): Promise<void> {
  await eraseResidualDeviceData();
  await signOutAndErase();
}
