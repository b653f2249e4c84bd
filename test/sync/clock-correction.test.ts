import {toBusinessDay} from '../../src/domain/day';
import {getPosition} from '../../src/domain/position';
import {saveCustomer} from '../../src/services/customer.service';
import {addPayment} from '../../src/services/payment.service';
import {
  getAverageCost,
  getProduct,
  getStockLevel,
  updateProduct,
} from '../../src/services/product.service';
import {getSale} from '../../src/services/sale.service';
import {updateSettings} from '../../src/services/settings.service';
import {
  closeShift,
  findOpenShift,
  openShift,
} from '../../src/services/shifts/shift.service';
import {recordStockCount} from '../../src/services/stock.service';
import {sellProducts} from '../support/sell';
import {createLiveShop, getSyncStatus} from './test-shop';
import {DAY_MS, HOUR_MS, MINUTE_MS} from './virtual-time';

const YEAR_MS = 365 * DAY_MS;
const CASH = {methodId: 'cash', amount: 5000};

/** Adds a phone whose clock the test sets. */
async function createShopWithClock(role: 'owner' | 'cashier' = 'cashier') {
  const clock = {skewMs: 0};
  const options = {system: {getDeviceTime: () => Date.now() + clock.skewMs}};
  const {shop, time} = await createLiveShop();
  const customerId = await saveCustomer(shop.owner.context, {name: 'Budi'});
  const phone = await time.runUntilSettled(
    role === 'owner'
      ? shop.addOwnerPhone(options)
      : shop.addCashierPhone({}, options),
  );
  await time.advanceBy(MINUTE_MS);
  return {
    shop,
    time,
    phone,
    clock,
    setClockOffline(skewMs = YEAR_MS) {
      phone.setOnline(false);
      clock.skewMs = skewMs;
    },
    async reconnectPhone() {
      phone.setOnline(true);
      await time.advanceBy(MINUTE_MS);
    },
    /** Opens a shift online, and waits until the server has it. */
    async openSentShift() {
      await updateSettings(shop.owner.context, {shiftsEnabled: true});
      await time.advanceBy(MINUTE_MS);
      await openShift(phone.context, {openingFloat: 0});
      await time.advanceBy(MINUTE_MS);
    },
    /** Returns the closing that reached the server. */
    async closeOpenShift() {
      const {context} = phone;
      await closeShift(context, findOpenShift(context), {denominations: []});
      await time.advanceBy(MINUTE_MS);
      return shop.listServerRecords('shiftClose')[0];
    },
    sellOnCredit: ({context}) =>
      sellProducts(context, [[shop.productId, 1000]], {
        customerId,
        tenders: [],
      }),
  };
}

