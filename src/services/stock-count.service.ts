import {ONE_UNIT} from '../domain/arithmetic';
import {calculateStockValue} from '../domain/average-cost';
import {assertPermission} from '../domain/permissions';
import type {Money, Position, Quantity} from '../models/common.model';
import {LIMITS} from '../models/limits';
import type {Product} from '../models/product.model';
import {STOCK_LEDGER} from '../storage/lists';
import {AppError} from '../utils/app-error';
import {splitIntoChunks, sumBy} from '../utils/collections';
import {createSerialQueue} from '../utils/serial-queue';
import {getAverageCost, getProduct} from './product.service';
import {recordStockCount, type ProductQuantity} from './stock.service';
import type {StoreContext} from './store-context';

/** Keeps the draft, which is one stored value, under 500 kB. */
const MAX_COUNT_LINE_COUNT = 5000;

export interface CountLine extends ProductQuantity {
  countedAt: number;
}

/** Scans can arrive faster than the draft is read and written. */
const enqueueDraftChange = createSerialQueue();

/** A draft holds no cost, so it is kept in the shared partition, which outlives a sign-out. */
function getDraftStateName({userId}: StoreContext): string {
  return `stockCountDraft/${userId}`;
}

/** Reads the person's unconfirmed count on this phone, last edited line first. */
export async function readCountDraft(
  context: StoreContext,
): Promise<CountLine[]> {
  assertPermission(context.access, 'stockAdjustments');
  return (
    (await context.view.readState<CountLine[]>(
      'shared',
      getDraftStateName(context),
    )) ?? []
  );
}

async function writeCountDraft(
  context: StoreContext,
  lines: readonly CountLine[],
): Promise<void> {
  try {
    await context.view.ingest({
      state: [
        {scope: 'shared', name: getDraftStateName(context), value: lines},
      ],
    });
  } catch (error) {
    throw new AppError(
      'saveFailed',
      `Writing the count draft failed: ${error}`,
    );
  }
}

/** `update` returns null to remove the line. Resolves to the new draft. */
function updateCountLine(
  context: StoreContext,
  productId: string,
  update: (line: CountLine | undefined) => Omit<CountLine, 'productId'> | null,
): Promise<CountLine[]> {
  return enqueueDraftChange(async () => {
    const draft = await readCountDraft(context);
    const updatedLine = update(
      draft.find(line => line.productId === productId),
    );
    const otherLines = draft.filter(line => line.productId !== productId);
    const lines = updatedLine
      ? [{productId, ...updatedLine}, ...otherLines]
      : otherLines;
    if (lines.length > MAX_COUNT_LINE_COUNT) {
      throw new AppError('countTooLarge', `Count has ${lines.length} lines`, {
        limit: MAX_COUNT_LINE_COUNT,
      });
    }
    await writeCountDraft(context, lines);
    return lines;
  });
}

/** Notes that there is `qty` of the product now. */
export function setCountedQty(
  context: StoreContext,
  productId: string,
  qty: Quantity,
): Promise<CountLine[]> {
  return updateCountLine(context, productId, () => ({
    qty,
    countedAt: context.clock.createRecordTime(),
  }));
}

/** Adds a scanned item. The line keeps its `countedAt`, so sales since then still apply. */
export function addCountedQty(
  context: StoreContext,
  productId: string,
  qty: Quantity = ONE_UNIT,
): Promise<CountLine[]> {
  return updateCountLine(context, productId, line => ({
    qty: Math.min(LIMITS.quantity, (line?.qty ?? 0) + qty),
    countedAt: line?.countedAt ?? context.clock.createRecordTime(),
  }));
}

export function removeCountLine(
  context: StoreContext,
  productId: string,
): Promise<CountLine[]> {
  return updateCountLine(context, productId, () => null);
}

export function discardCountDraft(context: StoreContext): Promise<void> {
  return enqueueDraftChange(() => writeCountDraft(context, []));
}

export interface CountReviewLine extends CountLine {
  product: Product;
  /** The recorded stock at `countedAt`. */
  expectedQty: Quantity;
  difference: Quantity;
  /** The difference at today's cost, signed. Null if the cost is unknown. */
  value: Money | null;
}

export interface CountReview {
  /** Differences first, by size of value. */
  lines: CountReviewLine[];
  differenceCount: number;
  shortageValue: Money;
  surplusValue: Money;
  /** Differences that the two values omit. */
  unvaluedCount: number;
}

function createReviewLine(
  context: StoreContext,
  line: CountLine,
  expectedQty: Quantity,
): CountReviewLine {
  const difference = line.qty - expectedQty;
  const cost = getAverageCost(context, line.productId);
  return {
    ...line,
    product: getProduct(context, line.productId),
    expectedQty,
    difference,
    value:
      cost === null
        ? null
        : Math.sign(difference) *
          calculateStockValue(Math.abs(difference), cost),
  };
}

export async function reviewCountDraft(
  context: StoreContext,
): Promise<CountReview> {
  const draft = await readCountDraft(context);
  const entries = await context.view.findLatestRows(
    STOCK_LEDGER,
    draft.map(({productId, countedAt}) => ({
      listKey: productId,
      from: {at: countedAt, id: ''},
    })),
  );
  const lines = draft
    .map((line, index) =>
      createReviewLine(context, line, entries[index]?.balanceAfter ?? 0),
    )
    .sort(
      (a, b) =>
        Math.abs(b.value ?? 0) - Math.abs(a.value ?? 0) ||
        Math.abs(b.difference) - Math.abs(a.difference),
    );
  const differences = lines.filter(line => line.difference !== 0);
  return {
    lines,
    differenceCount: differences.length,
    shortageValue: sumBy(differences, line => Math.max(0, -(line.value ?? 0))),
    surplusValue: sumBy(differences, line => Math.max(0, line.value ?? 0)),
    unvaluedCount: differences.filter(line => line.value === null).length,
  };
}

/**
 * Records the draft, one movement per 1,000 lines, and clears it. After a kill in
 * between, confirming again restates the same counts and so changes no figure.
 */
export function confirmCountDraft(context: StoreContext): Promise<Position[]> {
  return enqueueDraftChange(async () => {
    const movements: Position[] = [];
    for (const lines of splitIntoChunks(
      await readCountDraft(context),
      LIMITS.lineCount,
    )) {
      movements.push(await recordStockCount(context, lines));
    }
    await writeCountDraft(context, []);
    return movements;
  });
}
