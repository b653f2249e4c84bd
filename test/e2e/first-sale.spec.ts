import {createTillProducts} from '../support/till-products';
import {expect, test} from './support/fixtures';
import {Till} from './support/till';

test(
  'a sale gives change and deducts stock',
  {tag: '@acceptance'},
  async ({shop}) => {
    const phone = await shop.openOwnerPhone();
    await phone.openTab('Products');
    await phone.tapButton('Add product');
    await phone.fillField('Product name', 'Product A');
    await phone.fillField('Sell price', '10.000');
    await phone.fillField('Opening stock', '5');
    await phone.tapButton('Save');
    await expect(phone.getField('Product name')).toBeHidden();
    const till = await Till.open(phone);

    await till.addProduct('Product A');
    await till.addProduct('Product A');
    await phone.tapButton('Pay');
    await phone.tapButton('Rp50.000');
    await expect(phone.page.getByTestId('tender-balance')).toHaveText(
      /Change.*Rp30\.000/,
    );
    await till.confirmPayment();
    await expect(phone.page.getByTestId('checkout-figure')).toHaveText(
      /Change.*Rp30\.000/,
    );

    await phone.tapButton('New sale');
    await phone.openTab('Products');
    await phone.getText('Product A').click();
    await expect(phone.page.getByTestId('current-stock')).toContainText(
      '3 pcs',
    );
    await expect(phone.getButton(/^Sale /)).toContainText(/[-−]2\s*Balance 3/);
  },
);

test(
  'an offline sale is pending, then reaches a second phone',
  {tag: '@acceptance'},
  async ({shop}) => {
    await createTillProducts(shop.owner.context);
    const cashierPhone = await shop.openCashierPhone();
    const ownerPhone = await shop.openOwnerPhone();
    await ownerPhone.openTab('Transactions');
    const saleName = /-0001 .*Rp10\.000/;

    await cashierPhone.setOnline(false);
    const till = await Till.open(cashierPhone);
    await till.addProduct('Teh Botol');
    await till.payExactCash();
    await cashierPhone.restart();
    await cashierPhone.openTab('Transactions');

    await expect(cashierPhone.getButton(saleName)).toContainText(
      'Not sent yet',
    );
    await expect(cashierPhone.getSyncCapsule()).toHaveAccessibleName(
      'Sync: 1 not sent',
    );
    await expect(ownerPhone.getButton(saleName)).toBeHidden();

    await cashierPhone.setOnline(true);

    await expect(ownerPhone.getButton(saleName)).toBeVisible();
    await expect(cashierPhone.getButton(saleName)).not.toContainText(
      'Not sent yet',
    );
  },
);
