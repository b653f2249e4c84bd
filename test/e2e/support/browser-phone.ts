import {expect, type Locator, type Page} from '@playwright/test';
import type {PhoneControls} from '../../../dev/web/phone-controls';
import {getLastCode} from '../../emulator/client';
import {saveScreenshots} from './screenshots';

type Name = string | RegExp;

/** One phone in a browser context of its own, with the app in English. */
export class BrowserPhone {
  constructor(readonly page: Page) {}

  // Covered screens stay in the document, so locators take the topmost match.

  getButton(name: Name): Locator {
    return this.page.getByRole('button', {name, exact: true}).last();
  }

  getField(label: Name): Locator {
    return this.page.getByRole('textbox', {name: label, exact: true}).last();
  }

  getText(text: Name): Locator {
    return this.page
      .getByText(text)
      .and(this.page.locator(':visible:not([aria-hidden="true"] *)'))
      .last();
  }

  getSyncCapsule(): Locator {
    return this.getButton(/^Sync: /);
  }

  async tapButton(name: Name): Promise<void> {
    await this.getButton(name).click();
  }

  async fillField(label: Name, text: string): Promise<void> {
    await this.getField(label).fill(text);
  }

  async expectText(text: Name): Promise<void> {
    await expect(this.getText(text)).toBeVisible();
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', {name, exact: true}).click();
  }

  async openDrawer(): Promise<Locator> {
    await this.tapButton('Open menu');
    return this.page.getByRole('navigation');
  }

  async openDrawerItem(name: Name): Promise<void> {
    const drawer = await this.openDrawer();
    await drawer.getByRole('button', {name, exact: true}).click();
  }

  async goBack(): Promise<void> {
    await this.page
      .getByRole('banner')
      .getByRole('button', {name: 'Back'})
      .click();
  }

  async switchStore(storeName: string): Promise<void> {
    await this.tapButton(/^Switch store: /);
    await this.page.getByRole('radio', {name: storeName}).click();
    await expect(this.getButton(`Switch store: ${storeName}`)).toBeVisible();
  }

  async requestCode(email: string): Promise<string> {
    await this.fillField('Email', email);
    await this.tapButton('Send code');
    await expect(this.getField('Sign-in code')).toBeVisible();
    return getLastCode(email);
  }

  async signIn(email: string): Promise<void> {
    await this.fillField('Sign-in code', await this.requestCode(email));
    await expect(this.getField('Sign-in code')).toBeHidden();
  }

  /** Turns airplane mode off or on. The mode survives `restart`. */
  async setOnline(isOnline: boolean): Promise<void> {
    await this.runControls(
      (controls, value) => controls.connectivity.setOnline(value),
      isOnline,
    );
  }

  async waitUntilSent(): Promise<void> {
    await expect(this.getSyncCapsule()).toHaveAccessibleName('Sync: All sent');
  }

  /** Kills the app and starts it again on the same storage. */
  async restart(): Promise<void> {
    await this.page.reload();
  }

  /** Runs `action` in the browser on the stand-ins. It sees `argument`, and no other variable. */
  async runControls<Result, Argument>(
    action: (controls: PhoneControls, argument: Argument) => Result,
    argument?: Argument,
  ): Promise<Result> {
    const controls = await this.page.waitForFunction(
      () => window.phoneControls,
    );
    return controls.evaluate(action, argument);
  }

  async saveScreenshots(name: string): Promise<void> {
    await saveScreenshots(this.page, name);
  }
}
