import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {pressButton} from '../../../test/native/press-button';
import {createTestShop, renderScreen} from '../../../test/native/render-app';
import {createStockedProduct} from '../../../test/support/products';
import {sellProducts} from '../../../test/support/sell';
import {recordCashEntry} from '../../services/cash-entry.service';
import {saveCustomer} from '../../services/customer.service';
import {recordPurchase} from '../../services/purchase.service';

/** One part-paid sale, one purchase, one income and one expense. */
async function createTradingShop() {
  const shop = await createTestShop({settings: {taxRate: 1000}});
  const {context} = shop.owner;
  const productId = await createStockedProduct(context);
  await sellProducts(context, [[productId, 4000]], {
    customerId: await saveCustomer(context, {name: 'Bu Sari'}),
    tenders: [{methodId: 'cash', amount: 3000}],
  });
  await recordPurchase(context, {
    lines: [{productId, qty: 2000, unitCost: 1000}],
  });
  await recordCashEntry(context, {
    type: 'income',
    category: 'Komisi',
    cashBookId: 'cash',
    amount: 700,
  });
  await recordCashEntry(context, {
    type: 'expense',
    category: 'Listrik',
    cashBookId: 'cash',
    amount: 200,
  });
  await shop.owner.push();
  return shop;
}

test.each([
  ['transactions', 'revenue', 'Rp10.000', 'A-0001'],
  ['payments', 'received', 'Rp3.000', 'A-0001'],
  ['productSales', 'grossProfit', 'Rp6.000', 'Gula Pasir'],
  ['tax', 'tax', 'Rp1.000', 'Rp10.000'],
  ['receivables', 'owed', 'Rp8.000', 'Bu Sari'],
  ['stock', 'stockValue', 'Rp8.000', 'Gula Pasir'],
  ['purchases', 'total', 'Rp2.000', 'No supplier'],
  ['profitAndLoss', 'profit', 'Rp6.500', 'Cost of goods'],
  ['cashBook', 'closingBalance', 'Rp3.500', 'Listrik'],
  ['income', 'total', 'Rp700', 'Komisi'],
  ['expenses', 'total', 'Rp200', 'Listrik'],
])(
  'the %s report shows %s of %s and its rows',
  async (reportId, figureId, amount, rowText) => {
    await renderScreen((await createTradingShop()).owner, 'Report', {reportId});

    expect(await screen.findByTestId(`figure-${figureId}`)).toHaveTextContent(
      amount,
      {exact: false},
    );
    await waitFor(() =>
      expect(screen.getByTestId('report-table')).toHaveTextContent(rowText, {
        exact: false,
      }),
    );
  },
);

test('a row opens its record', async () => {
  await renderScreen((await createTradingShop()).owner, 'Report', {
    reportId: 'expenses',
  });

  await pressButton(/Listrik/);

  expect(await screen.findByText('Recorded by')).toBeOnTheScreen();
});

test('a filter with no match can be cleared from the empty state', async () => {
  await renderScreen((await createTradingShop()).owner, 'Report', {
    reportId: 'payments',
  });
  await pressButton('Method: All');
  await act(async () =>
    fireEvent.press(screen.getByRole('radio', {name: 'QRIS'})),
  );

  await pressButton('Show everything');

  expect(await screen.findByText('A-0001')).toBeOnTheScreen();
});

test('the CSV goes to the share sheet', async () => {
  const {owner} = await createTradingShop();
  await renderScreen(owner, 'Report', {reportId: 'tax'});

  await pressButton('Share as CSV');

  await waitFor(() =>
    expect(owner.controls.share.getLog()).toMatchObject([
      {type: 'file', mimeType: 'text/csv'},
    ]),
  );
});

test("a cashier's list has the sales reports only", async () => {
  const shop = await createTradingShop();
  await renderScreen(
    await shop.addCashierPhone({grants: ['salesReports']}),
    'Reports',
  );

  expect(await screen.findByText('Product Sales')).toBeOnTheScreen();
  expect(screen.queryByText(/Profit|Purchases|Cash Book|Expenses/)).toBeNull();
});
