import {expect} from '@playwright/test';
import type {BrowserPhone} from './browser-phone';

export async function openSale(phone: BrowserPhone, receiptNumber = 'A-0001') {
  await phone.openTab('Transactions');
  await phone.tapButton(new RegExp(`^${receiptNumber}`));
  await expect(phone.page.getByTestId('sale-summary')).toBeVisible();
}

/** Waits for the `count`th share sheet or WhatsApp link, and returns it. */
export async function waitForShare(phone: BrowserPhone, count = 1) {
  const readLog = () => phone.runControls(({share}) => share.getLog());
  await expect.poll(readLog).toHaveLength(count);
  return (await readLog()).at(-1);
}

/** Types a barcode and Enter into whatever has the focus, as a hardware scanner does. */
export async function scanBarcode(phone: BrowserPhone) {
  await phone.page.keyboard.type('8991234567890\n');
}
