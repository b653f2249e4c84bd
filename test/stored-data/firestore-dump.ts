import {Timestamp} from 'firebase-admin/firestore';
import {getAdminAuth, getAdminFirestore} from '../emulator/admin';

function mapValues(value, transform) {
  if (Array.isArray(value)) {
    return value.map(transform);
  }
  const isMap = value !== null && typeof value === 'object';
  return isMap
    ? Object.fromEntries(
        Object.entries(value).map(([key, field]) => [key, transform(field)]),
      )
    : value;
}

function encodeValue(value) {
  if (value instanceof Timestamp) {
    return {$timestamp: [value.seconds, value.nanoseconds]};
  }
  return Buffer.isBuffer(value)
    ? {$bytes: value.toString('base64')}
    : mapValues(value, encodeValue);
}

function decodeValue(value) {
  if (value?.$timestamp) {
    return new Timestamp(...value.$timestamp);
  }
  return value?.$bytes
    ? Buffer.from(value.$bytes, 'base64')
    : mapValues(value, decodeValue);
}

/** Returns every document under `parent` as `[path, JSON data]`. */
export async function dumpFirestore(parent = getAdminFirestore()) {
  const documents = [];
  for (const collection of await parent.listCollections()) {
    for (const reference of await collection.listDocuments()) {
      const data = (await reference.get()).data();
      documents.push(
        ...(data ? [[reference.path, encodeValue(data)]] : []),
        ...(await dumpFirestore(reference)),
      );
    }
  }
  return documents;
}

/** Replaces the stores in `documents`, and creates the Auth users of its accounts. */
export async function restoreFirestore(documents) {
  const firestore = getAdminFirestore();
  const listTopLevel = collection =>
    documents.filter(([path]) =>
      new RegExp(`^${collection}/[^/]+$`).test(path),
    );
  await Promise.all(
    listTopLevel('stores').map(([path]) =>
      firestore.recursiveDelete(firestore.doc(path)),
    ),
  );
  const batch = firestore.batch();
  documents.forEach(([path, data]) =>
    batch.set(firestore.doc(path), decodeValue(data)),
  );
  await batch.commit();
  await getAdminAuth().importUsers(
    listTopLevel('accounts').map(([, {userId}]) => ({uid: userId})),
  );
}
