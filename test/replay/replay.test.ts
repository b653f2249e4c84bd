import {RECORD_SCHEMAS} from '../../src/models/record.model';
import {createLocalPhone, createLocalShop} from '../support/local-shop';
import {computeExpectedFigures, readFigures} from './figures';
import {createRandomHistory} from './random-history';

const SEEDS = Array.from(
  {length: Number(process.env.REPLAY_SEED_COUNT ?? 25)},
  (_, index) => index + 1,
);

describe.each(SEEDS)('random history %i', seed => {
  let history;
  let expected;

  beforeAll(async () => {
    history = await createRandomHistory(seed);
    expected = computeExpectedFigures(history.records);
  });

  afterAll(() => {
    history = undefined;
  });

  test('each phone equals the plain replay', async () => {
    expect(await readFigures(history.owner)).toEqual(expected);
    expect(await readFigures(history.secondOwner)).toEqual(expected);
    expect(await readFigures(history.cashier)).toEqual(
      computeExpectedFigures(history.records, 'cashier'),
    );
    expect(await readFigures(history.branch)).toEqual(
      computeExpectedFigures(history.branchRecords),
    );
  });

  test('shuffled and duplicated records give the same figures', async () => {
    const {random, records} = history;
    const context = await createLocalShop();
    const queue = random.shuffleItems([
      ...records,
      ...records.filter(() => random.nextBoolean(0.3)),
    ]);
    while (queue.length > 0) {
      await context.view.ingest({
        records: queue.splice(0, random.nextInt(1, 6)),
      });
    }
    expect(await readFigures(context)).toEqual(expected);
  });

  test("an owner who signs in on a cashier's phone gets the same figures", async () => {
    const phone = await createLocalPhone();
    await (
      await phone.openStore({role: 'cashier'})
    ).view.ingest({records: history.records});
    const owner = await phone.openStore();
    await owner.view.ingest({records: history.records});
    expect(await readFigures(owner)).toEqual(expected);
  });

  test('a rebuild changes no figure', async () => {
    await history.owner.view.database.rebuild();
    expect(await readFigures(history.owner)).toEqual(expected);
  });
});

test('a history long enough to split pages equals the plain replay in any order', async () => {
  const {random, records} = await createRandomHistory(1001, 900);
  const context = await createLocalShop();
  const queue = random.shuffleItems(records);
  while (queue.length > 0) {
    await context.view.ingest({records: queue.splice(0, 40)});
  }
  expect(await readFigures(context)).toEqual(computeExpectedFigures(records));
});

test('the random histories hold every kind of record that trade makes', async () => {
  const histories = await Promise.all(
    [1, 2, 3, 4, 5, 6].map(seed => createRandomHistory(seed, 200)),
  );
  const kinds = new Set(
    histories.flatMap(({records}) => records.map(record => record.kind)),
  );
  expect(
    Object.keys(RECORD_SCHEMAS).filter(
      kind => !kinds.has(kind) && !/photo|attachment/.test(kind),
    ),
  ).toEqual([]);
});
