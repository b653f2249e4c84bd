import {
  planImport,
  summarizePlan,
} from '../../../src/domain/import/import-plan';
import {createImportRecords} from '../../../src/domain/import/import-records';
import type {
  ImportProductsRequest,
  ImportSummary,
} from '../../../src/models/import.model';
import type {Caller} from '../auth/caller';
import {firestore, getCollection} from '../firebase';
import {requireOwner} from '../members/member-access';
import {createEnvelope, getRecordRef, toRecordDocument} from '../records';
import {getStore} from '../stores/store.repository';
import {readCatalogue, refreshCatalogueCache} from './catalogue.repository';

/** Proof that an import was written, with the reply to give a retry. */
interface CompletedImport {
  ownerId: string;
  /** One string, because Firestore would index each row error as a field. */
  summaryJson: string;
}

export async function importProducts(
  {storeId, importId, ...input}: ImportProductsRequest,
  caller: Caller,
): Promise<ImportSummary> {
  const member = await requireOwner(storeId, caller.uid);
  const {utcOffsetMinutes} = await getStore(storeId);
  const storeKey = {storeId, utcOffsetMinutes};
  const cache = await refreshCatalogueCache(storeKey);
  const importRef = getCollection<CompletedImport>(
    `stores/${storeId}/imports`,
  ).doc(importId);

  return firestore.runTransaction(async transaction => {
    const completedImport = (await transaction.get(importRef)).data();
    if (completedImport) {
      return JSON.parse(completedImport.summaryJson);
    }
    const catalogue = await readCatalogue(storeKey, cache, transaction);
    const plan = planImport(input, catalogue);
    const envelope = createEnvelope(member, utcOffsetMinutes);
    for (const record of createImportRecords(plan, importId, envelope)) {
      transaction.create(
        getRecordRef(storeId, record),
        toRecordDocument(record, caller.uid),
      );
    }
    const summary = summarizePlan(plan);
    transaction.create(importRef, {
      ownerId: caller.uid,
      summaryJson: JSON.stringify(summary),
    });
    return summary;
  });
}
