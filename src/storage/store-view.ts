import type {DayRange, Position} from '../models/common.model';
import {splitIntoChunks, type Lookup} from '../utils/collections';
import {readJson} from './bulk-operations';
import type {
  ListDefinition,
  Scope,
  TableDefinition,
  TotalsDefinition,
} from './definitions';
import type {LazyTable} from './lazy-table';
import {MAX_POSITION} from './paged-list';
import {readMergedPage, type Page, type PageQuery} from './read-page';
import {
  readTotals,
  type TotalsQuery,
  type TotalsRequest,
  type TotalsResult,
} from './read-totals';
import type {GroupDefinition, RecordGroup, Topic} from './record-groups';
import type {IngestRequest, StoreDatabase} from './store-database';
import type {IndexDefinition, TableCache, TableIndex} from './table-cache';
import {Transaction} from './transaction';

/** Bounds the pages that `findLatestRows` holds in memory. */
const LOOKUP_BATCH_SIZE = 250;

export interface ListQuery<Row> extends PageQuery<Row> {
  /** The lists of a family to merge, such as one product's ledger or several books. */
  listKeys?: readonly string[];
}

type TotalsResults<Columns extends readonly string[]> = {
  [Index in keyof Columns]: TotalsResult<Columns[Index]>;
};

/** One person's access to a store's database: the shared partition and their own. */
export class StoreView {
  private readonly tables: Record<Scope, TableCache>;

  constructor(
    readonly database: StoreDatabase,
    private readonly userId: string,
    /**
     * Folds what this phone has committed but not yet folded. Asynchronous reads
     * call it themselves; call it before `getTable` where the last sale must count.
     */
    readonly flush: () => Promise<void> = async () => {},
  ) {
    const {engine} = database;
    this.tables = {
      shared: engine.getTables(engine.shared),
      private: engine.getTables(engine.getPartition('private', userId)),
    };
  }

  /** The map is updated in place; a changed row is a new object. */
  getTable<Value>(table: TableDefinition<Value>): ReadonlyMap<string, Value> {
    return this.tables[table.scope].getRows(table);
  }

  /** Like `getTable` for reads by key, which need not parse the whole table. */
  getTableLookup<Value>(table: TableDefinition<Value>): Lookup<Value> {
    return this.tables[table.scope].getTable(table).getLookup();
  }

  /** For a table that is parsed in steps, or read before it is parsed. */
  getLazyTable<Value>(table: TableDefinition<Value>): LazyTable<Value> {
    return this.tables[table.scope].getTable(table);
  }

  /** Builds the index at its first use, and keeps it current as its table changes. */
  getIndex<Value, Index extends TableIndex<Value>>(
    definition: IndexDefinition<Value, Index>,
  ): Index {
    return this.tables[definition.table.scope].getIndex(definition);
  }

  /** Memoizes `compute`, which must be a module-level function, until `table` changes. */
  deriveFromTable<Value, Result>(
    table: TableDefinition<Value>,
    compute: (rows: ReadonlyMap<string, Value>) => Result,
  ): Result {
    return this.tables[table.scope].derive(table, compute);
  }

  /** Covers every day that has totals; undefined in a store with none. */
  getPostedDays(): DayRange | undefined {
    return this.database.engine.metadata.postedDays ?? undefined;
  }

  readPage<Row extends Position>(
    list: ListDefinition<Row>,
    query: ListQuery<Row> = {},
  ): Promise<Page<Row>> {
    const {engine} = this.database;
    return this.read(async () => {
      const transaction = new Transaction(engine.storage);
      const lists = this.openLists(transaction, list, query);
      await transaction.preload(lists.map(({key}) => key));
      return readMergedPage(lists, query, engine.metadata.utcOffsetMinutes);
    });
  }

  /** Like `readPage` for each of `queries`, but the head pages are read together. */
  readManyPages<Row extends Position>(
    list: ListDefinition<Row>,
    queries: readonly ListQuery<Row>[],
  ): Promise<Page<Row>[]> {
    const {engine} = this.database;
    return this.read(async () => {
      const transaction = new Transaction(engine.storage);
      const scans = queries.map(query => ({
        query,
        lists: this.openLists(transaction, list, query),
      }));
      await transaction.preload(
        scans.flatMap(({lists}) => lists.map(({key}) => key)),
      );
      const pages: Page<Row>[] = [];
      for (const {query, lists} of scans) {
        pages.push(
          await readMergedPage(lists, query, engine.metadata.utcOffsetMinutes),
        );
        await transaction.yieldIfBusy();
      }
      return pages;
    });
  }

