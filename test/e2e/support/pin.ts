import {expect} from '@playwright/test';
import type {BrowserPhone} from './browser-phone';

export async function enterPin(phone: BrowserPhone, pin: string) {
  await expect(phone.page.getByLabel('PIN: 0 of 4 digits')).toBeVisible();
  for (const digit of pin) {
    await phone.tapButton(digit);
  }
}

export async function choosePin(phone: BrowserPhone, pin: string) {
  await phone.expectText(/^Choose a PIN/);
  await phone.saveScreenshots('pin-new');
  await enterPin(phone, pin);
  await phone.expectText('Repeat the PIN');
  await enterPin(phone, pin);
}

export async function unlockPhone(
  phone: BrowserPhone,
  name: RegExp,
  pin: string,
) {
  await phone.tapButton(name);
  await enterPin(phone, pin);
}
