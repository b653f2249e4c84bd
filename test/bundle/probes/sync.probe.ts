import {createMemoryServer} from '../../../dev/backend/memory-server';
import {createNodePhone} from '../../../dev/node-phone/node-phone';
import {SETTLE_DELAY_MS} from '../../../src/models/pack.model';
import {
  createProduct,
  getProduct,
  getStockLevel,
} from '../../../src/services/product.service';
import {sellProducts} from '../../support/sell';

const PRODUCT_NAME = 'Kopi café ☕';

export const expected = {name: PRODUCT_NAME, stock: 2000};

/** One phone sells, and a second loads the store from packs. */
export async function runProbe() {
  // On a phone these come from native modules.
  Object.assign(globalThis, {
    performance: {now: Date.now},
    crypto: {
      getRandomValues(bytes: Uint8Array) {
        bytes.set(bytes.map(() => Math.random() * 256));
        return bytes;
      },
    },
  });
  const server = createMemoryServer({packSize: {min: 1, max: 2}});
  const seller = await createNodePhone(server);
  await seller.signIn('owner@example.com');
  await seller.runtime.createStore({
    storeId: 'store',
    settings: {name: 'Toko Uji'},
    utcOffsetMinutes: 420,
    language: 'id',
  });
  await seller.pull();
  const productId = await createProduct(seller.context, {
    name: PRODUCT_NAME,
    sellPrice: 5000,
    trackStock: true,
    openingStock: 5000,
  });
  await sellProducts(seller.context, [[productId, 3000]]);
  await seller.push();
  server.advanceTime(2 * SETTLE_DELAY_MS);

  const reader = await createNodePhone(server);
  await reader.signIn('owner@example.com');
  return {
    name: getProduct(reader.context, productId).name,
    stock: getStockLevel(reader.context, productId),
  };
}
