// The emulator answers a query whether or not it has an index, so these tests
// compare firestore.indexes.json with the queries instead.
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {fieldOverrides, indexes} from '../../firestore.indexes.json';
import {COLLECTIONS} from '../../src/models/collection.model';

const COLLECTION_NAMES = Object.keys(COLLECTIONS);
const PULLED_COLLECTIONS = COLLECTION_NAMES.filter(
  name => COLLECTIONS[name].phase !== 'onDemand',
);

function listQueriedFields(directory: string): string[] {
  const path = join(__dirname, '../..', directory);
  return readdirSync(path, {recursive: true})
    .filter(file => /(?<!\.test)\.ts$/.test(file))
    .flatMap(file => [
      ...readFileSync(join(path, file), 'utf8').matchAll(
        /\b(?:where|orderBy)\(\s*'([\w.]+)'/g,
      ),
    ])
    .map(([, field]) => field);
}

test.each(COLLECTION_NAMES)(
  '%s indexes no field by default',
  collectionGroup => {
    expect(fieldOverrides).toContainEqual({
      collectionGroup,
      fieldPath: '*',
      indexes: [],
    });
  },
);

test.each(PULLED_COLLECTIONS)(
  '%s can be pulled in syncedAt order',
  collectionGroup => {
    expect(fieldOverrides).toContainEqual({
      collectionGroup,
      fieldPath: 'syncedAt',
      indexes: [{order: 'ASCENDING', queryScope: 'COLLECTION'}],
    });
  },
);

test.each(
  PULLED_COLLECTIONS.filter(name => COLLECTIONS[name].audience === 'subject'),
)('%s can be pulled for one employee', collectionGroup => {
  expect(indexes).toContainEqual({
    collectionGroup,
    queryScope: 'COLLECTION',
    fields: [
      {fieldPath: 'subjectId', order: 'ASCENDING'},
      {fieldPath: 'syncedAt', order: 'ASCENDING'},
    ],
  });
});

test.each(['src/sync', 'functions/src'])(
  'every field that %s filters or orders by is in an index',
  directory => {
    const indexedFields = [
      ...fieldOverrides.filter(override => override.indexes.length > 0),
      ...indexes.flatMap(index => index.fields),
    ].map(({fieldPath}) => fieldPath);
    const queriedFields = listQueriedFields(directory);

    expect(queriedFields).toContain('syncedAt');
    expect(
      queriedFields.filter(field => !indexedFields.includes(field)),
    ).toEqual([]);
  },
);
