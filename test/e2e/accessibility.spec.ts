import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import {createBranch} from '../../dev/sample-shop/sample-branch';
import {CASH_BOOK_ID} from '../../src/models/settings.model';
import {recordCashEntry} from '../../src/services/cash-entry.service';
import {saveCustomer} from '../../src/services/customer.service';
import {createProduct} from '../../src/services/product.service';
import {recordPurchase} from '../../src/services/purchase.service';
import {updateSettings} from '../../src/services/settings.service';
import {closeShift, openShift} from '../../src/services/shifts/shift.service';
import {adjustStock} from '../../src/services/stock.service';
import {saveSupplier} from '../../src/services/supplier.service';
import {sellProducts} from '../support/sell';
import type {BrowserPhone} from './support/browser-phone';
import {expect, test, type JourneyShop} from './support/fixtures';
import {choosePin} from './support/pin';

const PIN = '2580';
const ROUTES_DIRECTORY = path.join(__dirname, '../../src/navigation/routes');
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** A route, the control that opens it, and the routes that open from it. */
type Visit = [routeName: string, controlName: string | RegExp, ...Visit[]];

const TAB_VISITS: Visit[] = [
  ['Dashboard', 'Dashboard', ['Sync', /^Sync: /, ['Handovers', /approval/]]],
  [
    'Transactions',
    'Transactions',
    [
      'SaleDetail',
      /A-0001/,
      ['Receipt', /receipt$/i],
      ['SalePayment', 'Add payment'],
      ['SaleReturn', /^Return items/],
    ],
  ],
  [
    'Reports',
    'Reports',
    ['Report', /^Product Sales/],
    ['ShiftsReport', /^Shifts/],
  ],
  ['Products', 'Products', ['StockCard', /Gula/, ['ProductForm', /^Edit/]]],
];

const DRAWER_VISITS: Visit[] = [
  [
    'Shift',
    'Shift',
    ['ShiftCount', 'Close shift'],
    ['ShiftDetail', /Balanced/],
  ],
  [
    'Customers',
    'Customers',
    [
      'CustomerDetail',
      /Kantin/,
      ['CustomerPayments', 'Debt payments'],
      ['CustomerRepayment', 'Take payment'],
      ['CustomerStatement', 'Statement'],
    ],
  ],
  [
    'Purchases',
    'Purchases',
    ['PurchaseDetail', /Grosir/],
    ['PurchaseForm', 'New purchase'],
  ],
  ['Suppliers', 'Suppliers', ['SupplierDetail', /^Grosir/]],
  ['RestockList', 'Restock List'],
  ['StockHistory', 'Stock Changes', ['StockMovementDetail', /Damaged/]],
  ['StockTransfer', 'Stock Transfer'],
  ['ImportProducts', 'Import Products'],
  [
    'CashBooks',
    'Cash Books',
    ['CashBookDetail', /Receives Cash/],
    ['CashEntryForm', 'Expense'],
  ],
  ['CashEntries', 'Income & Expenses', ['CashEntryDetail', /Listrik/]],
  ['AllStores', 'All Stores'],
  [
    'Employees',
    'Employees',
    ['EditEmployee', /Deactivated/],
    ['InviteEmployee', 'Invite employee'],
  ],
  [
    'Settings',
    'Settings',
    ['Account', /data export/],
    ['StoreForm', /^Store profile/],
    ['PaymentMethods', /^Payment methods/],
    ['QrisSettings', /^QRIS code/],
  ],
];

