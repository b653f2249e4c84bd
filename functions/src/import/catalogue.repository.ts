import {
  Timestamp,
  type QuerySnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import {gunzipSync, gzipSync} from 'node:zlib';
import {mergePatches, type Patch} from '../../../src/domain/patch';
import {validateRecord} from '../../../src/domain/record-validation';
import {SETTLE_DELAY_MS} from '../../../src/models/pack.model';
import {
  DEFAULT_PRODUCT,
  type Product,
  type ProductFields,
} from '../../../src/models/product.model';
import {decodeRecord} from '../../../src/models/record-document';
import {groupBy} from '../../../src/utils/collections';
import {firestore, getCollection} from '../firebase';
import {getRecordCollection} from '../records';
import {compactPatches} from './compact-patches';

/** Below Firestore's limit of 1 MiB a document. */
const CACHE_PAGE_BYTES = 1_000_000;
const QUERY_PAGE_SIZE = 2000;

interface StoreKey {
  storeId: string;
  utcOffsetMinutes: number;
}

/** The product patches with a `syncedAt` up to `settledThrough`, compacted. */
export interface CatalogueCache {
  settledThrough: number;
  patches: Patch<ProductFields>[];
}

function getCacheCollection(storeId: string) {
  return getCollection<{pageCount: number; bytes: Buffer}>(
    `stores/${storeId}/importCache`,
  );
}

async function readCache(storeId: string): Promise<CatalogueCache> {
  const {docs} = await getCacheCollection(storeId).get();
  const pages = docs
    .sort((a, b) => Number(a.id) - Number(b.id))
    .map(snapshot => snapshot.data());
  if (!pages[0]) {
    return {settledThrough: 0, patches: []};
  }
  // Pages past `pageCount` are left over from a larger cache.
  const chunks = pages.slice(0, pages[0].pageCount).map(page => page.bytes);
  return JSON.parse(gunzipSync(Buffer.concat(chunks)).toString());
}

async function writeCache(storeId: string, cache: CatalogueCache) {
  const bytes = gzipSync(JSON.stringify(cache));
  const pageCount = Math.ceil(bytes.length / CACHE_PAGE_BYTES);
  const batch = firestore.batch();
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    const start = pageIndex * CACHE_PAGE_BYTES;
    batch.set(getCacheCollection(storeId).doc(String(pageIndex)), {
      pageCount,
      bytes: bytes.subarray(start, start + CACHE_PAGE_BYTES),
    });
  }
  await batch.commit();
}

function queryPatchesAfter(storeId: string, syncedAt: number) {
  return getRecordCollection(storeId, 'products')
    .where('syncedAt', '>', Timestamp.fromMillis(syncedAt))
    .orderBy('syncedAt');
}

/** Leaves out the documents that phones set aside as invalid. */
function listValidPatches({docs}: QuerySnapshot, utcOffsetMinutes: number) {
  return docs.flatMap(snapshot => {
    const result = validateRecord(
      decodeRecord(snapshot.data()),
      utcOffsetMinutes,
    );
    return result.status === 'valid' && result.record.kind === 'product'
      ? [result.record]
      : [];
  });
}

/** Folds newly settled patches into the cache, so that no later import reads them again. */
export async function refreshCatalogueCache({
  storeId,
  utcOffsetMinutes,
}: StoreKey): Promise<CatalogueCache> {
  const cache = await readCache(storeId);
  const settledThrough = Date.now() - SETTLE_DELAY_MS;
  const query = queryPatchesAfter(storeId, cache.settledThrough)
    .where('syncedAt', '<=', Timestamp.fromMillis(settledThrough))
    .limit(QUERY_PAGE_SIZE);
  let page = await query.get();
  if (page.empty) {
    return cache;
  }
  let {patches} = cache;
  while (!page.empty) {
    patches = compactPatches(
      patches.concat(listValidPatches(page, utcOffsetMinutes)),
    );
    page = await query.startAfter(page.docs.at(-1)).get();
  }
  await writeCache(storeId, {settledThrough, patches});
  return {settledThrough, patches};
}

/** Returns every product, archived ones included, as of `transaction`. */
export async function readCatalogue(
  {storeId, utcOffsetMinutes}: StoreKey,
  cache: CatalogueCache,
  transaction: Transaction,
): Promise<Product[]> {
  const tail = await transaction.get(
    queryPatchesAfter(storeId, cache.settledThrough),
  );
  const patchesByProductId = groupBy(
    cache.patches.concat(listValidPatches(tail, utcOffsetMinutes)),
    patch => patch.recordId,
  );
  return Array.from(patchesByProductId.values(), patches =>
    mergePatches(DEFAULT_PRODUCT, patches),
  );
}
