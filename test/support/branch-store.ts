import {randomUUID} from 'node:crypto';
import type {Shop} from '../../dev/node-phone/shop';

/** Gives the owner a second store, and leaves the first one active. Returns its id. */
export async function addBranchStore({owner, storeId}: Shop): Promise<string> {
  const branchId = randomUUID();
  await owner.runtime.createStore({
    storeId: branchId,
    settings: {name: 'Warung Cabang'},
    utcOffsetMinutes: 420,
    language: 'en',
    displayName: 'Owner',
  });
  await owner.runtime.switchStore(storeId);
  return branchId;
}
