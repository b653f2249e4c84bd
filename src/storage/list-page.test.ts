import {createRandomHistory} from '../../test/replay/random-history';
import {getPositionKey} from '../domain/position';
import {groupBy} from '../utils/collections';
import {createDefaultCodec} from './codecs/row.codec';
import {ListPage} from './list-page';
import {STOCK_LEDGER} from './lists';
import {Postings} from './postings';
import {getGroupPosition, getTopic, GROUPS} from './record-groups';

function storeAndReadRows(layout, rows) {
  const page = ListPage.parse(null, layout);
  rows.forEach((row, index) => page.insertRow(index, row));
  const storedPage = ListPage.parse(page.serialize(), layout);
  return rows.map((_, index) => storedPage.getRow(index));
}

function listGroups(records) {
  const groups = groupBy(records, record =>
    getPositionKey(getGroupPosition(record)),
  );
  return [...groups.values()].map(groupRecords => ({
    ...getGroupPosition(groupRecords[0]),
    records: groupRecords,
  }));
}

describe.each([1, 2, 3])('a page of random history %i', seed => {
  let history;
  let groupsByTopic;

  beforeAll(async () => {
    history = await createRandomHistory(seed, 200);
    groupsByTopic = [...groupBy(history.records, getTopic)].map(
      ([topic, records]) => [topic, listGroups(records)],
    );
  });

  test('returns every record unchanged', () => {
    for (const [topic, groups] of groupsByTopic) {
      expect(storeAndReadRows(GROUPS[topic], groups)).toEqual(groups);
    }
  });

  test('keeps fields of a sale that its codec does not name', () => {
    const sale = history.records.find(
      record => record.kind === 'sale' && record.payments.length > 0,
    );
    const addField = object => ({...object, laterField: [1]});
    const groups = listGroups([
      {
        ...addField(sale),
        store: addField(sale.store),
        lines: sale.lines.map(addField),
        payments: sale.payments.map(addField),
      },
    ]);
    expect(storeAndReadRows(GROUPS.sales, groups)).toEqual(groups);
  });

  test('returns every posted row unchanged', () => {
    const postings = new Postings(history.owner.utcOffsetMinutes);
    for (const [topic, groups] of groupsByTopic) {
      groups.forEach(({records}) => GROUPS[topic].project(records, postings));
    }
    for (const [list, changesByKey] of postings.listChanges) {
      const rows = [...changesByKey.values()].flatMap(({added}) => added);
      expect(storeAndReadRows(list, rows)).toEqual(rows);
    }
  });
});

test('a ledger entry keeps a change that differs from its quantity', () => {
  const rows = [
    {
      at: 5,
      id: 'a',
      type: 'count',
      employeeId: 'owner',
      qty: 7000,
      qtyChange: -500,
      balanceAfter: 7000,
    },
  ];
  expect(storeAndReadRows(STOCK_LEDGER, rows)).toEqual(rows);
});

test('a page whose one row is replaced 1,000 times does not grow', () => {
  const layout = {capacity: 10, codec: createDefaultCodec()};
  const firstPage = ListPage.parse(null, layout);
  firstPage.insertRow(0, {at: 1, id: 'a', owed: 1000});
  const firstText = firstPage.serialize();
  let text = firstText;
  for (let owed = 1001; owed <= 2000; owed++) {
    const page = ListPage.parse(text, layout);
    page.replaceRow(0, {at: 1, id: 'a', owed});
    text = page.serialize();
  }
  expect(text.length).toBeLessThan(2 * firstText.length);
});
