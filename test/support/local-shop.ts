import {createMemoryDevices} from '../../dev/stand-ins/memory-devices';
import {createMemoryStorage} from '../../dev/stand-ins/memory-storage';
import {createInitialRecords} from '../../src/domain/store-defaults';
import {createEnvelope} from '../../src/services/records';
import type {StoreContext} from '../../src/services/store-context';
import {LocalData} from '../../src/sync/local-data';

export const START_TIME = Date.parse('2027-01-04T09:00:00+07:00');

let idCount = 0;

/** One phone with no server: the real services over the real storage layer. */
export async function createLocalPhone({
  storage = createMemoryStorage(),
  deviceCode = 'A',
  clock = {time: START_TIME},
} = {}) {
  const localData = await LocalData.open(
    storage,
    ['owner', 'cashier'],
    () => {},
  );
  // Without the background timer, records are folded when something reads.
  localData.close();
  const {photoFiles} = createMemoryDevices(storage).devices;

  async function openStore({
    storeId = 'store1',
    role = 'owner',
    grants = [],
    settings = {},
  } = {}): Promise<StoreContext> {
    const membership = {
      storeId,
      utcOffsetMinutes: 420,
      userId: role,
      access: {role, grants},
    };
    const context = {
      ...membership,
      ...(await localData.openStore(membership)),
      userName: role,
      deviceCode,
      photoFiles,
      clock: {now: () => clock.time, createRecordTime: () => ++clock.time},
      createId: () => `id${String(++idCount).padStart(8, '0')}`,
    };
    const envelope = {
      ...createEnvelope(context, {at: START_TIME}),
      deviceCode: '',
    };
    await context.view.ingest({
      records: createInitialRecords(
        envelope,
        {name: storeId, ...settings},
        'en',
      ),
    });
    return context;
  }

  return {storage, clock, localData, openStore};
}

/** The context of one person in a new store. */
export async function createLocalShop(options = {}) {
  return (await createLocalPhone()).openStore(options);
}

/** Every record that `context`'s user has committed in its store. */
export async function readOutboxRecords(context: StoreContext) {
  const units = await context.outbox.readUnits('unsent', 0, Infinity);
  return units
    .flatMap(unit => unit.entries)
    .filter(entry => entry.storeId === context.storeId)
    .map(entry => entry.record);
}
