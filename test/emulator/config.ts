import type {AppSettings} from '../../src/models/app-settings.model';

// No Node imports: the dev entry for a real phone reads this file too.

export const EMULATOR_HOST = '127.0.0.1';
export const FUNCTIONS_REGION = 'asia-southeast2';
export const MAX_PORT_OFFSET = 999;

/** Stacks with different offsets share no port and no project id. */
export function getPortOffset(): number {
  const value = process.env.LACINOTA_PORT_OFFSET ?? '0';
  if (!/^\d+$/.test(value) || Number(value) > MAX_PORT_OFFSET) {
    throw new Error(
      `LACINOTA_PORT_OFFSET must be an integer from 0 to ${MAX_PORT_OFFSET}, got "${value}".`,
    );
  }
  return Number(value);
}

export function getProjectId(): string {
  return `demo-lacinota-${getPortOffset()}`;
}

export function getEmulatorPorts(offset = getPortOffset()) {
  return {
    auth: 11000 + offset,
    firestore: 12000 + offset,
    functions: 13000 + offset,
    mail: 14000 + offset,
    smtp: 15000 + offset,
    hub: 16000 + offset,
    logging: 17000 + offset,
    eventarc: 18000 + offset,
    tasks: 19000 + offset,
    firestoreWebsocket: 20000 + offset,
  };
}

/** The port for the app's browser build. */
export function getWebPort(): number {
  return 21000 + getPortOffset();
}

export function getEmulatorAddress(
  name: keyof ReturnType<typeof getEmulatorPorts>,
): string {
  return `${EMULATOR_HOST}:${getEmulatorPorts()[name]}`;
}

export function getMailUrl(): string {
  return `http://${getEmulatorAddress('mail')}/messages`;
}

export function getEmulatorAppSettings(host = EMULATOR_HOST): AppSettings {
  const ports = getEmulatorPorts();
  return {
    firebase: {
      apiKey: 'demo-key',
      projectId: getProjectId(),
      appId: 'demo-app',
    },
    functionsRegion: FUNCTIONS_REGION,
    emulators: {
      auth: {host, port: ports.auth},
      firestore: {host, port: ports.firestore},
      functions: {host, port: ports.functions},
    },
  };
}
