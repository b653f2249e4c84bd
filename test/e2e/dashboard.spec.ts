import {createEmail} from '../../dev/backend/test-accounts';
import {DAY_MS, getDayStart} from '../../src/domain/day';
import {saveCashBook} from '../../src/services/cash-book.service';
import {saveCustomer} from '../../src/services/customer.service';
import {getToday} from '../../src/services/store-context';
import {addBranchStore} from '../support/branch-store';
import {createStockedProduct} from '../support/products';
import {sellDaysAgo, sellProducts} from '../support/sell';
import {expect, test} from './support/fixtures';
import {getFigure} from './support/reports';

/** Sells for 2,500 on credit 40 days ago, for 5,000 six days ago and for 7,500 today. */
async function seedSales({owner: {context}}) {
  const productId = await createStockedProduct(context);
  const customerId = await saveCustomer(context, {name: 'Bu Sari'});
  await saveCashBook(context, {openingBalance: 100_000}, 'bank');
  await sellDaysAgo(context, 40, [[productId, 1000]], {
    customerId,
    tenders: [],
  });
  await sellDaysAgo(context, 6, [[productId, 2000]]);
  await sellProducts(context, [[productId, 3000]]);
}

test(
  'a new account reaches a dashboard of zeros with the add-product prompt',
  {tag: '@acceptance'},
  async ({openPhone}) => {
    const phone = await openPhone();
    await phone.signIn(createEmail());
    await phone.fillField('Store name', 'Warung Melati');

    await phone.tapButton('Create store');

    await expect(phone.page.getByTestId(/^tile-/)).toContainText([
      /Rp0$/,
      /Rp0$/,
      /Rp0$/,
      /Rp0/,
      /Rp0/,
      /Sales0$/,
      /Items sold0$/,
    ]);
    await phone.saveScreenshots('dashboard-new');
    await phone.tapButton('Add your first product');
    await expect(phone.getField('Product name')).toBeVisible();
  },
);

test('each tile opens a report that shows the same figure', async ({shop}) => {
  await seedSales(shop);
  const phone = await shop.openOwnerPhone();
  await phone.page.getByRole('radio', {name: '7 days'}).click();
  await phone.setOnline(false);
  const dayOfMonth = Number(getToday(shop.owner.context).slice(8));

  for (const [tileId, figureId, value] of [
    ['revenue-today', 'revenue', 'Rp7.500'],
    ['revenue-last7Days', 'revenue', 'Rp12.500'],
    ['revenue-thisMonth', 'revenue', dayOfMonth > 6 ? 'Rp12.500' : 'Rp7.500'],
    ['saleCount', 'saleCount', '2'],
    ['itemQty', 'itemQty', '5'],
    ['unpaid', 'owed', 'Rp2.500'],
    ['cashTotal', 'closingBalance', 'Rp112.500'],
  ]) {
    await phone.page
      .getByTestId(`tile-${tileId}`)
      .getByText(value, {exact: true})
      .click();
    await expect(getFigure(phone, figureId)).toHaveText(value);
    await phone.goBack();
  }
});

test("a tap on the chart shows that day's revenue", async ({shop}) => {
  await seedSales(shop);
  const {page} = await shop.openOwnerPhone();
  const chart = page.getByRole('slider', {name: 'Daily revenue'});
  await expect(chart.locator('canvas')).toBeVisible();

  await chart.click({position: {x: 12, y: 100}});

  await expect(page.getByTestId('chart-value')).toContainText('Rp5.000');
});

test("today's figures start again at the store's midnight", async ({shop}) => {
  await seedSales(shop);
  const phone = await shop.openOwnerPhone();
  const todayTile = phone.page.getByTestId('tile-revenue-today');
  await expect(todayTile).toBeVisible();
  // Offline, because the server would correct the clock.
  await phone.setOnline(false);
  await phone.page.clock.install();
  await phone.restart();
  await expect(todayTile).toContainText('Rp7.500');
  const {context} = shop.owner;
  const midnight =
    getDayStart(getToday(context), context.utcOffsetMinutes) + DAY_MS;

  await phone.page.clock.fastForward(midnight - Date.now() + 1000);

  await expect(todayTile).toContainText(/Rp0.*Down 100%vs yesterday/);
});

test('all stores are totalled, and a row switches to its store', async ({
  shop,
}) => {
  await seedSales(shop);
  const branch = await shop.owner.runtime.openStore(await addBranchStore(shop));
  await sellProducts(branch, [[await createStockedProduct(branch), 1000]]);
  const phone = await shop.openOwnerPhone();

  await phone.openDrawerItem('All Stores');

  await expect(phone.page.getByTestId('total-IDR')).toContainText(
    'RevenueRp10.000ProfitRp6.000Receivables nowRp2.500Cash nowRp115.000',
  );
  await phone.saveScreenshots('all-stores');
  await phone.tapButton('Open Warung Cabang');
  await expect(phone.page.getByTestId('tile-revenue-today')).toContainText(
    'Rp2.500',
  );
});