  /**
   * Returns, for each lookup, the newest row of that list at or before `from` that
   * passes `filter`. `list` must have one scope. The head pages are read together.
   */
  findLatestRows<Row extends Position>(
    list: ListDefinition<Row>,
    lookups: readonly {listKey: string; from?: Position}[],
    filter: (row: Row) => boolean = () => true,
  ): Promise<(Row | undefined)[]> {
    const {engine} = this.database;
    const [scope = 'shared'] = list.scopes;
    return this.read(async () => {
      const partition = engine.getPartition(scope, this.userId);
      const rows: (Row | undefined)[] = [];
      for (const chunk of splitIntoChunks(lookups, LOOKUP_BATCH_SIZE)) {
        const transaction = new Transaction(engine.storage);
        const scans = chunk.map(({listKey, from = MAX_POSITION}) => ({
          pagedList: partition.openList(transaction, list, listKey),
          from,
        }));
        await transaction.preload(scans.map(({pagedList}) => pagedList.key));
        for (const {pagedList, from} of scans) {
          let match: Row | undefined;
          await pagedList.scan(from, 'newestFirst', row => {
            match = filter(row) ? row : undefined;
            return match === undefined;
          });
          rows.push(match);
          await transaction.yieldIfBusy();
        }
      }
      return rows;
    });
  }

  /** Returns the records of the group at each of `positions`; none where there is no group. */
  readGroups<GroupRecord>(
    definition: GroupDefinition<GroupRecord>,
    positions: readonly Position[],
  ): Promise<GroupRecord[][]> {
    return this.read(async () => {
      const groups = await this.openGroups(definition).findRows(positions);
      return groups.map(group => group?.records ?? []);
    });
  }

  /** Returns the groups at each of `times`, in that order; those of one time newest first. */
  readGroupsAt<GroupRecord>(
    definition: GroupDefinition<GroupRecord>,
    times: readonly number[],
  ): Promise<RecordGroup<GroupRecord>[]> {
    return this.read(async () => {
      const list = this.openGroups(definition);
      const groups: RecordGroup<GroupRecord>[] = [];
      for (const at of times) {
        groups.push(...(await list.readFrom({at, id: ''}, at)).reverse());
      }
      return groups;
    });
  }

  async readTotals<Column extends string>(
    totals: TotalsDefinition<Column>,
    query: TotalsQuery = {},
  ): Promise<TotalsResult<Column>> {
    const [result] = await this.readManyTotals([{...query, totals}]);
    return result;
  }

  /** Reads several totals in one storage call. */
  readManyTotals<const Columns extends readonly string[]>(requests: {
    [Index in keyof Columns]: TotalsRequest<Columns[Index]>;
  }) {
    return this.read(() =>
      readTotals(this.database.engine, this.userId, requests),
    ) as Promise<TotalsResults<Columns>>;
  }

  /** Like `readManyTotals`, for one query. Of daily totals, only `sumRows` is meaningful. */
  readSummary<const Columns extends readonly string[]>(
    definitions: {[Index in keyof Columns]: TotalsDefinition<Columns[Index]>},
    {range, employeeId}: TotalsQuery = {},
  ) {
    return this.readManyTotals(
      definitions.map(totals => ({totals, range, employeeId, isSummary: true})),
    ) as Promise<TotalsResults<Columns>>;
  }

  readState<Value>(scope: Scope, name: string): Promise<Value | undefined> {
    const {engine} = this.database;
    return this.database.read(() =>
      readJson<Value>(
        engine.storage,
        engine.getPartition(scope, this.userId).getStateKey(name),
      ),
    );
  }

  ingest(request: IngestRequest): Promise<void> {
    return this.database.ingest(this.userId, request);
  }

  subscribe(listener: (changedTopics: ReadonlySet<Topic>) => void): () => void {
    return this.database.changes.subscribe(listener);
  }

  private openLists<Row extends Position>(
    transaction: Transaction,
    list: ListDefinition<Row>,
    {listKeys}: ListQuery<Row>,
  ) {
    const {engine} = this.database;
    return list.scopes.flatMap(scope =>
      (listKeys ?? [undefined]).map(listKey =>
        engine
          .getPartition(scope, this.userId)
          .openList(transaction, list, listKey),
      ),
    );
  }

  private openGroups<GroupRecord>(definition: GroupDefinition<GroupRecord>) {
    const {engine} = this.database;
    return engine
      .getPartition(definition.scope, this.userId)
      .openList(new Transaction(engine.storage), definition);
  }

  private async read<Result>(task: () => Promise<Result>): Promise<Result> {
    await this.flush();
    return this.database.read(task);
  }
}
