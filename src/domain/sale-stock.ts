import type {Quantity} from '../models/common.model';
import type {Sale, SaleLine} from '../models/sale.model';
import {multiplyQuantity, toBaseQuantity} from './arithmetic';
import {createPartId} from './position';
import type {SaleRecord, SaleState} from './sale-state';
import type {ProductStockEntry, StockEntry} from './stock-entry';

/**
 * The entries for the part of `line` between `fromQty` and `toQty`: one for its
 * product and one per component. Quantities are rounded on the running total,
 * so the parts that come back add up to what left.
 */
function listLineEntries(
  line: SaleLine,
  fromQty: Quantity,
  toQty: Quantity,
  header: Omit<StockEntry, 'qty'>,
): ProductStockEntry[] {
  const {productId, components} = line;
  if (productId === null || fromQty === toQty) {
    return [];
  }
  const measureChange = (from: Quantity, to: Quantity) =>
    header.type === 'sale' ? from - to : to - from;
  const from = toBaseQuantity(fromQty, line.unitFactor);
  const to = toBaseQuantity(toQty, line.unitFactor);
  const entry: StockEntry = {
    qty: measureChange(from, to),
    untracked: !line.tracked || undefined,
    components: header.type === 'sale' ? components : undefined,
    returnedBefore: header.type === 'return' ? from : undefined,
    ...header,
  };
  const componentEntries = (components ?? []).map(component => ({
    productId: component.productId,
    entry: {
      ...header,
      qty: measureChange(
        multiplyQuantity(from, component.qty),
        multiplyQuantity(to, component.qty),
      ),
      untracked: !component.tracked || undefined,
      bundleId: productId,
    },
  }));
  return [{productId, entry}, ...componentEntries];
}

/** Every entry that a sale, its returns and its void make. */
export function listSaleEntries(
  sale: Sale,
  {returns, returnedQuantities, voidRecord}: SaleState,
): ProductStockEntry[] {
  const createHeader = (
    record: SaleRecord & {kind: 'sale' | 'return' | 'void'},
    index: number,
  ) => ({
    at: record.at,
    id: createPartId(record.id, index),
    type: record.kind,
    employeeId: record.employeeId,
    voided: voidRecord ? (true as const) : undefined,
  });
  const getOrigin = (lineIndex: number) => ({
    at: sale.at,
    id: createPartId(sale.id, lineIndex),
  });

  const sold = sale.lines.flatMap((line, index) =>
    listLineEntries(line, 0, line.qty, createHeader(sale, index)),
  );
  const returned = returns.flatMap(({record, lines}) =>
    lines.flatMap((line, index) =>
      listLineEntries(
        line.saleLine,
        line.returnedBefore,
        line.returnedBefore + line.qty,
        {
          ...createHeader(record, index),
          origin: getOrigin(line.lineIndex),
          damaged: line.damaged || undefined,
        },
      ),
    ),
  );
  const restored = voidRecord
    ? sale.lines.flatMap((line, index) =>
        listLineEntries(line, returnedQuantities[index] ?? 0, line.qty, {
          ...createHeader(voidRecord, index),
          origin: getOrigin(index),
        }),
      )
    : [];
  return [...sold, ...returned, ...restored];
}
