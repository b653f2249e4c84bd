import {randomUUID} from 'node:crypto';
import {JAKARTA_UTC_OFFSET_MINUTES} from '../../dev/backend/test-accounts';
import {toBusinessDay} from '../../src/domain/day';
import {FORMAT_VERSION} from '../../src/models/common.model';
import type {RecordKind, RecordOf} from '../../src/models/record.model';

const AT = Date.UTC(2026, 0, 15, 3);

export const SAMPLE_SALE_LINE = {
  productId: 'rice',
  name: 'Beras 1 kg',
  unit: 'pcs',
  qty: 1000,
  price: 15_000,
  discount: 0,
  tracked: true,
};

function createBodies(employeeId: string): Record<RecordKind, object> {
  const subjectId = employeeId;
  const target = {at: AT - 1, id: 'target'};
  const method = {
    methodId: 'cash',
    methodName: 'Tunai',
    methodType: 'cash',
    cashBookId: 'cash',
  };
  const payment = {...method, amount: 15_000};
  const entry = {cashBookId: 'cash', amount: 5000, note: ''};
  const createPatch = (set: object) => ({
    recordId: `${employeeId}_entity`,
    rev: AT,
    set,
  });
  return {
    settings: {...createPatch({name: 'Toko'}), recordId: 'store'},
    paymentMethod: createPatch({name: 'QRIS'}),
    cashBook: createPatch({name: 'Laci'}),
    product: createPatch({name: 'Beras 1 kg', sellPrice: 15_000}),
    customer: createPatch({name: 'Pelanggan', phone: null, note: ''}),
    supplier: createPatch({name: 'Grosir'}),
    openingBalance: createPatch({amount: 100_000}),
    sale: {
      sequence: 1,
      store: {name: 'Toko', address: '', phone: '', receiptFooter: ''},
      customerId: null,
      customerName: null,
      lines: [SAMPLE_SALE_LINE],
      subtotal: 15_000,
      discount: 0,
      taxRate: 0,
      taxName: '',
      taxIncluded: false,
      tax: 0,
      total: 15_000,
      rounding: 0,
      payments: [payment],
      tendered: 15_000,
    },
    openingDebt: {
      customerId: 'customer',
      customerName: 'Pelanggan',
      total: 5000,
      note: '',
    },
    payment: {target, payment},
    void: {target, reason: 'Salah', refunds: []},
    return: {
      target,
      reason: 'Rusak',
      lines: [{lineIndex: 0, qty: 1000, damaged: true}],
      refunds: [],
    },
    refund: {target, refunds: [payment]},
    writeOff: {target, amount: 5000, reason: ''},
    paymentCorrection: {target, paymentId: 'payment', method},
    stockMovement: {type: 'adjust', lines: [{productId: 'rice', qty: 1000}]},
    stockCancellation: {target},
    cost: {type: 'edit', lines: [{productId: 'rice', unitCost: 12_000}]},
    purchase: {
      supplierId: null,
      supplierName: null,
      lines: [
        {
          productId: 'rice',
          name: 'Beras',
          unit: 'pcs',
          qty: 1000,
          unitCost: 12_000,
        },
      ],
      total: 12_000,
      payment: null,
      note: '',
    },
    supplierPayment: {target, payment: {cashBookId: 'cash', amount: 5000}},
    purchaseCancellation: {target, reason: 'Salah'},
    cashEntry: {
      ...entry,
      type: 'expense',
      category: 'Listrik',
      attachmentIds: [],
      subjectId,
    },
    capitalEntry: {...entry, type: 'capital_in'},
    bookTransfer: {...entry, targetBookId: 'bank'},
    entryCancellation: {target, reason: 'Salah', subjectId},
    shiftOpen: {subjectId, openingFloat: 0, cashBookId: 'cash'},
    shiftCash: {subjectId, target, amount: 5000, note: ''},
    shiftClose: {
      subjectId,
      target,
      closedAt: target.at + 1,
      figures: {saleCount: 1},
      denominations: [],
      counted: 0,
      expected: 0,
      note: '',
    },
    shiftBooking: {
      subjectId,
      target,
      sourceId: 'source',
      cashBookId: 'cash',
      category: 'Selisih',
      amount: 5000,
    },
    photo: {},
    attachment: {subjectId},
  };
}

/** Returns a valid record with a new id, for a store in Jakarta's UTC offset. */
export function createSampleRecord<Kind extends RecordKind>(
  kind: Kind,
  employeeId: string,
  overrides: object = {},
): RecordOf<Kind> {
  return {
    id: randomUUID(),
    kind,
    version: FORMAT_VERSION,
    at: AT,
    day: toBusinessDay(AT, JAKARTA_UTC_OFFSET_MINUTES),
    employeeId,
    employeeName: 'Kasir',
    deviceCode: 'A',
    ...createBodies(employeeId)[kind],
    ...overrides,
  } as RecordOf<Kind>;
}
