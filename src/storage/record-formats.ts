import type {RowFormat} from './row-format';

// Stored records cannot be rebuilt, so these lists must never change. A field
// that a later format version adds is stored under its name.

const ENVELOPE_FIELDS = [
  'kind',
  'id',
  'version',
  'at',
  'day',
  'employeeId',
  'employeeName',
  'deviceCode',
];

const SALE_FORMAT: RowFormat = {
  fields: [
    ...ENVELOPE_FIELDS,
    'sequence',
    'store',
    'customerId',
    'customerName',
    'lines',
    'subtotal',
    'discount',
    'taxRate',
    'taxName',
    'taxIncluded',
    'tax',
    'total',
    'rounding',
    'payments',
    'tendered',
  ],
  nested: {
    store: {fields: ['name', 'address', 'phone', 'receiptFooter']},
    lines: {
      fields: [
        'productId',
        'name',
        'unit',
        'qty',
        'price',
        'discount',
        'tracked',
      ],
      isList: true,
    },
    payments: {
      fields: ['methodId', 'methodName', 'methodType', 'cashBookId', 'amount'],
      isList: true,
    },
  },
};

export function getRecordFormat(groupName: string): RowFormat {
  return groupName === 'sales' ? SALE_FORMAT : {fields: ENVELOPE_FIELDS};
}
