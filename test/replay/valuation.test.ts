import {createProduct, updateProduct} from '../../src/services/product.service';
import {getProfitAndLoss} from '../../src/services/profit.service';
import {returnGoods} from '../../src/services/return.service';
import {StoreView} from '../../src/storage/store-view';
import {Transaction} from '../../src/storage/transaction';
import {createLocalPhone, createLocalShop} from '../support/local-shop';
import {sellProducts} from '../support/sell';
import {computeExpectedFigures, readFigures} from './figures';
import {createRandomHistory} from './random-history';

const SEEDS = Array.from(
  {length: Number(process.env.REPLAY_SEED_COUNT ?? 8)},
  (_, index) => index + 1,
);

async function ingestShuffled(views, records, random) {
  const queue = random.shuffleItems(records);
  while (queue.length > 0) {
    const batch = queue.splice(0, random.nextInt(1, 10));
    for (const view of random.shuffleItems(views)) {
      await view.ingest({records: batch});
    }
  }
}

/** A purchase and its movement share an id and go together, with the records that name them. */
function pickRetractions(records, random) {
  const ids = new Set(
    records
      .filter(record => !record.recordId && random.nextBoolean(0.2))
      .map(record => record.id),
  );
  return random.shuffleItems(
    records.filter(({id, target}) => ids.has(id) || ids.has(target?.id)),
  );
}

/** Makes every read exceed the load budget, so that a transaction values one product. */
function exhaustLoadBudget() {
  const getValue = Transaction.prototype.get;
  jest
    .spyOn(Transaction.prototype, 'get')
    .mockImplementation(function (key, parse) {
      this.loadedLength += 1e9;
      return getValue.call(this, key, parse);
    });
}

function countStoredBacklog({entries}) {
  const {users} = JSON.parse(entries.get('store/store1/metadata'));
  return users.owner.valuationBacklog.length;
}

afterEach(() => jest.restoreAllMocks());

describe.each(SEEDS)('random history %i with equal times', seed => {
  let history;
  let expected;

  beforeAll(async () => {
    history = await createRandomHistory(seed, 150, {hasEqualTimes: true});
    expected = computeExpectedFigures(history.records);
  });

  afterAll(() => {
    history = undefined;
  });

  test('the history has sales that share a time with another record', () => {
    const {records} = history;
    const tiedSales = records.filter(
      ({kind, at, id}) =>
        kind === 'sale' &&
        records.some(other => other.at === at && other.id !== id),
    );
    expect(tiedSales.length).toBeGreaterThan(5);
  });

  test("the owner's phone equals the plain replay", async () => {
    expect(await readFigures(history.owner)).toEqual(expected);
  });

  test('retractions give the figures of the remaining records', async () => {
    const {random, records} = history;
    const context = await createLocalShop();
    await context.view.ingest({records});
    const retractions = pickRetractions(records, random);
    for (const record of retractions) {
      await context.view.ingest({retractions: [record]});
    }
    expect(await readFigures(context)).toEqual(
      computeExpectedFigures(
        records.filter(record => !retractions.includes(record)),
      ),
    );
  });

  test('two owners on one phone each equal the plain replay', async () => {
    const context = await createLocalShop();
    const {database} = context.view;
    await database.attachUser('secondOwner', context.access, 420);
    const views = [context.view, new StoreView(database, 'secondOwner')];
    await ingestShuffled(views, history.records, history.random);
    for (const view of views) {
      expect(await readFigures({...context, view})).toEqual(expected);
    }
  });

  test('a valuation backlog changes no figure', async () => {
    const context = await createLocalShop();
    exhaustLoadBudget();
    await ingestShuffled([context.view], history.records, history.random);
    expect(await readFigures(context)).toEqual(expected);
  });

  test('a start completes the backlog that a kill left', async () => {
    const {storage, openStore} = await createLocalPhone();
    const {view} = await openStore();
    exhaustLoadBudget();
    const {setMany} = storage;
    jest.spyOn(storage, 'setMany').mockImplementation(entries => {
      if (countStoredBacklog(storage) > 0) {
        storage.killAtWrite(1);
      }
      return setMany(entries);
    });
    await expect(view.ingest({records: history.records})).rejects.toThrow(
      'killed',
    );

    jest.restoreAllMocks();
    storage.restart();
    const context = await (await createLocalPhone({storage})).openStore();
    expect(await readFigures(context)).toEqual(expected);
  });
});

test("a returned bundle of uncosted components does not take the product's own cost", async () => {
  const context = await createLocalShop();
  const componentId = await createProduct(context, {name: 'Teh'});
  const bundleId = await createProduct(context, {name: 'Paket', cost: 700});
  await updateProduct(context, bundleId, {
    components: [{productId: componentId, qty: 1000}],
  });
  const sale = await sellProducts(context, [[bundleId, 1000]]);
  await returnGoods(context, sale, {
    lines: [{lineIndex: 0, qty: 1000, damaged: false}],
    reason: 'Salah beli',
  });
  expect((await getProfitAndLoss(context)).costOfGoods).toBe(0);
});
