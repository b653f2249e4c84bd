import {createFirebaseBackend} from '../../src/sync/firebase/firebase-backend';
import {getLastCode} from '../../test/emulator/client';
import {getEmulatorAppSettings} from '../../test/emulator/config';
import type {TestServer} from './test-server';

/** Connects through the shipped Firebase backend. The emulators must be running. */
export function createEmulatorServer(): TestServer {
  return {
    createBackend: authStorage =>
      createFirebaseBackend(getEmulatorAppSettings(), authStorage),
    getSignInCode: getLastCode,
  };
}
