import type {KeyValueStorage} from '../../src/devices/key-value-storage';
import {createAppRuntime} from '../../src/services/session/app-runtime';
import type {AppRuntime} from '../../src/services/session/session.types';
import type {StoreContext} from '../../src/services/store-context';
import {PHONE_SYSTEM, type System} from '../../src/sync/system';
import type {TestServer} from '../backend/test-server';
import {createMemoryDevices} from '../stand-ins/memory-devices';
import {createPhoneNetwork} from './phone-network';

/** The PIN of every cashier on a shared headless phone. */
export const NODE_PHONE_PIN = '2580';

export interface NodePhoneOptions {
  /** Replaces the in-memory storage behind `controls.storage`. */
  storage?: KeyValueStorage;
  /** The final time of each new record; no server corrects it. */
  now?: () => number;
  /** Runs timers and listeners as a real phone does. By default it syncs only when told to. */
  autoSync?: boolean;
  system?: Partial<System>;
}

export type NodePhone = Awaited<ReturnType<typeof createNodePhone>>;

/** Keeps the tasks of a killed process from touching the next one's storage. */
function guardStorage(
  storage: KeyValueStorage,
  isAlive: () => boolean,
): KeyValueStorage {
  const runIfAlive = <Result>(operation: () => Promise<Result>) =>
    isAlive()
      ? operation()
      : Promise.reject(new Error('The process was killed'));
  return {
    getMany: keys => runIfAlive(() => storage.getMany(keys)),
    setMany: entries => runIfAlive(() => storage.setMany(entries)),
    removeMany: keys => runIfAlive(() => storage.removeMany(keys)),
    getAllKeys: () => runIfAlive(() => storage.getAllKeys()),
  };
}

/** A started, signed-out app without screens: the real services, storage and sync. */
export async function createNodePhone(
  server: TestServer,
  options: NodePhoneOptions = {},
) {
  const {now, autoSync = false} = options;
  const {devices, controls} = createMemoryDevices();
  const network = createPhoneNetwork(
    server.createBackend(devices.authStorage),
    {
      isOnline: devices.connectivity.isOnline,
      hasListeners: autoSync,
    },
  );
  const system: System = {
    ...PHONE_SYSTEM,
    ...(!autoSync && {setTimer: () => () => {}}),
    ...options.system,
  };

  function createProcess(): AppRuntime {
    const isAlive = () => runtime === newRuntime;
    const newRuntime = createAppRuntime({
      devices: {
        ...devices,
        storage: guardStorage(options.storage ?? devices.storage, isAlive),
        crashReporter: {
          ...devices.crashReporter,
          reportError(error, source) {
            if (isAlive() && !controls.storage.isKilled()) {
              devices.crashReporter.reportError(error, source);
            }
          },
        },
      },
      backend: network.backend,
      system,
      recordClock: now && {now, createRecordTime: now},
    });
    return newRuntime;
  }

  /** Gives the active cashier the PIN that they need before someone else takes over. */
  async function ensurePin() {
    const {activeAccount} = runtime.getSnapshot();
    if (activeAccount && !activeAccount.isOwner && !activeAccount.hasPin) {
      await runtime.setPin(NODE_PHONE_PIN);
    }
  }

  let runtime = createProcess();
  await runtime.start();

  return {
    devices,
    controls,
    network,
    /** Replaced by `restart`. */
    get runtime(): AppRuntime {
      return runtime;
    },
    /** The active person in the active store. */
    get context(): StoreContext {
      const context = runtime.getSnapshot().activeStore?.context;
      if (!context) {
        throw new Error('The phone has no store with a loaded catalogue');
      }
      return context;
    },
    isOnline: devices.connectivity.isOnline,
    setOnline: controls.connectivity.setOnline,
    /** Resolves when the person's store, if they have one, is loaded in full. */
    async signIn(email: string) {
      await ensurePin();
      await runtime.requestCode(email, 'en');
      await runtime.verifyCode(email, await server.getSignInCode(email));
      if (runtime.getSnapshot().accounts.length > 1) {
        await ensurePin();
      }
      await runtime.sync.pullNow();
    },
    ensurePin,
    /** Also unlocks a shared phone after `restart`. */
    switchAccount: (userId: string) =>
      runtime.switchAccount(userId, NODE_PHONE_PIN),
    push: () => runtime.sync.pushNow(),
    pull: () => runtime.sync.pullNow(),
    /** Pushes every outbox, checks in and pulls. */
    sync: () => runtime.sync.sendNow(),
    /** Kills the process and starts another on the same storage. */
    async restart() {
      const killedRuntime = runtime;
      runtime = createProcess();
      await killedRuntime.stop();
      if (controls.storage.isKilled()) {
        controls.storage.restart();
      }
      await runtime.start();
    },
    async close() {
      await runtime.stop();
      await network.close();
    },
  };
}
