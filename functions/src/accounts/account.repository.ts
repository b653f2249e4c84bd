import {GrpcStatus} from 'firebase-admin/firestore';
import {randomBytes} from 'node:crypto';
import {auth, createDocumentId, getCollection, hasErrorCode} from '../firebase';

// Accounts are found through this server-only map, and Auth users carry no
// address: `getUserByEmail` would adopt a password account that a stranger
// registered first under the same address.

function getAccountRef(email: string) {
  return getCollection<{userId: string}>('accounts').doc(
    createDocumentId(email),
  );
}

export async function findUserId(email: string): Promise<string | undefined> {
  return (await getAccountRef(email).get()).data()?.userId;
}

export async function getOrCreateUserId(email: string): Promise<string> {
  const existingUserId = await findUserId(email);
  if (existingUserId) {
    return existingUserId;
  }
  // Hexadecimal, because firestore.rules uses the uid in a regular expression.
  const {uid} = await auth.createUser({uid: randomBytes(14).toString('hex')});
  try {
    await getAccountRef(email).create({userId: uid});
    return uid;
  } catch (error) {
    if (!hasErrorCode(error, GrpcStatus.ALREADY_EXISTS)) {
      throw error;
    }
    await auth.deleteUser(uid);
    return getOrCreateUserId(email);
  }
}

export async function deleteUser(email: string, userId: string): Promise<void> {
  await getAccountRef(email).delete();
  await auth.deleteUser(userId);
}
