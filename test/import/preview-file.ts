import {
  createDraft,
  previewDraft,
} from '../../src/domain/import/import-preview';
import type {Currency} from '../../src/models/common.model';
import type {ImportOptions} from '../../src/models/import.model';
import {DEFAULT_PRODUCT, type Product} from '../../src/models/product.model';

type File = string | Uint8Array;

interface PreviewOptions extends Partial<ImportOptions> {
  currency?: Currency;
  catalogue?: Product[];
}

export function createProduct(fields: Partial<Product>): Product {
  return {...DEFAULT_PRODUCT, id: 'p1', rev: 1, name: 'Teh', ...fields};
}

export function readDraft(file: File, currency: Currency = 'IDR') {
  return createDraft(new Uint8Array(Buffer.from(file)), currency);
}

export async function previewFile(
  file: File,
  {currency, catalogue = [], ...options}: PreviewOptions = {},
) {
  const draft = await readDraft(file, currency);
  return previewDraft(
    {...draft, options: {...draft.options, ...options}},
    catalogue,
  );
}

export async function previewReadyFile(file: File, options?: PreviewOptions) {
  const preview = await previewFile(file, options);
  if (preview.status !== 'ready') {
    throw new Error(`Expected a ready preview, got ${JSON.stringify(preview)}`);
  }
  return preview;
}

export async function planFile(file: File, options?: PreviewOptions) {
  return (await previewReadyFile(file, options)).plan;
}

/** Returns each row's values, or its error codes. */
export async function readValues(file: File, options?: PreviewOptions) {
  return (await planFile(file, options)).map(({values, errors}) =>
    errors.length > 0 ? errors.map(({code}) => code) : values,
  );
}
