import {act, fireEvent, screen} from '@testing-library/react-native';
import {createTestShop, renderScreen} from '../../../test/native/render-app';
import {createStockedProduct} from '../../../test/support/products';
import {searchProducts} from '../../services/catalogue.service';
import {
  getAverageCost,
  getProduct,
  updateProduct,
} from '../../services/product.service';

function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
}

async function saveProduct() {
  fireEvent.press(screen.getByText('Save'));
  await screen.findByText(/ saved\.$/);
}

test('an edit leaves the fields that changed elsewhere meanwhile', async () => {
  const {owner} = await createTestShop();
  const {context} = owner;
  const productId = await createStockedProduct(context);
  await renderScreen(owner, 'ProductForm', {productId});

  await act(() =>
    updateProduct(context, productId, {sellPrice: 3000, cost: 1200}),
  );
  fillFields({'Product name': 'Gula Aren'});
  await saveProduct();

  expect(getProduct(context, productId)).toMatchObject({
    name: 'Gula Aren',
    sellPrice: 3000,
  });
  expect(getAverageCost(context, productId)).toBe(1200);
});

test('a service saves although a hidden stock field was unreadable', async () => {
  const {owner} = await createTestShop();
  await renderScreen(owner, 'ProductForm');

  fillFields({
    'Product name': 'Antar',
    'Sell price': '5.000',
    'Opening stock': 'abc',
  });
  fireEvent(screen.getByLabelText('Track stock'), 'valueChange', false);
  await saveProduct();

  expect(searchProducts(owner.context, '')).toMatchObject([
    {sellPrice: 5000, trackStock: false},
  ]);
});

test('a category typed in another case joins the existing one', async () => {
  const {owner} = await createTestShop();
  await createStockedProduct(owner.context, {category: 'Sembako'});
  await renderScreen(owner, 'ProductForm');

  fillFields({
    'Product name': 'Beras',
    'Sell price': '14000',
    Category: 'sembako ',
  });
  await saveProduct();

  expect(searchProducts(owner.context, 'beras')).toMatchObject([
    {category: 'Sembako'},
  ]);
});

test('points out a SKU that is in use', async () => {
  const {owner} = await createTestShop();
  await createStockedProduct(owner.context, {sku: 'G-1'});
  await renderScreen(owner, 'ProductForm');

  fillFields({SKU: 'g-1'});

  expect(
    screen.getByText('Gula Pasir already uses this SKU.'),
  ).toBeOnTheScreen();
});

test('unfolds only the advanced fields that the product uses', async () => {
  const {owner} = await createTestShop();
  const productId = await createStockedProduct(owner.context, {
    quantityPrices: [{minQty: 12_000, price: 2200}],
  });
  await renderScreen(owner, 'ProductForm', {productId});

  expect(screen.getByLabelText('Price each')).toHaveDisplayValue('2.200');
  expect(screen.queryByText('Pack or carton')).toBeNull();
});

test('refuses an extra unit with the name of the base unit', async () => {
  const {owner} = await createTestShop();
  await renderScreen(owner, 'ProductForm', {
    productId: await createStockedProduct(owner.context),
  });

  fireEvent.press(screen.getByText('More options'));
  fireEvent.press(screen.getByText('Pack or carton'));
  fillFields({
    'Unit name': 'PCS',
    Contains: '10',
    'Price of this unit': '20000',
  });
  fireEvent.press(screen.getByText('Save'));

  expect(
    await screen.findByText('This unit name is already used.'),
  ).toBeOnTheScreen();
});
