import type {Devices} from '../devices/devices';
import {
  printerSettingsSchema,
  type PrinterSettings,
} from '../models/printer-settings.model';
import {createSerialQueue} from '../utils/serial-queue';

const STORAGE_KEY = 'device/printer-settings';

const enqueueUpdate = createSerialQueue();

export async function getPrinterSettings({
  storage,
}: Pick<Devices, 'storage'>): Promise<PrinterSettings> {
  const values = await storage.getMany([STORAGE_KEY]);
  return printerSettingsSchema.parse(JSON.parse(values[STORAGE_KEY] ?? '{}'));
}

/** Pair a printer with `{printer}`, and forget it with `{printer: null}`. */
export function updatePrinterSettings(
  devices: Pick<Devices, 'storage'>,
  changes: Partial<PrinterSettings>,
): Promise<PrinterSettings> {
  return enqueueUpdate(async () => {
    const settings = printerSettingsSchema.parse({
      ...(await getPrinterSettings(devices)),
      ...changes,
    });
    await devices.storage.setMany({[STORAGE_KEY]: JSON.stringify(settings)});
    return settings;
  });
}
