import {HANDOVER_LIMITS} from '../../src/models/handover.model';
import {recordCashEntry} from '../../src/services/cash-entry.service';
import {updateProduct} from '../../src/services/product.service';
import {adjustStock} from '../../src/services/stock.service';
import {createTestShop, getSyncStatus, JPEG} from './test-shop';

/** One cashier sells, is deactivated, and leaves the phone to a colleague. */
async function createDeactivatedCashier(
  saleCount,
  beforeDeactivation = async _phone => {},
) {
  const shop = await createTestShop();
  const phone = await shop.addCashierPhone();
  const {userId} = phone.context;
  await shop.sellUnits(phone, saleCount);
  await beforeDeactivation(phone);
  await phone.signIn((await shop.inviteCashier()).email);
  await shop.setActive(userId, false);
  await shop.syncAll();
  return {shop, phone, userId};
}

test("a deactivated cashier's sales wait for the owner and count nowhere", async () => {
  const {shop, phone, userId} = await createDeactivatedCashier(3);

  expect((await shop.listHandovers()).pendingCount).toBe(3);
  expect(phone.runtime.getUnsentCount(userId)).toBe(0);
  expect(await shop.countSoldUnits(phone)).toBe(0);
  expect(await shop.countSoldUnits(shop.owner)).toBe(0);
});

test.each([
  ['accepted', 3],
  ['rejected', 0],
])(
  'once %s, %i of the sales count on every phone',
  async (decision, expectedCount) => {
    const {shop, phone} = await createDeactivatedCashier(3);
    await shop.resolveHandovers(decision);
    await shop.syncAll();

    expect(await shop.countSoldUnits(phone)).toBe(expectedCount);
    expect(await shop.countSoldUnits(shop.owner)).toBe(expectedCount);
  },
);

test('a sale that arrived before the deactivation needs no approval', async () => {
  const {shop, phone} = await createDeactivatedCashier(1, async cashier => {
    cashier.network.loseNextReply('createDocuments');
    await expect(cashier.push()).rejects.toMatchObject({code: 'noConnection'});
  });

  expect((await shop.listHandovers()).pendingCount).toBe(0);
  expect(await shop.countSoldUnits(phone)).toBe(1);
});

test('sales past the cap stay on the phone until the owner makes room', async () => {
  const {shop, phone, userId} = await createDeactivatedCashier(
    HANDOVER_LIMITS.pendingCount + 10,
  );
  await phone.switchAccount(userId);
  const units = await phone.runtime.sync.listUnsentUnits(100);
  expect(units.map(unit => unit.refusal)).toEqual(
    Array(10).fill('handoverFull'),
  );

  await shop.resolveHandovers('accepted');
  await phone.sync();

  expect(getSyncStatus(phone).pendingCount).toBe(0);
});

test('after a lost grant only the records that needed it are handed over', async () => {
  const shop = await createTestShop();
  const cashier = await shop.addCashierPhone({grants: ['stockAdjustments']});
  await adjustStock(cashier.context, {
    productId: shop.productId,
    qty: -5000,
    reason: 'lost',
  });
  await shop.sellUnits(cashier);
  await shop.setAccess(cashier.context.userId, {grants: []});
  await cashier.sync();

  expect((await shop.listHandovers()).handovers).toMatchObject([
    {record: {kind: 'stockMovement'}},
  ]);
  expect(await shop.countSoldUnits(cashier)).toBe(1);
});

test('an accepted expense keeps its attachment', async () => {
  const shop = await createTestShop();
  const cashier = await shop.addCashierPhone({grants: ['cashEntries']});
  await recordCashEntry(cashier.context, {
    type: 'expense',
    category: 'Es',
    amount: 5000,
    cashBookId: 'cash',
    photos: [JPEG],
  });
  await shop.setActive(cashier.context.userId, false);
  await cashier.sync();
  await shop.resolveHandovers('accepted');
  const [attachmentId] = shop.listServerRecords('cashEntry')[0].attachmentIds;

  expect(
    await shop.owner.runtime.loadPhoto('attachment', attachmentId),
  ).toContain(JPEG);
});

test("a demoted owner's record stays unsent until they are an owner again", async () => {
  const shop = await createTestShop();
  const {email, userId} = await shop.inviteCashier();
  await shop.setAccess(userId, {role: 'owner'});
  const phone = await shop.addPhone(email);
  await updateProduct(phone.context, shop.productId, {cost: 3000});
  await shop.setAccess(userId, {role: 'cashier'});
  await phone.sync();
  expect(await phone.runtime.sync.listUnsentUnits(10)).toMatchObject([
    {refusal: 'notPermitted'},
  ]);

  await shop.setAccess(userId, {role: 'owner'});
  await phone.sync();

  expect(shop.listServerRecords('cost')).toHaveLength(1);
});
