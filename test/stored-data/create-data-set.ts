// Saves a data set in the current format, to be committed with a release that changes it:
//   npx tsx test/emulator/run-with-emulators.ts npx tsx test/stored-data/create-data-set.ts
import {mkdirSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {Timestamp} from 'firebase-admin/firestore';
import {createEmulatorServer} from '../../dev/backend/emulator-server';
import {createShop} from '../../dev/node-phone/shop';
import {createSeededRandom} from '../../dev/seeded-random';
import {GRANTS} from '../../src/models/access.model';
import {FORMAT_VERSION} from '../../src/models/common.model';
import {RECORD_SCHEMAS} from '../../src/models/record.model';
import {saveCashBook} from '../../src/services/cash-book.service';
import {recordCashEntry} from '../../src/services/cash-entry.service';
import {savePaymentMethod} from '../../src/services/payment-method.service';
import {createProduct} from '../../src/services/product.service';
import {DERIVED_VERSION} from '../../src/storage/store-metadata';
import {getAdminFirestore} from '../emulator/admin';
import {readFigures} from '../replay/figures';
import {performRandomAction} from '../replay/random-actions';
import {readOutboxRecords} from '../support/local-shop';
import {dumpFirestore} from './firestore-dump';

const START_TIME = Date.parse('2026-12-28T09:00:00+07:00');
const ACTION_INTERVAL_MS = 30 * 60_000;
/** The start and end markers of a JPEG. */
const PHOTO = '/9j/2Q==';

async function recordUncommonKinds(context, name) {
  await savePaymentMethod(context, {
    name,
    cashBookId: await saveCashBook(context, {name}),
  });
  await createProduct(context, {name, sellPrice: 5000, photo: PHOTO});
  await recordCashEntry(context, {
    type: 'expense',
    category: 'Power',
    cashBookId: 'cash',
    amount: 25_000,
    photos: [PHOTO],
  });
}

/** The phones trade apart from one another, in rounds, until every kind of record exists. */
async function recordEveryKind(shop, performActions) {
  const missingKinds = new Set(Object.keys(RECORD_SCHEMAS));
  await recordUncommonKinds(shop.owner.context, 'Sent');
  while (missingKinds.size > 0) {
    for (const {context} of shop.phones) {
      await performActions(context);
      (await readOutboxRecords(context)).forEach(({kind}) =>
        missingKinds.delete(kind),
      );
    }
    await shop.syncAll();
  }
}

/** Only settled records are packed, so the sales are back-dated first. */
async function packSales({storeId, owner}) {
  const sales = await getAdminFirestore()
    .collection(`stores/${storeId}/sales`)
    .listDocuments();
  await Promise.all(
    sales.map(sale =>
      sale.update({syncedAt: Timestamp.fromMillis(START_TIME)}),
    ),
  );
  await owner.runtime.callFunction('buildPacks', {
    storeId,
    collections: ['sales'],
  });
}

function formatRows(rows) {
  return `[\n${rows.map(row => JSON.stringify(row)).join(',\n')}\n]\n`;
}

async function createDataSet() {
  const random = createSeededRandom(Number(process.env.DATA_SET_SEED ?? 1));
  let time = START_TIME;
  const performActions = async context => {
    for (let index = 0; index < 10; index++) {
      time += ACTION_INTERVAL_MS;
      await performRandomAction(context, random);
    }
  };
  const shop = await createShop(createEmulatorServer(), {
    phone: {now: () => time},
  });
  await shop.addOwnerPhone();
  await shop.addCashierPhone({grants: GRANTS});
  await recordEveryKind(shop, performActions);
  await packSales(shop);

  const {context, controls, devices} = shop.owner;
  const sentFigures = await readFigures(context);
  await recordUncommonKinds(context, 'Unsent');
  await performActions(context);
  const unsentRecords = await readOutboxRecords(context);
  const photos = await Promise.all(
    unsentRecords.map(async ({id}) => [
      id,
      await devices.photoFiles.readPhoto(id),
    ]),
  );
  const expected = {
    ownerEmail: shop.ownerEmail,
    unsentIds: unsentRecords.map(({id}) => id),
    sentFigures,
    figures: await readFigures(context),
  };

  const directory = join(
    __dirname,
    'fixtures',
    `format-${FORMAT_VERSION}-derived-${DERIVED_VERSION}`,
  );
  // Throws if the data set exists.
  mkdirSync(directory);
  writeFileSync(
    join(directory, 'phone-storage.json'),
    formatRows([...controls.storage.entries]),
  );
  writeFileSync(
    join(directory, 'phone-photos.json'),
    formatRows(photos.filter(([, jpeg]) => jpeg)),
  );
  writeFileSync(
    join(directory, 'firestore.json'),
    formatRows(await dumpFirestore()),
  );
  writeFileSync(
    join(directory, 'expected.json'),
    `${JSON.stringify(expected)}\n`,
  );
  await shop.close();
}

createDataSet();
