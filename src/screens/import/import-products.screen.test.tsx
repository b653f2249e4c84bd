import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {readValues} from '../../../test/import/preview-file';
import {createWorkbook} from '../../../test/import/price-lists';
import {createTestShop, renderScreen} from '../../../test/native/render-app';
import {createProduct} from '../../services/product.service';

async function renderWithFile(content) {
  const {owner} = await createTestShop();
  owner.controls.filePicker.queueFile(
    'list',
    new Uint8Array(Buffer.from(content)),
  );
  await renderScreen(owner, 'ImportProducts');
  fireEvent.press(screen.getByRole('button', {name: 'Choose a file'}));
}

test('asks which of several price columns to use', async () => {
  await renderWithFile('Nama,Harga Pcs,Harga Kg\nGula,0,17000');

  fireEvent.press(await screen.findByLabelText(/^Sell price/));
  fireEvent.press(screen.getByText('Harga Kg (C)'));

  expect(await screen.findByText('Rp17.000')).toBeOnTheScreen();
});

test('switches how an ambiguous column is read', async () => {
  await renderWithFile('Nama,Harga,Stok\nPaku,100,36.000');
  await screen.findByText('Stock 36');

  fireEvent.press(screen.getByRole('radio', {name: '36000'}));

  expect(screen.getByText('Stock 36000')).toBeOnTheScreen();
});

test('switches to another sheet', async () => {
  const header = ['Nama', 'Harga'];
  await renderWithFile(
    createWorkbook({
      Makanan: [header, ['Roti', 8000]],
      Minuman: [header, ['Teh', 3000]],
    }),
  );

  fireEvent.press(await screen.findByLabelText(/^Sheet/));
  fireEvent.press(screen.getByText('Minuman'));

  expect(await screen.findByText('Teh')).toBeOnTheScreen();
});

test('names the cause when a file is refused', async () => {
  await renderWithFile('%PDF-1.7');

  expect(await screen.findByText(/not an Excel or CSV file/)).toBeOnTheScreen();
});

test('asks before a preview is discarded', async () => {
  await renderWithFile('Nama,Harga\nTeh,3000');
  await screen.findByText('Teh');

  fireEvent.press(screen.getByRole('button', {name: 'Back'}));

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('shares the catalogue with its stock and cost', async () => {
  const {owner} = await createTestShop();
  await createProduct(owner.context, {
    name: 'Teh',
    sellPrice: 3000,
    cost: 2000,
    trackStock: true,
    openingStock: 5000,
  });
  await renderScreen(owner, 'ImportProducts');

  fireEvent.press(screen.getByText('Export your products'));

  const {getLog} = owner.controls.share;
  await waitFor(() => expect(getLog()).toHaveLength(1));
  expect(await readValues(getLog()[0].bytes)).toMatchObject([
    {name: 'Teh', sellPrice: 3000, costPrice: 2000, stockQty: 5000},
  ]);
});
