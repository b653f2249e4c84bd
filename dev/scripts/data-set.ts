import {randomUUID} from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import {join} from 'node:path';

/**
 * The emulators' saved data. The browser names its databases after `id`, and an
 * id is kept only across a stop whose export succeeded. After any other stop the
 * browser could hold records that the export lacks, so it starts empty.
 */
export interface DataSet {
  id: string;
  exportDirectory: string;
  /** Whether there is no saved sample shop to import. */
  isNew: boolean;
  markSeeded(): void;
  /** Call after the emulators have stopped. Returns whether they exported their data. */
  close(): boolean;
}

export function openDataSet(directory: string): DataSet {
  const exportDirectory = join(directory, 'export');
  const metadataPath = join(exportDirectory, 'firebase-export-metadata.json');
  const seededPath = join(directory, 'seeded');
  const idPath = join(directory, 'id');
  const getExportTime = () =>
    statSync(metadataPath, {throwIfNoEntry: false})?.mtimeMs;

  const isNew = !existsSync(seededPath) || !existsSync(metadataPath);
  if (isNew) {
    rmSync(directory, {recursive: true, force: true});
    mkdirSync(directory, {recursive: true});
  }
  const id = existsSync(idPath) ? readFileSync(idPath, 'utf8') : randomUUID();
  rmSync(idPath, {force: true});
  const previousExportTime = getExportTime();

  return {
    id,
    exportDirectory,
    isNew,
    markSeeded: () => writeFileSync(seededPath, ''),
    close() {
      const isExported = getExportTime() !== previousExportTime;
      if (isExported) {
        writeFileSync(idPath, id);
      }
      return isExported;
    },
  };
}
