import {COLLECTION_BY_KIND, COLLECTIONS} from '../models/collection.model';
import type {StoreRecord} from '../models/record.model';
import type {IngestRequest, StoreDatabase} from '../storage/store-database';
import {StoreView} from '../storage/store-view';
import {TABLES} from '../storage/tables';

/** No user id starts with an underscore. */
const FORMER_MEMBER_ID = '_formerMember';

function isSharedRecord({kind}: StoreRecord): boolean {
  return COLLECTIONS[COLLECTION_BY_KIND[kind]].audience === 'members';
}

/** A former member has no partition, but their shared records are still in their colleagues' figures. */
async function ingestAsFormerMember(
  database: StoreDatabase,
  request: IngestRequest,
): Promise<void> {
  const view = new StoreView(database, FORMER_MEMBER_ID);
  const isStoreOnPhone = view.getTable(TABLES.settings).size > 0;
  if (isStoreOnPhone) {
    await database.attachUser(
      FORMER_MEMBER_ID,
      {role: 'cashier', grants: []},
      database.engine.metadata.utcOffsetMinutes,
    );
    await view.ingest(request);
  }
}

/** Retracts and adds records of `userId`, whether or not they still have a partition. */
export function ingestOwnRecords(
  database: StoreDatabase,
  userId: string,
  retractions: readonly StoreRecord[],
  records: readonly StoreRecord[],
): Promise<void> {
  return database.listUserIds().includes(userId)
    ? database.ingest(userId, {retractions, records})
    : ingestAsFormerMember(database, {
        retractions: retractions.filter(isSharedRecord),
        records: records.filter(isSharedRecord),
      });
}
