import {createMemoryStorage} from '../../dev/stand-ins/memory-storage';
import {
  getPrinterSettings,
  updatePrinterSettings,
} from './printer-settings.service';

test('defaults to 58 mm with every option off', async () => {
  expect(await getPrinterSettings({storage: createMemoryStorage()})).toEqual({
    printer: null,
    paperWidth: 58,
    autoCut: false,
    drawerKick: false,
    autoPrint: false,
  });
});

test('keeps both of two concurrent updates', async () => {
  const devices = {storage: createMemoryStorage()};
  await Promise.all([
    updatePrinterSettings(devices, {autoCut: true}),
    updatePrinterSettings(devices, {paperWidth: 80}),
  ]);
  expect(await getPrinterSettings(devices)).toMatchObject({
    autoCut: true,
    paperWidth: 80,
  });
});
