import {randomUUID} from 'node:crypto';
import {ONE_UNIT} from '../../src/domain/arithmetic';
import {searchProducts} from '../../src/services/catalogue.service';
import type {AppRuntime} from '../../src/services/session/session.types';
import {transferStock} from '../../src/services/stock-transfer.service';
import type {StoreContext} from '../../src/services/store-context';

/** Creates the owner's second store, a drinks kiosk, and leaves `mainStore` active. */
export async function createBranch(
  runtime: AppRuntime,
  mainStore: StoreContext,
): Promise<StoreContext> {
  const storeId = randomUUID();
  await runtime.createStore({
    storeId,
    settings: {name: 'Warung Minum Rezeki'},
    utcOffsetMinutes: mainStore.utcOffsetMinutes,
    language: 'id',
  });
  await runtime.sync.pullNow();
  await runtime.switchStore(mainStore.storeId);
  return runtime.openStore(storeId);
}

export async function restockBranch(
  mainStore: StoreContext,
  branch: StoreContext,
): Promise<void> {
  const lines = searchProducts(mainStore, '')
    .filter(({category}) => category === 'Minuman')
    .map(({id}) => ({productId: id, qty: 14 * ONE_UNIT}));
  await transferStock(mainStore, branch, lines);
}
