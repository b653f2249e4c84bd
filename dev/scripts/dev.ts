// Usage: npm run dev [-- --lan]
import {join} from 'node:path';
import {parseArgs} from 'node:util';
import {
  EMULATOR_HOST,
  getEmulatorPorts,
  getProjectId,
  getWebPort,
} from '../../test/emulator/config';
import {startEmulators} from '../../test/emulator/emulators';
import {
  assertPortsFree,
  assertPrerequisites,
} from '../../test/emulator/preflight';
import {ROOT_DIRECTORY} from '../../test/emulator/project-directory';
import {createEmulatorServer} from '../backend/emulator-server';
import {SAMPLE_LOGINS} from '../sample-shop/logins';
import {seedSampleShop} from '../sample-shop/seed-sample-shop';
import {openDataSet} from './data-set';
import {startWebServer} from './web-server';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

// The handlers stay, so that a repeated signal cannot cut the export short.
function waitForStopSignal(): Promise<unknown> {
  return new Promise(resolve => {
    STOP_SIGNALS.forEach(signal => process.on(signal, resolve));
  });
}

function printInstructions(isOnLan: boolean): void {
  const {owner, cashier} = SAMPLE_LOGINS;
  console.log(
    `\nLacinota is running at http://${EMULATOR_HOST}:${getWebPort()}\n`,
  );
  console.log(
    `Sign in as ${owner.email}, ${cashier.email} or any new address.`,
  );
  console.log(
    'The code appears beside the phone. Ctrl-C saves the data and stops.',
  );
  if (isOnLan) {
    console.log(
      'With --lan, anyone on this network can read and change the data.',
    );
  }
}

async function runDev(): Promise<void> {
  const {lan} = parseArgs({
    options: {lan: {type: 'boolean', default: false}},
  }).values;
  assertPrerequisites();
  await assertPortsFree({web: getWebPort(), ...getEmulatorPorts()});

  const dataSet = openDataSet(
    join(ROOT_DIRECTORY, '.dev-data', getProjectId()),
  );
  // First, so that a tab left open reloads with this data set's id before it
  // can reach the emulators.
  const webServer = await startWebServer(dataSet.id);

  console.log('Starting the Firebase emulators...');
  const emulators = await startEmulators({
    host: lan ? '0.0.0.0' : EMULATOR_HOST,
    importDirectory: dataSet.isNew ? undefined : dataSet.exportDirectory,
    exportDirectory: dataSet.exportDirectory,
  });
  if (dataSet.isNew) {
    console.log('Creating the sample shop...');
    await seedSampleShop(createEmulatorServer());
    dataSet.markSeeded();
  }
  printInstructions(lan);

  const hasCrashed = await Promise.race([
    waitForStopSignal().then(() => false),
    emulators.exited.then(() => true),
  ]);
  if (hasCrashed) {
    throw new Error(
      `The Firebase emulators stopped. See ${emulators.logPath}.`,
    );
  }

  console.log('\nSaving the data...');
  await webServer.stop();
  await emulators.stop();
  if (!dataSet.close()) {
    throw new Error(`The data was not saved. See ${emulators.logPath}.`);
  }
}

// Exiting also stops the emulators, through their supervisor.
runDev().then(
  () => process.exit(0),
  (error: Error) => {
    console.error(error.message);
    process.exit(1);
  },
);
