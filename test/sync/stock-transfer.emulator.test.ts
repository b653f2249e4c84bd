import {createEmulatorServer} from '../../dev/backend/emulator-server';
import {createShop, type Shop} from '../../dev/node-phone/shop';
import {getMemberPath} from '../../src/models/member.model';
import {getStockLevel} from '../../src/services/product.service';
import {
  MAX_TRANSFER_LINE_COUNT,
  transferStock,
} from '../../src/services/stock-transfer.service';
import {getAdminFirestore} from '../emulator/admin';
import {addBranchStore} from '../support/branch-store';
import {createStockedProduct} from '../support/products';

let shop: Shop;
let branchId: string;

beforeEach(async () => {
  shop = await createShop(createEmulatorServer());
  branchId = await addBranchStore(shop);
});

afterEach(() => shop.close());

/** Transfers 4 of each of `lineCount` new products, without sending. */
async function recordTransfer(lineCount: number) {
  const {context, runtime} = shop.owner;
  const lines = [];
  for (let index = 0; index < lineCount; index++) {
    lines.push({productId: await createStockedProduct(context), qty: 4000});
  }
  await transferStock(context, await runtime.openStore(branchId), lines);
  return lines;
}

/** Returns the number of transfer movements on the server, in the source and in the target. */
function countServerTransfers(): Promise<number[]> {
  return Promise.all(
    [shop.storeId, branchId].map(async storeId => {
      const snapshot = await getAdminFirestore()
        .collection(`stores/${storeId}/stockMovements`)
        .where('type', 'in', ['transfer_in', 'transfer_out'])
        .get();
      return snapshot.size;
    }),
  );
}

test('the largest transfer reaches both stores', async () => {
  await recordTransfer(MAX_TRANSFER_LINE_COUNT);

  await shop.owner.push();

  expect(await countServerTransfers()).toEqual([1, 1]);
});

test('a transfer that the target store refuses takes no stock from the source', async () => {
  const [{productId}] = await recordTransfer(1);
  await getAdminFirestore()
    .doc(getMemberPath(branchId, shop.owner.context.userId))
    .update({status: 'deactivated'});

  await shop.owner.push();

  expect(await countServerTransfers()).toEqual([0, 0]);
  expect(getStockLevel(shop.owner.context, productId)).toBe(10_000);
});
