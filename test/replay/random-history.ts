import {createSeededRandom} from '../../dev/seeded-random';
import {createInitialRecords} from '../../src/domain/store-defaults';
import {GRANTS} from '../../src/models/access.model';
import {createEnvelope} from '../../src/services/records';
import {
  createLocalPhone,
  readOutboxRecords,
  START_TIME,
} from '../support/local-shop';
import {performRandomAction} from './random-actions';

const HOUR_MS = 3_600_000;

/**
 * Two phones of the owner and one of a cashier trade for some weeks, and see each
 * other's records only now and then. At the end every phone has all of `records`.
 * With `hasEqualTimes`, records of different phones often share a millisecond.
 */
export async function createRandomHistory(
  seed,
  actionCount = 80,
  {hasEqualTimes = false} = {},
) {
  const random = createSeededRandom(seed);
  const clock = {time: START_TIME + random.nextInt(0, 27) * 24 * HOUR_MS};
  const openPhone = async (deviceCode, role) => {
    const phone = await createLocalPhone({
      deviceCode,
      clock: hasEqualTimes ? {...clock} : clock,
    });
    const context = await phone.openStore({role, grants: GRANTS});
    return {
      context,
      clock: phone.clock,
      branch:
        deviceCode === 'A'
          ? await phone.openStore({storeId: 'store2'})
          : undefined,
    };
  };
  const phones = [
    await openPhone('A', 'owner'),
    await openPhone('B', 'owner'),
    await openPhone('C', 'cashier'),
  ];
  const readAllRecords = async () =>
    (
      await Promise.all(phones.map(({context}) => readOutboxRecords(context)))
    ).flat();
  const receiveRecords = async ({context}) =>
    context.view.ingest({records: await readAllRecords()});

  const minStepMs = hasEqualTimes ? 0 : 1000;
  for (let index = 0; index < actionCount; index++) {
    clock.time += random.nextBoolean(0.2)
      ? random.nextInt(1, 72) * HOUR_MS
      : minStepMs;
    const phone = index < 5 ? phones[0] : random.pickItem(phones);
    phone.clock.time = Math.max(phone.clock.time, clock.time);
    if (index < 12 || random.nextBoolean(0.4)) {
      await receiveRecords(phone);
    }
    const [store, otherStore] =
      phone.branch && index >= 5 && random.nextBoolean(0.15)
        ? [phone.branch, phone.context]
        : [phone.context, phone.branch];
    await performRandomAction(store, random, otherStore);
  }
  await Promise.all(phones.map(receiveRecords));

  const [owner, secondOwner, cashier] = phones.map(({context}) => context);
  const initialRecords = createInitialRecords(
    createEnvelope(owner, {at: START_TIME}),
    {name: 'store1'},
    'en',
  );
  const records = [...initialRecords, ...(await readAllRecords())];
  const branchRecords = [
    ...initialRecords,
    ...(await readOutboxRecords(phones[0].branch)),
  ];
  return {
    random,
    owner,
    secondOwner,
    cashier,
    branch: phones[0].branch,
    records,
    branchRecords,
  };
}
