import {GRANTS} from '../../src/models/access.model';
import {recordCashEntry} from '../../src/services/cash-entry.service';
import {createProduct} from '../../src/services/product.service';
import {recordPurchase} from '../../src/services/purchase.service';
import {sellProducts} from '../support/sell';
import {createTestShop, dumpStorage} from './test-shop';

const COST = 731_951;
const OWNER_NOTE = 'Sewa ruko rahasia';
const SECRETS = new RegExp(`\\b${COST}\\b|${OWNER_NOTE}|unitCost`);

/** Declares the tests that cost stays off a cashier's phone, for either server. */
export function testCostPrivacy(createServer) {
  async function createShopWithCosts() {
    const shop = await createTestShop(createServer());
    const {context} = shop.owner;
    const productId = await createProduct(context, {
      name: 'Beras',
      sellPrice: 900_000,
      cost: COST,
      trackStock: true,
      openingStock: 5000,
    });
    await recordPurchase(context, {
      lines: [{productId, qty: 1000, unitCost: COST}],
      payment: {cashBookId: 'cash'},
    });
    await recordCashEntry(context, {
      type: 'expense',
      category: 'Sewa',
      amount: 1000,
      cashBookId: 'cash',
      note: OWNER_NOTE,
    });
    await sellProducts(context, [[productId, 1000]]);
    await shop.owner.sync();
    return {shop, productId};
  }

  /** Returns all that the phone stored and received while a cashier with every grant used it. */
  async function captureCashierData({shop, productId}, phone) {
    const {email} = await shop.inviteCashier({grants: GRANTS});
    await phone.runtime.signOut();
    const responses = [];
    phone.network.subscribeToResponses(response => responses.push(response));
    await phone.signIn(email);
    await sellProducts(phone.context, [[productId, 1000]]);
    await phone.sync();
    return dumpStorage(phone) + JSON.stringify(responses);
  }

  test("nothing that a cashier's phone stores or receives holds a cost", async () => {
    const fixture = await createShopWithCosts();
    const data = await captureCashierData(
      fixture,
      await fixture.shop.addPhone(),
    );

    expect(data).toContain('Beras');
    expect(data).not.toMatch(SECRETS);
  });

  test('no cost remains on a phone that the owner signed out of', async () => {
    const fixture = await createShopWithCosts();
    expect(dumpStorage(fixture.shop.owner)).toContain(String(COST));

    expect(await captureCashierData(fixture, fixture.shop.owner)).not.toMatch(
      SECRETS,
    );
  });
}
