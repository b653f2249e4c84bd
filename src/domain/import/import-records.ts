import type {Envelope} from '../../models/common.model';
import type {StoreRecord} from '../../models/record.model';
import type {PlannedRow} from './import-plan';

/** Pads a row's index so that the ids of new products sort in the file's order. */
const INDEX_LENGTH = 3;

interface IdentifiedRow extends PlannedRow {
  patchId: string;
  productId: string;
}

function listStockLines(rows: readonly IdentifiedRow[]) {
  return rows.flatMap(({productId, changes: {stockQty}}) =>
    stockQty === undefined ? [] : [{productId, qty: stockQty}],
  );
}

function listCostLines(rows: readonly IdentifiedRow[]) {
  return rows.flatMap(({productId, changes: {costPrice}}) =>
    costPrice === undefined ? [] : [{productId, unitCost: costPrice}],
  );
}

/** Returns the records that carry out `plan`. Their ids derive from `importId`. */
export function createImportRecords(
  plan: readonly PlannedRow[],
  importId: string,
  envelope: Omit<Envelope, 'id'>,
): StoreRecord[] {
  const rows = plan.map((row, index): IdentifiedRow => {
    const patchId = `${importId}-${String(index).padStart(INDEX_LENGTH, '0')}`;
    return {...row, patchId, productId: row.product?.id ?? patchId};
  });
  const patches = rows
    .filter(({changes}) => Object.keys(changes.fields).length > 0)
    .map((row): StoreRecord => ({
      ...envelope,
      id: row.patchId,
      kind: 'product',
      recordId: row.productId,
      rev: Math.max(envelope.at, (row.product?.rev ?? 0) + 1),
      set: row.changes.fields,
    }));

  const newRows = rows.filter(({status}) => status === 'new');
  const updatedRows = rows.filter(({status}) => status === 'update');
  const movement = {kind: 'stockMovement', imported: true} as const;
  const openingLines = listStockLines(newRows).filter(({qty}) => qty !== 0);
  const stockAndCosts = [
    {...movement, type: 'opening', lines: openingLines},
    {...movement, type: 'count', lines: listStockLines(updatedRows)},
    {kind: 'cost', type: 'opening', lines: listCostLines(newRows)},
    {kind: 'cost', type: 'edit', lines: listCostLines(updatedRows)},
  ] as const;

  return [
    ...patches,
    ...stockAndCosts
      .filter(({lines}) => lines.length > 0)
      .map(record => ({
        ...envelope,
        ...record,
        id: `${importId}-${record.kind}-${record.type}`,
      })),
  ];
}
