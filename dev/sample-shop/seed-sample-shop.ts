import {DAY_MS, getDayStart, toBusinessDay} from '../../src/domain/day';
import type {Sale} from '../../src/models/sale.model';
import {
  BANK_BOOK_ID,
  CASH_BOOK_ID,
  CASH_METHOD_ID,
} from '../../src/models/settings.model';
import {saveCashBook} from '../../src/services/cash-book.service';
import {
  recordCashEntry,
  transferBetweenBooks,
} from '../../src/services/cash-entry.service';
import {
  getCustomerDebt,
  saveCustomer,
} from '../../src/services/customer.service';
import {addOpeningDebt, repayDebts} from '../../src/services/debt.service';
import {returnGoods} from '../../src/services/return.service';
import type {StoreContext} from '../../src/services/store-context';
import {saveSupplier} from '../../src/services/supplier.service';
import {voidSale} from '../../src/services/void.service';
import type {TestServer} from '../backend/test-server';
import {createShop} from '../node-phone/shop';
import {createSeededRandom, type SeededRandom} from '../seeded-random';
import {SAMPLE_LOGINS} from './logins';
import {createBranch, restockBranch} from './sample-branch';
import {createSampleCatalogue} from './sample-catalogue';
import {purchaseLowStock, recordShift, sellRandomCart} from './sample-trade';

const UTC_OFFSET_MINUTES = 420;
const DAY_COUNT = 30;
const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

const SETTINGS = {
  name: 'Toko Sumber Rezeki',
  address: 'Jl. Contoh No. 12, Bandung',
  phone: '+6280000000000',
  receiptFooter: 'Terima kasih, selamat belanja kembali',
  shiftsEnabled: true,
  // A made-up merchant.
  qrisPayload:
    '00020101021151440014ID.CO.QRIS.WWW0215ID00000000000000303UMI5204541153033605802ID5911TOKO CONTOH6007JAKARTA63041132',
};

async function createContacts(owner: StoreContext) {
  const customerIds: string[] = [];
  for (const [index, name] of [
    'Warung Kopi Pojok',
    'Kantin Sekolah',
    'Kos Melati',
    'Katering Dapur Kita',
  ].entries()) {
    const customerId = await saveCustomer(owner, {
      name,
      phone: `+628000000001${index}`,
      creditLimit: 500_000,
    });
    await addOpeningDebt(owner, {
      customerId,
      amount: 25_000 * (index + 1),
      note: 'Dari buku kasbon',
    });
    customerIds.push(customerId);
  }
  const supplierIds = [
    await saveSupplier(owner, {
      name: 'Grosir Pasar Induk',
      phone: '+6280000000020',
      address: 'Pasar Induk Blok C',
    }),
    await saveSupplier(owner, {
      name: 'Agen Sembako Makmur',
      phone: '+6280000000021',
      address: 'Jl. Contoh No. 88',
    }),
  ];
  return {customerIds, supplierIds};
}

async function recordWeeklyEvents(
  owner: StoreContext,
  random: SeededRandom,
  customerIds: readonly string[],
): Promise<void> {
  await recordCashEntry(owner, {
    type: 'expense',
    category: random.pickItem(['Listrik', 'Kantong plastik', 'Bensin']),
    cashBookId: CASH_BOOK_ID,
    amount: random.nextInt(5, 15) * 10_000,
  });
  await recordCashEntry(owner, {
    type: 'income',
    category: 'Jual kardus bekas',
    cashBookId: CASH_BOOK_ID,
    amount: 20_000,
  });
  await transferBetweenBooks(owner, {
    cashBookId: CASH_BOOK_ID,
    targetBookId: BANK_BOOK_ID,
    amount: 500_000,
    note: 'Setor tunai',
  });
  await voidSale(
    owner,
    await sellRandomCart(owner, random, customerIds),
    'Salah input',
  );
  const sale = await sellRandomCart(owner, random, customerIds);
  const lines = sale.lines
    .slice(0, 1)
    .map(({qty}, lineIndex) => ({lineIndex, qty, damaged: true}));
  await returnGoods(owner, sale, {
    lines,
    reason: 'Kemasan rusak',
    refundMethodId: CASH_METHOD_ID,
  });
  const customerId = random.pickItem(customerIds);
  if (getCustomerDebt(owner, customerId) > 0) {
    await repayDebts(owner, customerId, {
      methodId: CASH_METHOD_ID,
      amount: 200_000,
    });
  }
}

/** Creates a grocery with a branch, an owner, a cashier and a month of trade up to `endAt`. */
export async function seedSampleShop(
  server: TestServer,
  endAt = Date.now(),
): Promise<void> {
  const random = createSeededRandom(1);
  const firstDayStart =
    getDayStart(toBusinessDay(endAt, UTC_OFFSET_MINUTES), UTC_OFFSET_MINUTES) -
    DAY_COUNT * DAY_MS;
  let time = firstDayStart;
  const shop = await createShop(server, {
    settings: SETTINGS,
    utcOffsetMinutes: UTC_OFFSET_MINUTES,
    language: 'id',
    ownerEmail: SAMPLE_LOGINS.owner.email,
    ownerName: 'Pemilik',
    phone: {now: () => time},
  });
  try {
    const owner = shop.owner.context;
    const cashier = (
      await shop.addCashierPhone({
        email: SAMPLE_LOGINS.cashier.email,
        displayName: 'Kasir Pagi',
      })
    ).context;
    await saveCashBook(owner, {openingBalance: 3_000_000}, CASH_BOOK_ID);
    await createSampleCatalogue(owner);
    const {customerIds, supplierIds} = await createContacts(owner);
    const branch = await createBranch(shop.owner.runtime, owner);
    await restockBranch(owner, branch);
    await shop.syncAll();

    async function sellUntil(context: StoreContext, closingTime: number) {
      const sales: Sale[] = [];
      const endTime = Math.min(endAt, closingTime);
      while (time < endTime) {
        sales.push(await sellRandomCart(context, random, customerIds));
        time = Math.min(endTime, time + random.nextInt(2, 80) * MINUTE_MS);
      }
      return sales;
    }

    for (let dayIndex = 0; dayIndex <= DAY_COUNT; dayIndex++) {
      const dayStart = firstDayStart + dayIndex * DAY_MS;
      if (dayStart + 6 * HOUR_MS >= endAt) {
        break;
      }
      time = dayStart + 6 * HOUR_MS;
      await recordShift(cashier, random, () =>
        sellUntil(cashier, dayStart + 14 * HOUR_MS),
      );
      await sellRandomCart(branch, random, []);
      await sellUntil(owner, dayStart + 21 * HOUR_MS);
      await sellRandomCart(branch, random, []);
      if (dayIndex % 6 === 1) {
        await shop.syncAll();
        await recordWeeklyEvents(owner, random, customerIds);
        await purchaseLowStock(
          owner,
          random.pickItem(supplierIds),
          dayIndex < 20,
        );
        await restockBranch(owner, branch);
      }
    }
    await shop.syncAll();
  } finally {
    await shop.close();
  }
}