describe('after a clock was set forward offline', () => {
  test('a sale reaches the server with its true time and day', async () => {
    const {shop, time, phone, setClockOffline, reconnectPhone} =
      await createShopWithClock();
    setClockOffline();
    const at = Date.now();
    const [sale] = await shop.sellUnits(phone);
    await time.advanceBy(HOUR_MS);
    await reconnectPhone();

    expect(shop.listServerRecords('sale')).toEqual([
      {...sale, at, day: toBusinessDay(at, phone.context.utcOffsetMinutes)},
    ]);
  });

  test('a count does not hide later sales', async () => {
    const {shop, phone, setClockOffline, reconnectPhone} =
      await createShopWithClock('owner');
    const {owner, productId} = shop;
    setClockOffline();
    await recordStockCount(phone.context, [{productId, qty: 9000}]);
    await reconnectPhone();
    await shop.sellUnits(owner);
    await owner.context.view.flush();

    expect(getStockLevel(owner.context, productId)).toBe(8000);
  });

  test('a cost edit does not override a later one', async () => {
    const {shop, phone, setClockOffline, reconnectPhone} =
      await createShopWithClock('owner');
    const {owner, productId} = shop;
    setClockOffline();
    await updateProduct(phone.context, productId, {cost: 3000});
    await reconnectPhone();
    await updateProduct(owner.context, productId, {cost: 4000});

    expect(getAverageCost(owner.context, productId)).toBe(4000);
  });

  test("a price edit loses to another phone's later one", async () => {
    const {shop, time, phone, setClockOffline, reconnectPhone} =
      await createShopWithClock('owner');
    const {owner, productId} = shop;
    setClockOffline();
    await updateProduct(phone.context, productId, {sellPrice: 6000});
    await time.advanceBy(HOUR_MS);
    await updateProduct(owner.context, productId, {sellPrice: 7000});
    await reconnectPhone();

    expect(getProduct(phone.context, productId).sellPrice).toBe(7000);
  });

  test('a sale stays before the next one when the clock is fixed with the app closed', async () => {
    const {shop, time, phone, setClockOffline, reconnectPhone} =
      await createShopWithClock();
    setClockOffline();
    const [sale] = await shop.sellUnits(phone);
    setClockOffline(0);
    await phone.restart();
    const [nextSale] = await shop.sellUnits(phone);
    await time.advanceBy(HOUR_MS);
    await reconnectPhone();

    expect(shop.listServerRecords('sale')).toMatchObject([
      {id: sale.id, at: nextSale.at - 1},
      {id: nextSale.id, at: nextSale.at},
    ]);
  });

  test('a sale is still found by its old position', async () => {
    const {shop, phone, setClockOffline, reconnectPhone} =
      await createShopWithClock();
    setClockOffline();
    const [sale] = await shop.sellUnits(phone);
    await reconnectPhone();

    expect((await getSale(phone.context, sale)).root).toEqual(
      shop.listServerRecords('sale')[0],
    );
  });

  test('a payment follows the unsent sale of a cashier who has signed out', async () => {
    const {shop, time, phone, setClockOffline, reconnectPhone, sellOnCredit} =
      await createShopWithClock();
    const {userId} = phone.context;
    const seller = await shop.inviteCashier();
    await time.runUntilSettled(phone.signIn(seller.email));
    setClockOffline();
    const sale = await sellOnCredit(phone);
    await phone.runtime.signOut();
    await time.runUntilSettled(phone.switchAccount(userId));
    await phone.restart();
    await addPayment(phone.context, sale, CASH);
    await reconnectPhone();
    await time.runUntilSettled(phone.signIn(seller.email));
    await time.advanceBy(MINUTE_MS);

    const [sentSale] = shop.listServerRecords('sale');
    expect(sentSale.at).toBeLessThan(Date.now());
    expect((await getSale(shop.owner.context, sentSale)).owed).toBe(0);
  });

  test("a payment that is saved with its sale's old position follows the sale", async () => {
    const {shop, time, phone, setClockOffline, reconnectPhone, sellOnCredit} =
      await createShopWithClock();
    setClockOffline();
    const sale = await sellOnCredit(phone);
    const appendAfterCorrection = async entries => {
      await reconnectPhone();
      await phone.context.outbox.append(entries);
    };
    await addPayment(
      {...phone.context, outbox: {append: appendAfterCorrection}},
      sale,
      CASH,
    );
    await time.advanceBy(MINUTE_MS);

    expect(shop.listServerRecords('payment')).toMatchObject([
      {target: getPosition(shop.listServerRecords('sale')[0])},
    ]);
  });

  test.each([10, 60])(
    'a shift that is closed on reconnecting includes the sales of a clock %i minutes ahead',
    async skewMinutes => {
      const {
        shop,
        time,
        phone,
        setClockOffline,
        reconnectPhone,
        openSentShift,
        closeOpenShift,
      } = await createShopWithClock();
      await openSentShift();
      setClockOffline(skewMinutes * MINUTE_MS);
      for (let saleIndex = 0; saleIndex < 12; saleIndex++) {
        await time.advanceBy(10 * MINUTE_MS);
        await shop.sellUnits(phone);
      }
      await reconnectPhone();

      expect((await closeOpenShift()).expected).toBe(12 * 5000);
    },
  );

  test('a sale stays in its shift when the clock is set forward again', async () => {
    const {
      shop,
      phone,
      setClockOffline,
      reconnectPhone,
      openSentShift,
      closeOpenShift,
    } = await createShopWithClock();
    await openSentShift();
    setClockOffline(DAY_MS);
    await shop.sellUnits(phone);
    setClockOffline(2 * DAY_MS);
    await phone.restart();
    await reconnectPhone();

    expect((await closeOpenShift()).expected).toBe(5000);
  });

  describe('with a kill while reconnecting', () => {
    /** Returns how many sales the phone counts, and how many the server has with a past time. */
    async function countSalesAfterKill(saleCount, writeIndex) {
      const {shop, time, phone, setClockOffline, reconnectPhone} =
        await createShopWithClock();
      const {storage} = phone.controls;
      setClockOffline();
      await shop.sellUnits(phone, saleCount);
      await time.advanceBy(MINUTE_MS);
      storage.killAtWrite(writeIndex, {isCommitted: true});
      await reconnectPhone();
      expect(storage.isKilled()).toBe(true);
      await phone.restart();
      await time.advanceBy(MINUTE_MS);
      return [
        await shop.countSoldUnits(phone),
        shop.listServerRecords('sale').filter(({at}) => at < Date.now()).length,
      ];
    }

    test.each([1, 2, 3, 4, 5, 6])(
      'each sale counts once after write %i',
      async writeIndex => {
        expect(await countSalesAfterKill(3, writeIndex)).toEqual([3, 3]);
      },
    );

    test('each sale counts once when the corrections need several writes', async () => {
      expect(await countSalesAfterKill(1000, 3)).toEqual([1000, 1000]);
    });

    test.each([1, 2, 3, 4, 5, 6, 7])(
      "a signed-out cashier's sale stays paid after write %i",
      async writeIndex => {
        const {
          shop,
          time,
          phone,
          setClockOffline,
          reconnectPhone,
          sellOnCredit,
        } = await createShopWithClock();
        const {userId} = phone.context;
        const {storage} = phone.controls;
        const seller = await shop.inviteCashier();
        await time.runUntilSettled(phone.signIn(seller.email));
        setClockOffline();
        const sale = await sellOnCredit(phone);
        await phone.runtime.signOut();
        await time.runUntilSettled(phone.switchAccount(userId));
        await addPayment(phone.context, sale, CASH);
        await time.advanceBy(MINUTE_MS);
        storage.killAtWrite(writeIndex, {isCommitted: true});
        await reconnectPhone();
        expect(storage.isKilled()).toBe(true);
        await phone.restart();
        await time.advanceBy(MINUTE_MS);

        expect((await getSale(phone.context, sale)).owed).toBe(0);
      },
    );
  });
});

