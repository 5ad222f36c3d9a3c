import { collections } from "@/domain/collections";
import { deleteRecord, type Writer } from "../core/database";

/** The caller moves or archives the household's dogs in the same commit. */
export function deleteClientHousehold(writer: Writer, householdId: string): void {
  deleteRecord(writer, collections.households, householdId);
  deleteRecord(writer, collections.availability, householdId);
}