function listRouteNames(): string[] {
  return readdirSync(ROUTES_DIRECTORY).flatMap(
    fileName =>
      readFileSync(path.join(ROUTES_DIRECTORY, fileName), 'utf8').match(
        /\w+(?=: \{\s*getScreen)/g,
      ) ?? [],
  );
}

/** Creates one record for each detail screen, a second store and a sale to approve. */
async function seedShop({owner, storeId, addCashierPhone}: JourneyShop) {
  const {context, runtime} = owner;
  await updateSettings(context, {shiftsEnabled: true});
  const shift = await openShift(context, {openingFloat: 0});
  await closeShift(context, shift, {denominations: []});
  const productId = await createProduct(context, {
    name: 'Gula',
    sellPrice: 17_500,
    trackStock: true,
    minStock: 5000,
  });
  await recordPurchase(context, {
    supplierId: await saveSupplier(context, {name: 'Grosir'}),
    lines: [{productId, qty: 4000, unitCost: 15_000}],
  });
  await adjustStock(context, {productId, qty: -1000, reason: 'damaged'});
  await sellProducts(context, [[productId, 1000]], {
    customerId: await saveCustomer(context, {name: 'Kantin'}),
    tenders: [],
  });
  await recordCashEntry(context, {
    type: 'expense',
    category: 'Listrik',
    cashBookId: CASH_BOOK_ID,
    amount: 25_000,
  });
  await owner.push();
  const cashier = await addCashierPhone();
  const {userId} = cashier.context;
  await sellProducts(cashier.context, [[productId, 1000]]);
  await runtime.callFunction('setEmployeeActive', {
    storeId,
    userId,
    active: false,
  });
  await cashier.sync();
  await createBranch(runtime, context);
}

function createAudit(phone: BrowserPhone) {
  const {page} = phone;
  const violationsByRoute: Record<string, string[]> = {};

  async function scanRoute(routeName: string) {
    await expect(page.getByRole('progressbar', {name: 'Loading'})).toHaveCount(
      0,
    );
    const {violations} = await new AxeBuilder({page})
      // Without it, each scan opens another page.
      .setLegacyMode()
      .withTags(WCAG_TAGS)
      // Phones scroll by touch, and the scanner's input is never touched.
      .disableRules('scrollable-region-focusable')
      .exclude('[data-testid="hardware-scanner-input"]')
      .analyze();
    violationsByRoute[routeName] = violations.flatMap(({id, nodes}) =>
      nodes.map(({html}) => `${id}: ${html}`),
    );
  }

  /** Pushes each route with `openRoute`, scans it and its children, and pops it. */
  async function scanVisits(
    visits: Visit[],
    openRoute = (name: string | RegExp) => phone.tapButton(name),
  ) {
    for (const [routeName, controlName, ...childVisits] of visits) {
      const headers = page.getByRole('banner', {includeHidden: true});
      const stackDepth = await headers.count();
      await openRoute(controlName);
      await expect(headers, routeName).toHaveCount(stackDepth + 1);
      await scanRoute(routeName);
      await scanVisits(childVisits);
      await phone.goBack();
      await expect(headers).toHaveCount(stackDepth);
    }
  }

  return {violationsByRoute, scanRoute, scanVisits};
}

async function scanOwnerRoutes(phone: BrowserPhone) {
  const {violationsByRoute, scanRoute, scanVisits} = createAudit(phone);
  for (const [routeName, tabName, ...childVisits] of TAB_VISITS) {
    await phone.openTab(String(tabName));
    await scanRoute(routeName);
    await scanVisits(childVisits);
  }
  await phone.tapButton('Manage products');
  await scanVisits([['CopyProducts', /^Copy to another store/]]);
  await phone.tapButton(/^Switch store: /);
  await scanVisits([['AddStore', 'Add store']]);

  await phone.openTab('Cashier');
  await phone.tapButton(/Open shift/);
  await phone.fillField('Opening float', '0');
  await phone.tapButton('Start shift');
  await phone.tapButton(/Gula/);
  await scanRoute('Cashier');
  await scanVisits([['Payment', 'Pay']]);
  await scanVisits(DRAWER_VISITS, name => phone.openDrawerItem(name));

  await phone.openDrawerItem('Stock Count');
  await phone.tapButton(/Gula.*Count/);
  await phone.fillField('Quantity on hand now', '1');
  await phone.tapButton('Save');
  await phone.expectText('1 of 1 counted');
  await scanRoute('StockCount');
  await scanVisits([['StockCountReview', 'Review']]);
  return violationsByRoute;
}

async function scanCashierRoutes(phone: BrowserPhone, shop: JourneyShop) {
  const {violationsByRoute, scanRoute} = createAudit(phone);
  await scanRoute('SignIn');
  await phone.signIn((await shop.inviteCashier()).email);
  await phone.openDrawerItem('Switch cashier');
  await phone.expectText(/^Choose a PIN/);
  await scanRoute('SharePhone');
  await choosePin(phone, PIN);
  await phone.tapButton('Add a cashier');
  await phone.signIn((await shop.inviteCashier()).email);
  await choosePin(phone, PIN);
  await phone.openDrawerItem('Settings');
  await phone.tapButton('Change PIN');
  await phone.expectText('Enter your current PIN');
  await scanRoute('ChangePin');
  return violationsByRoute;
}

test('every route passes the WCAG 2.2 AA rules of axe', async ({
  shop,
  openPhone,
}) => {
  test.slow();
  await seedShop(shop);

  const violationsByRoute = {
    ...(await scanOwnerRoutes(await shop.openOwnerPhone())),
    ...(await scanCashierRoutes(await openPhone(), shop)),
  };

  expect(violationsByRoute).toEqual(
    Object.fromEntries(listRouteNames().map(routeName => [routeName, []])),
  );
});
