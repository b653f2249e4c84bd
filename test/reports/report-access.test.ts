import {GRANTS} from '../../src/models/access.model';
import {
  readLedgerRows,
  readLedgerSummary,
} from '../../src/services/book-ledger.service';
import {readBookBalances} from '../../src/services/cash-book.service';
import {listCashEntries} from '../../src/services/cash-entry-list.service';
import {recordCashEntry} from '../../src/services/cash-entry.service';
import {readDashboard} from '../../src/services/dashboard.service';
import {REPORTS} from '../../src/services/reports/report-catalogue';
import {createReportCsv} from '../../src/services/reports/report-csv.service';
import {readStoreOverview} from '../../src/services/store-overview.service';
import {createLocalPhone} from '../support/local-shop';
import {createStockedProduct} from '../support/products';
import {sellProducts} from '../support/sell';
import {captureSharedFile} from '../support/shared-file';

const OWNER_REPORT_IDS = [
  'purchases',
  'profitAndLoss',
  'cashBook',
  'income',
  'expenses',
];
const SALES_REPORT_IDS = Object.keys(REPORTS).filter(
  id => !OWNER_REPORT_IDS.includes(id),
);
const PERMISSION_DENIED = {code: 'permissionDenied'};

/** A cashier on a phone that also holds the owner's data. */
async function createCashier(grants = GRANTS) {
  const phone = await createLocalPhone();
  const owner = await phone.openStore();
  await sellProducts(owner, [
    [await createStockedProduct(owner, {cost: 1777}), 1000],
  ]);
  await recordCashEntry(owner, {
    type: 'expense',
    category: 'Sewa',
    cashBookId: 'cash',
    amount: 900,
  });
  return phone.openStore({role: 'cashier', grants});
}

function exportCsv(context, reportId) {
  return captureSharedFile(share =>
    createReportCsv(context, share, {
      definition: REPORTS[reportId],
      query: {},
      language: 'en',
    }),
  );
}

describe('a cashier with every grant', () => {
  test.each(OWNER_REPORT_IDS)('is refused the %s report', async reportId => {
    await expect(
      exportCsv(await createCashier(), reportId),
    ).rejects.toMatchObject(PERMISSION_DENIED);
  });

  test.each(SALES_REPORT_IDS)(
    'gets the %s report with no cost, profit or balance',
    async reportId => {
      const {bytes} = await exportCsv(await createCashier(), reportId);

      expect(Buffer.from(bytes).toString()).not.toMatch(
        /cost|profit|value|balance|1777|Sewa/i,
      );
    },
  );

  test.each([
    ['book balances', readBookBalances],
    ['ledger rows', context => readLedgerRows(context, {})],
    ['a ledger summary', context => readLedgerSummary(context, {})],
    ['a store overview', context => readStoreOverview(context, 'today')],
  ])('is refused %s', async (_name, read) => {
    await expect(read(await createCashier())).rejects.toMatchObject(
      PERMISSION_DENIED,
    );
  });

  test('gets the dashboard without the total of the books', async () => {
    expect(await readDashboard(await createCashier())).toMatchObject({
      cashTotal: null,
      periods: {today: {current: {revenue: 2500}}},
    });
  });

  test('lists only their own entries', async () => {
    const cashier = await createCashier();
    await recordCashEntry(cashier, {
      type: 'expense',
      category: 'Es batu',
      cashBookId: 'cash',
      amount: 500,
    });

    expect((await listCashEntries(cashier)).rows).toMatchObject([
      {category: 'Es batu'},
    ]);
  });
});

describe('a cashier with no grant', () => {
  test.each(Object.keys(REPORTS))(
    'is refused the %s report',
    async reportId => {
      await expect(
        exportCsv(await createCashier([]), reportId),
      ).rejects.toMatchObject(PERMISSION_DENIED);
    },
  );

  test('is refused the dashboard', async () => {
    await expect(readDashboard(await createCashier([]))).rejects.toMatchObject(
      PERMISSION_DENIED,
    );
  });
});
