import {
  readCountDraft,
  setCountedQty,
} from '../../src/services/stock-count.service';
import {readUnsentSaleIds} from '../../src/services/unsent-sales.service';
import {createTestShop} from './test-shop';

const grants = ['stockAdjustments'];

let shop;
let phone;
let morning;
let evening;

beforeEach(async () => {
  shop = await createTestShop();
  morning = await shop.inviteCashier({displayName: 'Morning', grants});
  evening = await shop.inviteCashier({displayName: 'Evening', grants});
  phone = await shop.addPhone(evening.email);
  await phone.signIn(morning.email);
});

describe('a paused stock count', () => {
  const line = {productId: 'product1', qty: 7000};

  beforeEach(() => setCountedQty(phone.context, line.productId, line.qty));

  test('survives a sign-out', async () => {
    await phone.runtime.signOut();
    await phone.restart();
    await phone.signIn(morning.email);

    expect(await readCountDraft(phone.context)).toMatchObject([line]);
  });

  test('survives a change of access', async () => {
    await shop.setAccess(morning.userId, {
      grants: [...grants, 'suppliers'],
    });
    await phone.sync();

    expect(phone.context.access.grants).toContain('suppliers');
    expect(await readCountDraft(phone.context)).toMatchObject([line]);
  });

  test('is not shown to another person', async () => {
    await phone.signIn(evening.email);

    expect(await readCountDraft(phone.context)).toEqual([]);
  });
});

describe("another person's unsent sale", () => {
  let sale;

  beforeEach(async () => {
    phone.setOnline(false);
    [sale] = await shop.sellUnits(phone);
    await phone.switchAccount(evening.userId);
  });

  test('is listed until it is sent', async () => {
    expect(await readUnsentSaleIds(phone.context)).toEqual(new Set([sale.id]));

    phone.setOnline(true);
    await phone.sync();

    expect(await readUnsentSaleIds(phone.context)).toEqual(new Set());
  });

  test('is listed after their sign-out and a restart', async () => {
    await phone.runtime.signOut(morning.userId);
    await phone.restart();

    expect(await readUnsentSaleIds(phone.context)).toEqual(new Set([sale.id]));
  });
});
