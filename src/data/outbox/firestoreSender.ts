import { FirebaseError } from "firebase/app";
import { deleteDoc, doc, setDoc, updateDoc } from "firebase/firestore";
import { getFirebase } from "../firebase";
import type { SendWrite } from "./outbox";
import type { Write } from "./write";

const PERMANENT_ERROR_CODES = ["permission-denied", "invalid-argument", "not-found", "failed-precondition"];

function commitWrite({ operation, path, documentId, fields }: Write): Promise<void> {
  const reference = doc(getFirebase().firestore, path, documentId);
  switch (operation) {
    case "set":
      return setDoc(reference, fields);
    case "update":
      return updateDoc(reference, fields);
    case "delete":
      return deleteDoc(reference);
  }
}

export function createFirestoreSender(userId: string): SendWrite {
  return async (write) => {
    // Yields first, so that the change is painted before the SDK starts its work.
    await new Promise((resolve) => setTimeout(resolve));
    const { auth } = getFirebase();
    await auth.authStateReady();
    if (auth.currentUser?.uid !== userId)
      throw new Error(`Cannot send write ${write.id}: user ${userId} is not signed in`);
    try {
      await commitWrite(write);
      return "accepted";
    } catch (error) {
      if (error instanceof FirebaseError && PERMANENT_ERROR_CODES.includes(error.code)) return "refused";
      throw error;
    }
  };
}
