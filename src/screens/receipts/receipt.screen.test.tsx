import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {STAND_IN_PRINTER} from '../../../dev/stand-ins/printer';
import {createTestShop, renderScreen} from '../../../test/native/render-app';
import {
  sellForAmount,
  sellWithEveryFeature,
} from '../../../test/support/sample-sales';
import {sellProducts} from '../../../test/support/sell';
import {updatePrinterSettings} from '../../services/printer-settings.service';
import {disconnectPrinter} from '../../services/printer.service';
import {createProduct} from '../../services/product.service';

const pairedDevices = [];

afterEach(() => Promise.all(pairedDevices.splice(0).map(disconnectPrinter)));

async function createPhoneWithPrinter(settings = {}) {
  const {owner} = await createTestShop();
  pairedDevices.push(owner.devices);
  await updatePrinterSettings(owner.devices, {
    printer: STAND_IN_PRINTER,
    autoCut: true,
    drawerKick: true,
    autoPrint: true,
    ...settings,
  });
  return {owner, printer: owner.controls.printer};
}

test('a new sale shows its change, and without a printer offers only sharing', async () => {
  const {owner} = await createTestShop();
  await renderScreen(owner, 'Receipt', {
    sale: await sellWithEveryFeature(owner.context),
    isNewSale: true,
  });

  fireEvent.press(screen.getByRole('button', {name: 'Share as image'}));

  await waitFor(() =>
    expect(owner.controls.share.getLog()).toEqual([
      {type: 'image', fileName: 'Receipt A-0001.png'},
    ]),
  );
  expect(screen.getByTestId('checkout-figure')).toHaveTextContent(
    'ChangeRp26.400',
  );
  expect(screen.queryByRole('button', {name: 'Print'})).toBeNull();
});

test.each([
  ['cash', 1],
  ['qris', 0],
])(
  'a new %s sale prints once and opens the drawer %i times',
  async (methodId, kickCount) => {
    const {owner, printer} = await createPhoneWithPrinter();
    const sale = await sellForAmount(owner.context, 9000, {
      tenders: [{methodId, amount: 9000}],
    });
    await renderScreen(owner, 'Receipt', {sale, isNewSale: true});

    await screen.findByText('Sent to the printer');
    expect([printer.getCutCount(), printer.getDrawerKickCount()]).toEqual([
      1,
      kickCount,
    ]);
  },
);

test('without auto-print, a cash sale only opens the drawer', async () => {
  const {owner, printer} = await createPhoneWithPrinter({autoPrint: false});
  await renderScreen(owner, 'Receipt', {
    sale: await sellForAmount(owner.context, 9000),
    isNewSale: true,
  });

  await waitFor(() => expect(printer.getDrawerKickCount()).toBe(1));
  expect(printer.getPaperText()).toBe('');
});

test('a reprint that is tapped twice prints once and leaves the drawer shut', async () => {
  const {owner, printer} = await createPhoneWithPrinter();
  await renderScreen(owner, 'Receipt', {
    sale: await sellForAmount(owner.context, 9000),
  });

  const button = await screen.findByRole('button', {name: 'Print'});
  fireEvent.press(button);
  fireEvent.press(button);

  await screen.findByText('Sent to the printer');
  expect([printer.getCutCount(), printer.getDrawerKickCount()]).toEqual([1, 0]);
});

test('a retry after the paper ran out does not open the drawer again', async () => {
  const {owner, printer} = await createPhoneWithPrinter();
  printer.runOutOfPaperAfterLines(3);
  await renderScreen(owner, 'Receipt', {
    sale: await sellForAmount(owner.context, 9000),
    isNewSale: true,
  });
  await screen.findByText(/out of paper/);

  printer.setConditions({hasPaper: true});
  fireEvent.press(screen.getByRole('button', {name: 'Try again'}));

  await screen.findByText('Sent to the printer');
  expect([printer.getCutCount(), printer.getDrawerKickCount()]).toEqual([1, 1]);
});

test('Print disappears once Bluetooth is denied', async () => {
  const {owner, printer} = await createPhoneWithPrinter();
  await renderScreen(owner, 'Receipt', {
    sale: await sellForAmount(owner.context, 9000),
  });
  const button = await screen.findByRole('button', {name: 'Print'});

  printer.setConditions({bluetoothState: 'blocked'});
  fireEvent.press(button);

  await screen.findByText(/Bluetooth is not allowed/);
  await waitFor(() =>
    expect(screen.queryByText('Print')).not.toBeOnTheScreen(),
  );
});

test('a 1,000-line receipt renders 20 lines and shares all of them as text', async () => {
  const {owner} = await createTestShop();
  const productId = await createProduct(owner.context, {
    name: 'Permen',
    sellPrice: 500,
  });
  const sale = await sellProducts(
    owner.context,
    Array(1000).fill([productId, 1000]),
  );
  await renderScreen(owner, 'Receipt', {sale, isNewSale: true});

  fireEvent.press(screen.getByLabelText('Share as text'));

  expect(screen.getAllByText('Permen')).toHaveLength(20);
  expect(screen.queryByLabelText('Share as image')).toBeNull();
  expect(owner.controls.share.getLog()[0].text.match(/Permen/g)).toHaveLength(
    1000,
  );
});
