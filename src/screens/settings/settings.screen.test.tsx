import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createTestShop, renderScreen} from '../../../test/native/render-app';
import {pressButton} from '../../../test/native/press-button';
import appConfig from '../../../app.json';
import {STAND_IN_PRINTER} from '../../../dev/stand-ins/printer';
import {listPaymentMethods} from '../../services/payment-method.service';
import {
  getPrinterSettings,
  updatePrinterSettings,
} from '../../services/printer-settings.service';

async function openPrinterPicker(phone) {
  await renderScreen(phone, 'Settings');
  fireEvent.press(await screen.findByText('Printer'));
}

test('a cashier sees the device settings and none of the store', async () => {
  const shop = await createTestShop();
  await renderScreen(await shop.addCashierPhone(), 'Settings');

  expect(await screen.findByText('Paper width')).toBeOnTheScreen();
  expect(
    screen.getByText(`Lacinota version ${appConfig.version}`),
  ).toBeOnTheScreen();
  expect(
    screen.queryByText(/Store profile|Payment methods|QRIS code/),
  ).toBeNull();
});

test('saves a printer switch', async () => {
  const {owner} = await createTestShop();
  await renderScreen(owner, 'Settings');

  fireEvent(
    await screen.findByLabelText('Open cash drawer'),
    'valueChange',
    true,
  );

  await waitFor(async () =>
    expect((await getPrinterSettings(owner.devices)).drawerKick).toBe(true),
  );
});

test('forgetting a printer closes its connection', async () => {
  const {owner} = await createTestShop();
  await openPrinterPicker(owner);
  fireEvent.press(await screen.findByText(STAND_IN_PRINTER.address));
  await pressButton('Test print');
  await screen.findByText(/Test page sent/);

  await pressButton('Forget printer');

  await waitFor(() => expect(owner.controls.printer.isConnected()).toBe(false));
  expect((await getPrinterSettings(owner.devices)).printer).toBeNull();
});

test('the paired printer stays checked when a search misses it', async () => {
  const {owner} = await createTestShop();
  await updatePrinterSettings(owner.devices, {
    printer: {address: 'other', name: 'RPP02N'},
  });
  await openPrinterPicker(owner);

  expect(
    await screen.findByRole('radio', {name: /Thermal-58/}),
  ).not.toBeChecked();
  expect(screen.getByRole('radio', {name: /RPP02N/})).toBeChecked();
});

test('denied Bluetooth links to the app settings', async () => {
  const {owner} = await createTestShop();
  owner.controls.printer.setConditions({bluetoothState: 'blocked'});
  const openAppSettings = jest.spyOn(
    owner.devices.systemSettings,
    'openAppSettings',
  );
  await openPrinterPicker(owner);

  await pressButton('Open settings');

  expect(openAppSettings).toHaveBeenCalledTimes(1);
});

test('a search succeeds once Bluetooth is on', async () => {
  const {owner} = await createTestShop();
  jest
    .spyOn(owner.devices.printer, 'requestBluetoothAccess')
    .mockResolvedValueOnce('off');
  await openPrinterPicker(owner);
  await screen.findByText(/Bluetooth is off/);

  await pressButton('Search again');

  expect(await screen.findByText('Thermal-58')).toBeOnTheScreen();
});

test('a double tap on Save adds one payment method', async () => {
  const {owner} = await createTestShop();
  await renderScreen(owner, 'PaymentMethods');
  await pressButton('Add method');
  fireEvent.changeText(screen.getByLabelText('Name'), 'GoPay');

  const saveButton = screen.getByRole('button', {name: 'Save'});
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await screen.findByText('GoPay');
  expect(
    listPaymentMethods(owner.context).filter(({name}) => name === 'GoPay'),
  ).toMatchObject([{cashBookId: 'bank', active: true}]);
});
