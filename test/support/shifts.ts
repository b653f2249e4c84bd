import {GRANTS} from '../../src/models/access.model';
import {completeSale} from '../../src/services/sale.service';
import {getShiftSummary} from '../../src/services/shifts/shift-summary.service';
import {
  closeShift,
  openShift,
  recordCashMovement,
} from '../../src/services/shifts/shift.service';
import {createLocalPhone, readOutboxRecords} from './local-shop';

/** Sells one typed item for `price`, by default for exact cash. A cashier needs `priceChanges`. */
export function sellTypedItem(
  context,
  price,
  saleFields = {},
  lineFields = {},
) {
  return completeSale(context, {
    saleId: context.createId(),
    lines: [
      {
        productId: null,
        name: 'Beras',
        unit: '',
        qty: 1000,
        price,
        ...lineFields,
      },
    ],
    tenders: [{methodId: 'cash', amount: price}],
    ...saleFields,
  });
}

/** Opens with 150,000, takes 420,000 and spends 20,000, which leaves 550,000. */
export async function openTradedShift(context) {
  const shift = await openShift(context, {openingFloat: 150_000});
  const sale = await sellTypedItem(context, 420_000);
  await recordCashMovement(context, shift, {
    direction: 'out',
    amount: 20_000,
    note: 'Es batu',
  });
  return {shift, sale};
}

/** Closes `shift` and returns its totals. */
export async function closeWithAmount(context, shift, counted) {
  await closeShift(context, shift, {denominations: [], otherAmount: counted});
  return (await getShiftSummary(context, shift)).totals;
}

/** A cashier's phone and the owner's, on one clock. */
export async function createShiftPhones(settings = {}) {
  const cashierPhone = await createLocalPhone({deviceCode: 'B'});
  const {clock} = cashierPhone;
  const options = {
    grants: GRANTS,
    settings: {shiftsEnabled: true, ...settings},
  };
  const cashier = await cashierPhone.openStore({...options, role: 'cashier'});
  const owner = await (await createLocalPhone({clock})).openStore(options);
  async function exchangeRecords() {
    await owner.view.ingest({records: await readOutboxRecords(cashier)});
    await cashier.view.ingest({records: await readOutboxRecords(owner)});
  }
  return {cashierPhone, clock, cashier, owner, exchangeRecords};
}
