import type {EventSubscription} from 'react-native';
import BleManager, {type Characteristic} from 'react-native-ble-manager';
import {withTimeout} from '../../../utils/timeout';
import type {PrinterConnection} from '../../printer-transport';
import {findPrinterCharacteristics, normalizeUuid} from './ble-profiles';

const CONNECT_TIMEOUT_MS = 10_000;
const MAX_PACKET_BYTES = 100;

async function subscribeToStatus(
  peripheralId: string,
  {service, characteristic}: Characteristic,
  onBytes: (bytes: number[]) => void,
): Promise<EventSubscription> {
  await BleManager.startNotification(peripheralId, service, characteristic);
  return BleManager.onDidUpdateValueForCharacteristic(event => {
    if (
      normalizeUuid(event.peripheral) === normalizeUuid(peripheralId) &&
      normalizeUuid(event.characteristic) === normalizeUuid(characteristic)
    ) {
      onBytes(event.value);
    }
  });
}

async function openConnection(
  peripheralId: string,
): Promise<PrinterConnection> {
  await BleManager.connect(peripheralId);
  const {characteristics = []} =
    await BleManager.retrieveServices(peripheralId);
  const {write, status} = findPrinterCharacteristics(characteristics);
  const packetBytes = Math.min(
    MAX_PACKET_BYTES,
    await BleManager.getMaximumWriteValueLengthForWithoutResponse(peripheralId),
  );
  // Only an acknowledged write has flow control.
  const writeMethod = write.properties.Write ? 'write' : 'writeWithoutResponse';
  const receivedBytes: number[] = [];
  const subscription =
    status &&
    (await subscribeToStatus(peripheralId, status, bytes =>
      receivedBytes.push(...bytes),
    ));

  // iOS discards an unacknowledged write to a dropped link without an error.
  async function assertConnected() {
    if (!(await BleManager.isPeripheralConnected(peripheralId))) {
      throw new Error(`Peripheral ${peripheralId} is not connected`);
    }
  }

  return {
    async write(bytes) {
      await assertConnected();
      await BleManager[writeMethod](
        peripheralId,
        write.service,
        write.characteristic,
        Array.from(bytes),
        packetBytes,
      );
    },
    async read() {
      await assertConnected();
      return Uint8Array.from(receivedBytes.splice(0));
    },
    async disconnect() {
      subscription?.remove();
      await BleManager.disconnect(peripheralId);
    },
  };
}

export async function connectBlePrinter(
  peripheralId: string,
): Promise<PrinterConnection> {
  try {
    return await withTimeout(openConnection(peripheralId), CONNECT_TIMEOUT_MS);
  } catch (error) {
    // iOS keeps a connect pending until it is cancelled. Cancelling rejects
    // for an unknown peripheral, which has nothing pending.
    await BleManager.disconnect(peripheralId).catch(() => undefined);
    throw error;
  }
}
