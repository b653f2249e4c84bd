import {expect, test as baseTest, type BrowserContext} from '@playwright/test';
import {createEmulatorServer} from '../../../dev/backend/emulator-server';
import {
  createShop,
  type CashierOptions,
  type Shop,
} from '../../../dev/node-phone/shop';
import {BrowserPhone} from './browser-phone';
import {ConsoleErrors} from './console-errors';

export {expect};

/** Each `open…` function first sends what the headless `owner` phone has recorded. */
export interface JourneyShop extends Shop {
  openPhoneOf(email: string): Promise<BrowserPhone>;
  openOwnerPhone(): Promise<BrowserPhone>;
  openCashierPhone(cashier?: CashierOptions): Promise<BrowserPhone>;
}

interface Fixtures {
  consoleErrors: ConsoleErrors;
  /** Opens a newly installed, signed-out phone. */
  openPhone(): Promise<BrowserPhone>;
  /** A new account with one empty store, "Toko Uji". */
  shop: JourneyShop;
}

export const test = baseTest.extend<Fixtures>({
  consoleErrors: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring.
    async ({}, use) => {
      const consoleErrors = new ConsoleErrors();
      await use(consoleErrors);
      expect(consoleErrors.listUnexpected(), 'Console errors').toEqual([]);
    },
    {auto: true},
  ],

  async openPhone({browser, consoleErrors}, use) {
    const contexts: BrowserContext[] = [];
    await use(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      // tsx wraps named functions in `__name`, also in callbacks that run in the page.
      await context.addInitScript('window.__name = target => target');
      const phone = new BrowserPhone(await context.newPage());
      consoleErrors.watchPage(phone.page);
      await phone.page.goto('/phone.html');
      await phone.tapButton('English');
      return phone;
    });
    await Promise.all(contexts.map(context => context.close()));
  },

  async shop({openPhone}, use) {
    const shop = await createShop(createEmulatorServer());

    async function openPhoneOf(email: string) {
      const [phone] = await Promise.all([openPhone(), shop.owner.push()]);
      await phone.signIn(email);
      await phone.waitUntilSent();
      return phone;
    }

    await use({
      ...shop,
      openPhoneOf,
      openOwnerPhone: () => openPhoneOf(shop.ownerEmail),
      openCashierPhone: async cashier =>
        openPhoneOf((await shop.inviteCashier(cashier)).email),
    });
    await shop.close();
  },
});
