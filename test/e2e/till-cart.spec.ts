import {createProduct} from '../../src/services/product.service';
import {BARCODES, createTillProducts} from '../support/till-products';
import {expect, test} from './support/fixtures';
import {Till} from './support/till';

test.beforeEach(({shop}) => createTillProducts(shop.owner.context));

test('a cart with a decimal quantity, discounts and a note survives a restart', async ({
  shop,
}) => {
  const phone = await shop.openOwnerPhone();
  const till = await Till.open(phone);
  await till.addProduct('Teh Botol');
  await till.addProduct('Beras');
  await phone.saveScreenshots('cashier');
  await till.openCart();

  await phone.tapButton(/^Edit quantity of Beras/);
  await phone.fillField('Quantity', '2,5');
  await phone.fillField('Discount', '3.750');
  await phone.fillField('Note', 'Dua kantong');
  await phone.saveScreenshots('cart-line');
  await phone.tapButton('Save');
  await phone.tapButton('Discount');
  await till.selectOption('%');
  await phone.fillField('Discount', '10');
  await phone.saveScreenshots('cart-discount');
  await phone.tapButton('Apply');
  await expect(phone.page.getByTestId('cart-total')).toContainText('Rp36.000');
  await phone.saveScreenshots('cart');
  await phone.tapButton('Close');
  await phone.restart();
  await Till.open(phone);

  await till.expectTotal('Rp36.000');
  await till.payExactCash();
  await phone.expectText('Dua kantong');
});

test('pieces reach their quantity price, and a carton takes from the same stock', async ({
  shop,
}) => {
  const phone = await shop.openOwnerPhone();
  const till = await Till.open(phone);

  await till.scanCodes(...Array(11).fill(BARCODES.noodles));
  await till.expectTotal('Rp38.500');
  await till.addProduct('Mi Goreng');
  await till.expectTotal('Rp38.400');
  await phone.tapButton('Choose a unit or quantity of Mi Goreng');
  await till.selectOption(/^dus/);
  await phone.saveScreenshots('cart-units');
  await phone.tapButton('Add to cart');
  await till.expectTotal('Rp163.400');
  await till.payExactCash();
  await phone.tapButton('New sale');

  await expect(till.getTile('Mi Goreng')).toContainText('28 pcs');
});

test('Rp10.000 of rice rings exactly Rp10.000', async ({shop}) => {
  const phone = await shop.openOwnerPhone();
  const till = await Till.open(phone);

  await phone.tapButton('Choose a unit or quantity of Beras');
  await till.selectOption('By money');
  await phone.fillField('Amount to spend', '10.000');
  await expect(phone.page.getByTestId('line-preview')).toContainText(
    '0.741 kg',
  );
  await phone.tapButton('Add to cart');

  await till.expectTotal('Rp10.000');
  await till.payExactCash();
  await phone.expectText(/0[.,]741 kg/);
});

test('a cashier with the grant types an item and changes a price', async ({
  shop,
}) => {
  const phone = await shop.openCashierPhone({grants: ['priceChanges']});
  const till = await Till.open(phone);

  await phone.tapButton('Custom item');
  await phone.fillField('Item name', 'Es batu');
  await phone.fillField('Unit price', '2.000');
  await phone.saveScreenshots('cart-typed-item');
  await phone.tapButton('Add to cart');
  await till.addProduct('Teh Botol');
  await till.openCart();
  await phone.tapButton(/^Edit quantity of Teh Botol/);
  await phone.fillField('Change the price', '9.000');
  await phone.tapButton('Save');

  await expect(till.getCartLine('Teh Botol')).toContainText('Price changed');
  await till.payExactCash();
  await phone.expectText('Es batu');
  await phone.expectText('11.000');
});

test('selling past the stock warns and goes on', async ({shop}) => {
  const phone = await shop.openOwnerPhone();
  const till = await Till.open(phone);

  await till.scanCodes(...Array(6).fill(BARCODES.tea));

  await phone.expectText('Not enough Teh Botol in stock');
  await till.payExactCash();
});

test('a held cart waits while another customer is served', async ({shop}) => {
  const phone = await shop.openOwnerPhone();
  const till = await Till.open(phone);
  await till.addProduct('Kopi Susu');
  await till.openCart();

  await phone.tapButton('Hold order');
  await phone.fillField('Order name', 'Meja 4');
  await phone.tapButton('Save');
  await till.addProduct('Teh Botol');
  await till.payExactCash();
  await phone.tapButton('New sale');
  await phone.tapButton('Held orders: 1');
  await phone.saveScreenshots('held-carts');
  await phone.tapButton(/^Meja 4/);

  await till.expectTotal('Rp7.250');
  await expect(phone.getButton(/^Held orders/)).toBeHidden();
});

for (const viewport of [
  {width: 360, height: 640},
  {width: 800, height: 1000},
]) {
  test.describe(`at ${viewport.width} wide`, () => {
    test.use({viewport});

    test('sells a product with a long name for over a billion', async ({
      shop,
    }) => {
      await createProduct(shop.owner.context, {
        name: 'Mesin Penggiling Padi Serbaguna Dua Tungku dengan Garansi Resmi Lima Tahun',
        sellPrice: 1_250_000_000,
      });
      const phone = await shop.openOwnerPhone();
      const till = await Till.open(phone);

      await till.addProduct('Beras');
      await till.addProduct('Mesin Penggiling');
      await phone.saveScreenshots(`cashier-${viewport.width}`);

      await expect(till.getCartLine('Mesin Penggiling')).toBeVisible({
        visible: viewport.width >= 768,
      });
      await phone.tapButton('Pay');
      await expect(phone.page.getByTestId('amount-due')).toHaveText(
        'Rp1.250.013.500',
      );
      await phone.saveScreenshots(`payment-${viewport.width}`);
      await till.confirmPayment();
    });
  });
}

test('a search in a scrolled grid starts at its first match', async ({
  shop,
}) => {
  for (let number = 10; number < 50; number++) {
    await createProduct(shop.owner.context, {name: `Kopi ${number}`});
  }
  const phone = await shop.openOwnerPhone();
  const till = await Till.open(phone);
  await till.getTile('Beras').hover();
  await phone.page.mouse.wheel(0, 2000);
  await expect(till.getTile('Beras')).toBeHidden();

  await phone.page.getByRole('searchbox').fill('kopi');

  await expect(till.getTile('Kopi 10')).toBeInViewport();
});

test('after a restart the grid scrolls past its first page to the last product', async ({
  shop,
}) => {
  for (let size = 10; size < 50; size++) {
    await createProduct(shop.owner.context, {
      name: `Wafer ${size}g`,
      sellPrice: size * 100,
    });
  }
  const phone = await shop.openOwnerPhone();
  await Till.open(phone);
  await phone.restart();
  const till = await Till.open(phone);
  await phone.saveScreenshots('cashier-first-page');

  await phone.page.getByTestId('product-grid').hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 1000);
    await expect(till.getTile('Wafer 49g')).toBeInViewport({timeout: 300});
  }).toPass();
  await till.addProduct('Wafer 49g');

  await till.expectTotal('Rp4.900');
  await phone.saveScreenshots('cashier-last-page');
});
