import { getAuth, type UserIdentifier, type UserRecord } from "firebase-admin/auth";

export async function findAuthUser(identifier: UserIdentifier): Promise<UserRecord | null> {
  const { users } = await getAuth().getUsers([identifier]);
  return users[0] ?? null;
}

/** Succeeds when the user is already deleted. */
export async function deleteAuthUser(userId: string): Promise<void> {
  try {
    await getAuth().deleteUser(userId);
  } catch (error) {
    if (await findAuthUser({ uid: userId })) throw error;
  }
}
