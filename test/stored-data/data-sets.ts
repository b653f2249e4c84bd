import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {createNodePhone} from '../../dev/node-phone/node-phone';
import {createMemoryStorage} from '../../dev/stand-ins/memory-storage';

const FIXTURE_DIRECTORY = join(__dirname, 'fixtures');

/** One per released format. A data set is never edited: later releases must open it as it is. */
export const DATA_SET_NAMES = readdirSync(FIXTURE_DIRECTORY);

export function readDataSet(name) {
  const readFile = fileName =>
    JSON.parse(
      readFileSync(join(FIXTURE_DIRECTORY, name, `${fileName}.json`), 'utf8'),
    );
  return {
    storageEntries: readFile('phone-storage'),
    photos: readFile('phone-photos'),
    documents: readFile('firestore'),
    expected: readFile('expected'),
  };
}

export async function openStoredPhone(server, {storageEntries, photos}) {
  const phone = await createNodePhone(server, {
    storage: createMemoryStorage(storageEntries),
  });
  await Promise.all(
    photos.map(([photoId, jpeg]) =>
      phone.devices.photoFiles.savePhoto(photoId, jpeg),
    ),
  );
  return phone;
}
