import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { isUserGone } from './caller';
import { subscriptionsOf, userDoc } from './subscriptions';

async function eraseCloudData(uid: string): Promise<void> {
  // The rules refuse uploads once the user's document is gone. Its subscriptions are released in
  // the same step, or a refused device would have the server write that document again.
  await getFirestore().runTransaction(async (tx) => {
    const { docs } = await tx.get(subscriptionsOf(uid));
    for (const { ref } of docs) tx.delete(ref);
    tx.delete(userDoc(uid));
  });
  await getFirestore().recursiveDelete(userDoc(uid));
}

/** Every step can be repeated, and the data goes first, so a failed call can be made again. */
export async function deleteAccount(uid: string): Promise<void> {
  await eraseCloudData(uid);
  try {
    await getAuth().deleteUser(uid);
  } catch (error) {
    if (!isUserGone(error)) throw error;
  }
  // Until now another device could still redeem a receipt and upload.
  await eraseCloudData(uid);
}
