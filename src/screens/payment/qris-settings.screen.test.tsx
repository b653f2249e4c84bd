import {act, screen, waitFor} from '@testing-library/react-native';
import {encode} from 'uqr';
import {pressButton} from '../../../test/native/press-button';
import {createTestShop, renderScreen} from '../../../test/native/render-app';
import {QRIS_PAYLOAD} from '../../../test/support/till-products';
import {saveQrisCode} from '../../services/qris.service';
import {getSettings} from '../../services/settings.service';

async function scanShopCode(code: string) {
  const {owner} = await createTestShop();
  await renderScreen(owner, 'QrisSettings');
  await pressButton('Scan the shop’s QRIS');
  await waitFor(() =>
    expect(owner.controls.camera.getState().isScanning).toBe(true),
  );
  await act(async () => owner.controls.camera.showCode(code));
  return owner;
}

async function renderSavedCode() {
  const {owner} = await createTestShop();
  await saveQrisCode(owner.context, QRIS_PAYLOAD);
  await renderScreen(owner, 'QrisSettings');
  return owner;
}

test('saves a scanned code unchanged', async () => {
  const owner = await scanShopCode(QRIS_PAYLOAD);

  await screen.findByText('TOKO CONTOH');
  expect(getSettings(owner.context).qrisPayload).toBe(QRIS_PAYLOAD);
});

test('refuses a code with a wrong checksum', async () => {
  const owner = await scanShopCode(QRIS_PAYLOAD.replace('CONTOH', 'CONTOK'));

  await screen.findByText(/damaged or incomplete/);
  expect(getSettings(owner.context).qrisPayload).toBeNull();
});

test('draws every module of the saved payload', async () => {
  await renderSavedCode();
  const {data, size} = encode(QRIS_PAYLOAD, {ecc: 'M', border: 4});
  const code = screen.getByLabelText('QRIS code of TOKO CONTOH');
  const toModules = (points: number) =>
    Math.round((points * size) / code.props.style.width);

  const drawnRows = data.map(row => row.map(() => false));
  for (const run of code.children) {
    const {top, left, width} = run.props.style;
    drawnRows[toModules(top)].fill(
      true,
      toModules(left),
      toModules(left + width),
    );
  }

  expect(drawnRows).toEqual(data);
});

test('removes the code after a confirmation', async () => {
  const owner = await renderSavedCode();

  await pressButton('Remove code');
  await pressButton('Delete');

  await screen.findByText('Show your QRIS at the till');
  expect(getSettings(owner.context).qrisPayload).toBeNull();
});
