import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {openDataSet, type DataSet} from './data-set';

let directory: string;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'data-set-'));
});

afterEach(() => rmSync(directory, {recursive: true}));

function writeExport({exportDirectory}: DataSet): void {
  mkdirSync(exportDirectory);
  writeFileSync(join(exportDirectory, 'firebase-export-metadata.json'), '{}');
}

function createSavedDataSet(): DataSet {
  const dataSet = openDataSet(directory);
  dataSet.markSeeded();
  writeExport(dataSet);
  dataSet.close();
  return dataSet;
}

test('a clean stop keeps the data and the id', () => {
  const {id} = createSavedDataSet();
  expect(openDataSet(directory)).toMatchObject({id, isNew: false});
});

test('a kill keeps the last export and changes the id', () => {
  const {id} = createSavedDataSet();
  openDataSet(directory);

  const dataSet = openDataSet(directory);
  expect(dataSet.isNew).toBe(false);
  expect(dataSet.id).not.toBe(id);
});

test('a failed export changes the id', () => {
  const {id} = createSavedDataSet();
  expect(openDataSet(directory).close()).toBe(false);
  expect(openDataSet(directory).id).not.toBe(id);
});

test('a stop during seeding discards the data', () => {
  const dataSet = openDataSet(directory);
  writeExport(dataSet);
  dataSet.close();
  expect(openDataSet(directory).isNew).toBe(true);
});
