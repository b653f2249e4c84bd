import {createEmulatorServer} from '../../dev/backend/emulator-server';
import {createNodePhone} from '../../dev/node-phone/node-phone';
import {readFigures} from '../replay/figures';
import {DATA_SET_NAMES, openStoredPhone, readDataSet} from './data-sets';
import {restoreFirestore} from './firestore-dump';

describe.each(DATA_SET_NAMES)('Firestore data in %s', name => {
  const dataSet = readDataSet(name);
  const {expected} = dataSet;
  let newPhone;

  beforeEach(async () => {
    await restoreFirestore(dataSet.documents);
    newPhone = await createNodePhone(createEmulatorServer());
    await newPhone.signIn(expected.ownerEmail);
  });
  afterEach(() => newPhone.close());

  test('loads whole on a new phone', async () => {
    expect(await readFigures(newPhone.context)).toMatchObject(
      expected.sentFigures,
    );
    expect(newPhone.runtime.sync.listSetAsideRecords()).toEqual([]);
  });

  test("accepts the stored phone's unsent records", async () => {
    const storedPhone = await openStoredPhone(createEmulatorServer(), dataSet);
    await storedPhone.signIn(expected.ownerEmail);
    await storedPhone.push();
    const {pendingCount} = storedPhone.runtime.sync.getStatus();
    await storedPhone.close();
    await newPhone.pull();
    expect(pendingCount).toBe(0);
    expect(await readFigures(newPhone.context)).toMatchObject(expected.figures);
  });
});
