import type {Locator} from '@playwright/test';
import type {BrowserPhone} from './browser-phone';
import {expect} from './fixtures';

export async function openStockCard(
  phone: BrowserPhone,
  productName: string,
): Promise<void> {
  await phone.openTab('Products');
  await phone.tapButton(new RegExp(productName));
}

export async function expectStock(
  phone: BrowserPhone,
  expected: string,
): Promise<void> {
  await expect(phone.page.getByTestId('current-stock').last()).toHaveText(
    expected,
  );
}

export async function pickProduct(
  phone: BrowserPhone,
  productName: string,
): Promise<void> {
  await phone.page
    .getByRole('dialog')
    .getByRole('button', {name: productName})
    .click();
}

export function getGroup(phone: BrowserPhone, name: string): Locator {
  return phone.page.getByRole('group', {name, exact: true}).last();
}

/** Shows `code` to the camera of the open scanner sheet. */
export async function showCameraCode(
  phone: BrowserPhone,
  code: string,
): Promise<void> {
  await expect
    .poll(() =>
      phone.runControls(controls => controls.camera.getState().isScanning),
    )
    .toBe(true);
  await phone.runControls(
    (controls, value) => controls.camera.showCode(value),
    code,
  );
}
