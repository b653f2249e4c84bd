import type {Characteristic} from 'react-native-ble-manager';

/** The write characteristic of known ESC/POS printers, by service UUID. */
const WRITE_UUIDS_BY_SERVICE: Record<string, string> = {
  '18f0': '2af1',
  '49535343-fe7d-4ae5-8fa9-9fafd205e455':
    '49535343-8841-43f4-a8d4-ecbe34729bb3',
  'e7810a71-73ae-499d-8c15-faa9aef0c3f2':
    'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f',
  ff00: 'ff02',
};

const STATUS_UUIDS_BY_SERVICE: Record<string, string> = {
  '18f0': '2af0',
  '49535343-fe7d-4ae5-8fa9-9fafd205e455':
    '49535343-1e4d-4bd9-ba61-23c647249616',
};

/** Lowercases `uuid` and shortens a Bluetooth base UUID to its 16 bits. */
export function normalizeUuid(uuid: string): string {
  return uuid
    .toLowerCase()
    .replace(/^0000(.{4})-0000-1000-8000-00805f9b34fb$/, '$1');
}

function isListedIn(uuidsByService: Record<string, string>) {
  return ({service, characteristic}: Characteristic) =>
    uuidsByService[normalizeUuid(service)] === normalizeUuid(characteristic);
}

/** Prefers a service that reports status. Throws if no service is known. */
export function findPrinterCharacteristics(characteristics: Characteristic[]): {
  write: Characteristic;
  status?: Characteristic;
} {
  const candidates = characteristics
    .filter(isListedIn(WRITE_UUIDS_BY_SERVICE))
    .map(write => ({
      write,
      status: characteristics
        .filter(isListedIn(STATUS_UUIDS_BY_SERVICE))
        .find(
          ({service, properties}) =>
            service === write.service &&
            (properties.Notify || properties.Indicate),
        ),
    }));
  const candidate = candidates.find(({status}) => status) ?? candidates[0];
  if (!candidate) {
    throw new Error('The peripheral has no known ESC/POS characteristic');
  }
  return candidate;
}
