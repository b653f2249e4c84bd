import {expect, type Locator} from '@playwright/test';
import type {BrowserPhone} from './browser-phone';

/** The Cashier and Payment screens of one phone. */
export class Till {
  constructor(readonly phone: BrowserPhone) {}

  static async open(phone: BrowserPhone): Promise<Till> {
    await expect(phone.getSyncCapsule()).toBeVisible();
    // A cashier who may only sell has no tab bar.
    if (await phone.page.getByRole('tab', {name: 'Cashier'}).isVisible()) {
      await phone.openTab('Cashier');
    }
    return new Till(phone);
  }

  getTile(productName: string): Locator {
    return this.phone.page
      .getByTestId('product-tile')
      .filter({hasText: productName});
  }

  getCartLine(text: string): Locator {
    return this.phone.page.getByTestId('cart-line').filter({hasText: text});
  }

  async addProduct(productName: string): Promise<void> {
    await this.getTile(productName).click();
  }

  async openCart(): Promise<void> {
    await this.phone.tapButton(/^Cart · /);
  }

  async expectTotal(amountText: string): Promise<void> {
    await expect(this.phone.getButton(/^Cart · /)).toContainText(amountText);
  }

  /** Types each code and Enter, 20 ms apart, as a hardware scanner does. */
  async scanCodes(...codes: string[]): Promise<void> {
    const {page} = this.phone;
    await expect(page.getByTestId('hardware-scanner-input')).toBeFocused();
    for (const code of codes) {
      await page.keyboard.type(`${code}\n`);
      await page.waitForTimeout(20);
    }
  }

  async selectOption(name: string | RegExp): Promise<void> {
    await this.phone.page.getByRole('radio', {name}).last().click();
  }

  async typeAmount(digits: string): Promise<void> {
    for (const digit of digits) {
      await this.phone.tapButton(digit);
    }
  }

  async expectReceipt(): Promise<void> {
    await expect(this.phone.getButton('New sale')).toBeVisible();
  }

  async confirmPayment(): Promise<void> {
    await this.phone.tapButton('Confirm');
    await this.expectReceipt();
  }

  async payExactCash(): Promise<void> {
    await this.phone.tapButton('Pay');
    await this.confirmPayment();
  }
}
