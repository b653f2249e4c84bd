import {createShareStandIn} from '../../dev/stand-ins/share';
import {DAY_MS} from '../../src/domain/day';
import {readDashboard} from '../../src/services/dashboard.service';
import {REPORTS} from '../../src/services/reports/report-catalogue';
import {createReportCsv} from '../../src/services/reports/report-csv.service';
import {openReport} from '../../src/services/reports/report.service';
import {createLocalPhone} from '../support/local-shop';
import {createStockedProduct} from '../support/products';
import {sellProducts} from '../support/sell';
import {readReport} from './read-report';
import {captureSharedFile} from '../support/shared-file';

const SALE_COUNT = 900;
const SALES_PER_DAY = 15;
const EXPORT = {definition: REPORTS.transactions, query: {}, language: 'en'};

let phone;
let context;

// Only the first sale is paid by transfer.
beforeAll(async () => {
  phone = await createLocalPhone();
  context = await phone.openStore();
  const lines = [[await createStockedProduct(context), 1000]];
  await sellProducts(context, lines, {
    tenders: [{methodId: 'transfer', amount: 2500}],
  });
  for (let index = 1; index < SALE_COUNT; index++) {
    phone.clock.time += DAY_MS / SALES_PER_DAY;
    await sellProducts(context, lines);
  }
  await context.view.flush();
}, 60_000);

/** Returns the storage keys that `task` reads and that contain `text`. */
async function listReadKeys(text, task) {
  const getMany = jest.spyOn(phone.storage, 'getMany');
  await task();
  const keys = getMany.mock.calls.flatMap(([callKeys]) => callKeys);
  getMany.mockRestore();
  return keys.filter(key => key.includes(text));
}

async function readFirstPage(reportId, query) {
  const report = await openReport(context, REPORTS[reportId], query, 'en');
  return report.readRows({});
}

test.each([
  'productSales',
  'stock',
  'profitAndLoss',
  'tax',
  'receivables',
  'payments',
  'cashBook',
  'income',
  'expenses',
])('the %s report reads no sale', async reportId => {
  expect(
    await listReadKeys('groups/sales', () => readReport(context, reportId)),
  ).toEqual([]);
});

test('the dashboard reads no record', async () => {
  expect(
    await listReadKeys('groups/', () => readDashboard(context, 'thisMonth')),
  ).toEqual([]);
});

test('the first page of transactions reads at most two pages of sales', async () => {
  const keys = await listReadKeys('groups/sales', () =>
    readFirstPage('transactions', {}),
  );

  expect([1, 2]).toContain(keys.length);
});

test('a rare payment method is found without scanning the other rows', async () => {
  const keys = await listReadKeys('bookRows', () =>
    readFirstPage('payments', {methodId: 'transfer'}),
  );

  expect(keys.filter(key => key.includes('/shared/'))).toEqual([
    expect.stringMatching(/bookRows\/bank$/),
  ]);
});

test('an export holds every sale once', async () => {
  const {bytes} = await captureSharedFile(share =>
    createReportCsv(context, share, EXPORT),
  );

  const receiptNumbers = Buffer.from(bytes)
    .toString()
    .match(/^"A-\d+"/gm);
  expect(receiptNumbers).toHaveLength(SALE_COUNT);
  expect(new Set(receiptNumbers).size).toBe(SALE_COUNT);
});

test('the progress of an export rises to 1', async () => {
  const steps = [];

  await createReportCsv(context, createShareStandIn().device, {
    ...EXPORT,
    onProgress: progress => steps.push(progress),
  });

  expect(steps.map(progress => Math.round(progress * 10))).toEqual([
    2, 4, 7, 9, 10,
  ]);
});

test('an aborted export stops after the current page and gives no file', async () => {
  const share = createShareStandIn();
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());

  const file = await createReportCsv(context, share.device, {
    ...EXPORT,
    signal: controller.signal,
    onProgress,
  });

  expect(file).toBeNull();
  expect(share.controls.listTemporaryFiles()).toEqual([]);
  expect(onProgress).toHaveBeenCalledTimes(1);
});
