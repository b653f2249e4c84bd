import {execFileSync} from 'node:child_process';
import {copyFileSync, mkdirSync, rmSync, writeFileSync} from 'node:fs';
import {dirname, join, resolve} from 'node:path';
import {EMULATOR_HOST, getEmulatorPorts, getPortOffset} from './config';
import {FUNCTIONS_SECRETS, getFunctionsSettings} from './environment';

export const ROOT_DIRECTORY = resolve(__dirname, '../..');

function toDotenv(values: Record<string, string>): string {
  return Object.entries(values)
    .map(([name, value]) => `${name}=${value}\n`)
    .join('');
}

function createFirebaseConfig(clientHost: string) {
  const ports = getEmulatorPorts();
  return {
    firestore: {rules: 'firestore.rules'},
    functions: {source: 'functions'},
    emulators: {
      auth: {host: clientHost, port: ports.auth},
      firestore: {
        host: clientHost,
        port: ports.firestore,
        websocketPort: ports.firestoreWebsocket,
      },
      functions: {host: clientHost, port: ports.functions},
      hub: {host: EMULATOR_HOST, port: ports.hub},
      logging: {host: EMULATOR_HOST, port: ports.logging},
      eventarc: {host: EMULATOR_HOST, port: ports.eventarc},
      tasks: {host: EMULATOR_HOST, port: ports.tasks},
      ui: {enabled: false},
      singleProjectMode: false,
    },
  };
}

/**
 * Writes a Firebase project for this port offset under out/ and returns its
 * path. The emulators' settings and secrets thus never enter functions/.
 */
export function createProjectDirectory(clientHost: string): string {
  const directory = join(
    ROOT_DIRECTORY,
    'out/emulator',
    String(getPortOffset()),
  );
  const files = {
    'firebase.json': JSON.stringify(createFirebaseConfig(clientHost)),
    'functions/.env.local': toDotenv(getFunctionsSettings()),
    'functions/.secret.local': toDotenv(FUNCTIONS_SECRETS),
    // Turns off the CLI's message of the day and its analytics.
    'config/configstore/firebase-tools.json': JSON.stringify({
      motd: {fetched: Date.now()},
      usage: false,
    }),
  };

  rmSync(directory, {recursive: true, force: true});
  for (const [path, content] of Object.entries(files)) {
    mkdirSync(dirname(join(directory, path)), {recursive: true});
    writeFileSync(join(directory, path), content);
  }
  for (const path of ['firestore.rules', 'functions/package.json']) {
    copyFileSync(join(ROOT_DIRECTORY, path), join(directory, path));
  }
  execFileSync(process.execPath, [
    join(ROOT_DIRECTORY, 'functions/build.mjs'),
    join(directory, 'functions/lib/index.js'),
  ]);
  return directory;
}
