import {createMemoryServer} from '../../dev/backend/memory-server';
import {FORMAT_VERSION} from '../../src/models/common.model';
import {RECORD_SCHEMAS} from '../../src/models/record.model';
import {readFigures} from '../replay/figures';
import {readOutboxRecords} from '../support/local-shop';
import {DATA_SET_NAMES, openStoredPhone, readDataSet} from './data-sets';

test("the current format's data set holds every kind of record", () => {
  const kinds = readDataSet(`format-${FORMAT_VERSION}`).documents.flatMap(
    ([, {kind}]) => kind ?? [],
  );
  expect(new Set(kinds)).toEqual(new Set(Object.keys(RECORD_SCHEMAS)));
});

describe.each(DATA_SET_NAMES)('a phone stored in %s', name => {
  const dataSet = readDataSet(name);
  let phone;

  beforeEach(async () => {
    phone = await openStoredPhone(createMemoryServer(), dataSet);
  });
  afterEach(() => phone.close());

  test('opens without a server and shows the same figures', async () => {
    expect(await readFigures(phone.context)).toMatchObject(
      dataSet.expected.figures,
    );
  });

  test('keeps its unsent records', async () => {
    expect((await readOutboxRecords(phone.context)).map(({id}) => id)).toEqual(
      dataSet.expected.unsentIds,
    );
  });

  test('rebuilds the same figures from its records', async () => {
    await phone.context.view.database.rebuild();
    expect(await readFigures(phone.context)).toMatchObject(
      dataSet.expected.figures,
    );
  });
});
