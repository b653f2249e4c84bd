import type {FilePicker} from '../../devices/file-picker';
import {createFileTooLargeError} from '../../domain/import/import-errors';
import {
  createDraft,
  type ImportDraft,
  type ReadyPreview,
} from '../../domain/import/import-preview';
import {assertPermission} from '../../domain/permissions';
import type {Language} from '../../models/common.model';
import {IMPORT_LIMITS, type ImportSummary} from '../../models/import.model';
import type {Product} from '../../models/product.model';
import {TABLES} from '../../storage/tables';
import {AppError} from '../../utils/app-error';
import {searchProducts} from '../catalogue.service';
import {getAverageCost, getStockLevel} from '../product.service';
import type {AppRuntime} from '../session/session.types';
import {getSettings} from '../settings.service';
import {getToday, type StoreContext} from '../store-context';
import {createCatalogueParts, type FilePart} from './import-files.service';

export interface ImportFile {
  fileName: string;
  draft: ImportDraft;
}

/** Keep one across retries: the server writes each `importId` once. */
export interface ImportAttempt {
  importId: string;
  preview: ReadyPreview;
}

/** The products that rows can match: archived ones too. */
export function listMatchableProducts(context: StoreContext): Product[] {
  return Array.from(context.view.getTable(TABLES.products).values());
}

/** Resolves to null when the user cancels the picker. */
export async function pickImportFile(
  context: StoreContext,
  filePicker: FilePicker,
): Promise<ImportFile | null> {
  assertPermission(context.access, 'owner');
  const result = await filePicker
    .pickFile({maxBytes: IMPORT_LIMITS.fileBytes})
    .catch(() => {
      throw new AppError(
        'importFileUnreadable',
        'The picked file is unreadable',
      );
    });
  if (result.status === 'cancelled') {
    return null;
  }
  if (result.status === 'too-large') {
    throw createFileTooLargeError(result.byteCount);
  }
  return {
    fileName: result.fileName,
    draft: await createDraft(result.bytes, getSettings(context).currency),
  };
}

/** The server would not find a matched product that it has not received, and would add it again. */
async function assertMatchedProductsSent(
  {outbox, storeId}: StoreContext,
  {plan}: ReadyPreview,
): Promise<void> {
  const matchedIds = new Set(plan.map(row => row.product?.id));
  const units = await outbox.readUnits('unsent', 0, outbox.countUnsent());
  const hasUnsentMatch = units
    .flatMap(unit => unit.entries)
    .filter(entry => entry.storeId === storeId)
    .some(
      ({record}) =>
        record.kind === 'product' && matchedIds.has(record.recordId),
    );
  if (hasUnsentMatch) {
    throw new AppError('importProductsUnsent', 'A matched product is unsent');
  }
}

export async function importProducts(
  context: StoreContext,
  runtime: Pick<AppRuntime, 'callFunction' | 'sync'>,
  {importId, preview}: ImportAttempt,
): Promise<ImportSummary> {
  assertPermission(context.access, 'owner');
  await runtime.sync.pushNow();
  await assertMatchedProductsSent(context, preview);
  const summary = await runtime.callFunction('importProducts', {
    ...preview.input,
    storeId: context.storeId,
    importId,
  });
  // The import is committed, so a failed pull must not look like a failed
  // import. The sync loop retries it and reports.
  await runtime.sync.pullNow().catch(() => {});
  return summary;
}

/** Returns the active products as files that import back unchanged. */
export function exportCatalogue(
  context: StoreContext,
  language: Language,
): FilePart[] {
  assertPermission(context.access, 'owner');
  const products = searchProducts(context, '').map(product => ({
    product,
    stockQty: getStockLevel(context, product.id),
    costPrice: getAverageCost(context, product.id),
  }));
  if (products.length === 0) {
    throw new AppError('importNothingToExport', 'The store has no product');
  }
  return createCatalogueParts(products, {
    currency: getSettings(context).currency,
    language,
    day: getToday(context),
  });
}
