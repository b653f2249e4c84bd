import fc from 'fast-check';
import {
  createLocalShop,
  readOutboxRecords,
} from '../../test/support/local-shop';
import {sellProducts} from '../../test/support/sell';
import {calculateQuantityForAmount} from '../domain/arithmetic';
import {validateRecord} from '../domain/record-validation';
import {LIMITS} from '../models/limits';
import {saveCustomer} from './customer.service';
import {createProduct} from './product.service';
import {completeSale} from './sale.service';

/** Mostly `valid`, so that many sales are saved and a refused one has few faults. */
function mixInputs(valid, edgeCases) {
  return fc.oneof(
    {arbitrary: valid, weight: 40},
    {arbitrary: fc.constantFrom(...edgeCases), weight: 1},
  );
}

function makeOptional(arbitrary) {
  return fc.option(arbitrary, {nil: undefined, freq: 2});
}

function generateAmounts(max, limit) {
  return mixInputs(fc.integer({min: 1, max}), [
    0,
    -1,
    0.5,
    NaN,
    limit,
    limit + 1,
  ]);
}

function generateTexts(maxLength) {
  return mixInputs(fc.constant('text'), ['', 'x'.repeat(maxLength + 1)]);
}

const moneyArbitrary = generateAmounts(200_000, LIMITS.money);
const quantityArbitrary = generateAmounts(5000, LIMITS.quantity);
const discountArbitrary = makeOptional(
  fc.oneof(
    moneyArbitrary.map(amount => ({type: 'amount', amount})),
    generateAmounts(12_000, 10_000).map(rate => ({type: 'percent', rate})),
  ),
);
const sizeArbitrary = fc.oneof(
  fc.record({
    qty: quantityArbitrary,
    price: moneyArbitrary,
    fixedAmount: mixInputs(fc.constant(undefined), [0, 5000]),
  }),
  fc.integer({min: 1, max: 200_000}).map(fixedAmount => ({
    qty: calculateQuantityForAmount(fixedAmount, 14_500),
    price: 14_500,
    fixedAmount,
  })),
);
const lineArbitrary = fc.record({
  productIndex: fc.nat(2),
  size: sizeArbitrary,
  name: generateTexts(LIMITS.nameLength),
  unit: generateTexts(LIMITS.unitLength),
  note: makeOptional(generateTexts(LIMITS.noteLength)),
  discount: discountArbitrary,
  unitFactor: makeOptional(quantityArbitrary),
  listPrice: makeOptional(moneyArbitrary),
  taxExempt: fc.boolean(),
});
const inputArbitrary = fc.record({
  saleId: mixInputs(fc.constant('sale1'), ['', 'a/b']),
  lines: fc.array(lineArbitrary, {maxLength: 3}),
  discount: discountArbitrary,
  hasCustomer: fc.boolean(),
  tenders: fc.array(
    fc.record({
      methodId: fc.constantFrom('cash', 'cash', 'qris'),
      amount: moneyArbitrary,
    }),
    {maxLength: 3},
  ),
  dueDay: makeOptional(mixInputs(fc.constant('2027-02-01'), ['2027-02-30'])),
});
const settingsArbitrary = fc.record({
  taxRate: fc.constantFrom(0, 1100, 10_000),
  taxIncluded: fc.boolean(),
  cashRounding: fc.constantFrom(0, 100, 500, 1000),
});

/** Returns the stored form of the sale, or undefined if it was refused. */
async function attemptSale(settings, {hasCustomer, lines, ...input}) {
  const context = await createLocalShop({settings});
  const productId = await createProduct(context, {name: 'A', trackStock: true});
  const bundleId = await createProduct(context, {
    name: 'B',
    components: [{productId, qty: 3000}],
  });
  const customerId = await saveCustomer(context, {name: 'Pelanggan A'});
  await completeSale(context, {
    ...input,
    customerId: hasCustomer ? customerId : null,
    lines: lines.map(({productIndex, size, ...line}) => ({
      ...line,
      ...size,
      productId: [productId, bundleId, null][productIndex],
    })),
  }).catch(() => {});
  return (await readOutboxRecords(context)).find(({kind}) => kind === 'sale');
}

test("every sale that is saved passes a reader's validation", async () => {
  let savedCount = 0;
  await fc.assert(
    fc.asyncProperty(
      settingsArbitrary,
      inputArbitrary,
      async (settings, input) => {
        const sale = await attemptSale(settings, input);
        if (sale) {
          savedCount++;
          expect(validateRecord(sale, 420)).toMatchObject({status: 'valid'});
        }
      },
    ),
    {seed: 1, numRuns: 800},
  );
  expect(savedCount).toBeGreaterThan(150);
});

async function createShop() {
  const context = await createLocalShop();
  const productId = await createProduct(context, {name: 'A', sellPrice: 500});
  return {context, lines: [[productId, 1000]]};
}

test.each([{userName: ''}, {deviceCode: 'a1'}, {userId: 'a/b'}])(
  'a sale is refused when the context has %j',
  async contextFields => {
    const {context, lines} = await createShop();
    await expect(
      sellProducts({...context, ...contextFields}, lines),
    ).rejects.toMatchObject({code: 'recordInvalid'});
  },
);

test('a sale with more payments than the limit is refused', async () => {
  const {context, lines} = await createShop();
  const tenders = Array(LIMITS.paymentCount).fill({
    methodId: 'cash',
    amount: 1,
  });
  await expect(
    sellProducts(context, lines, {
      tenders: [...tenders, {methodId: 'cash', amount: 500}],
    }),
  ).rejects.toMatchObject({code: 'recordInvalid'});
});