test('a clock that is set forward online sends no future time', async () => {
  const {shop, time, phone, clock} = await createShopWithClock();
  clock.skewMs = YEAR_MS;
  const at = Date.now();
  await shop.sellUnits(phone);
  await time.advanceBy(MINUTE_MS);

  expect(shop.listServerRecords('sale')).toMatchObject([{at}]);
});

test('a sale that is made after hours of sleep keeps its time', async () => {
  const {shop, time, phone, clock} = await createShopWithClock();
  clock.skewMs = 8 * HOUR_MS;
  shop.server.advanceTime(8 * HOUR_MS);
  const sales = await shop.sellUnits(phone);
  await time.advanceBy(MINUTE_MS);

  expect(shop.listServerRecords('sale')).toEqual(sales);
});

test('a sale whose reply was lost keeps its time when a check-in finds the clock ahead', async () => {
  const {shop, time, phone, clock} = await createShopWithClock();
  clock.skewMs = 10 * MINUTE_MS;
  phone.network.loseNextReply('createDocuments');
  await shop.sellUnits(phone);
  await time.advanceBy(500);
  await phone.restart();
  await time.advanceBy(MINUTE_MS);

  expect(getSyncStatus(phone).pendingCount).toBe(0);
  expect(await shop.countSoldUnits(phone)).toBe(1);
});

test('a payment stays after a future sale that is already on the server', async () => {
  const {shop, time, phone, sellOnCredit} = await createShopWithClock();
  shop.owner.setOnline(false);
  const at = Date.now() + YEAR_MS;
  const day = toBusinessDay(at, phone.context.utcOffsetMinutes);
  const sale = {...(await sellOnCredit(shop.owner)), at, day};
  shop.server.seedRecords(shop.storeId, [sale]);
  await time.advanceBy(MINUTE_MS);
  await addPayment(phone.context, sale, CASH);
  await time.advanceBy(MINUTE_MS);

  expect(shop.listServerRecords('payment')).toMatchObject([
    {at: at + 1, target: getPosition(sale)},
  ]);
});

test('a future sale that an older release sent without a reply is not doubled', async () => {
  const {shop, time, phone, setClockOffline, reconnectPhone} =
    await createShopWithClock();
  setClockOffline();
  shop.server.seedRecords(shop.storeId, await shop.sellUnits(phone));
  await time.advanceBy(MINUTE_MS);
  const {entries} = phone.controls.storage;
  entries.forEach((value, key) =>
    entries.set(key, value.replace(',"firstCorrectableIndex":0', '')),
  );
  await phone.restart();
  await reconnectPhone();

  expect(await shop.countSoldUnits(phone)).toBe(1);
  expect(getSyncStatus(phone).pendingCount).toBe(0);
});
