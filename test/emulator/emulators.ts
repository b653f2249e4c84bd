import {fork, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {closeSync, openSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {startMailCatcher} from '../../dev/mail/mail-catcher';
import {EMULATOR_HOST, getEmulatorPorts, getProjectId} from './config';
import {getNoMetadataEnvironment} from './environment';
import {
  assertPortsFree,
  assertPrerequisites,
  findFreePortOffset,
  isPortFree,
} from './preflight';
import {createProjectDirectory} from './project-directory';

// The CLI downloads the Firestore emulator on its first run.
const START_TIMEOUT_MS = 5 * 60_000;
const POLL_INTERVAL_MS = 200;
const LOG_FILE_NAME = 'emulators.log';

export interface EmulatorOptions {
  /** The address that Auth, Firestore and Functions listen on. */
  host?: string;
  /** An earlier export to start from. */
  importDirectory?: string;
  /** Where the emulators export their data when they stop. */
  exportDirectory?: string;
}

export interface Emulators {
  stop(): Promise<void>;
}

export interface StartedEmulators extends Emulators {
  logPath: string;
  /** Resolves when the Firebase CLI exits, for whatever reason. */
  exited: Promise<unknown>;
}

/** With these, the CLI and the emulators open no connection off the machine. */
function getCliEnvironment(directory: string): NodeJS.ProcessEnv {
  return {
    ...process.env,
    ...getNoMetadataEnvironment(),
    CI: 'true',
    NO_UPDATE_NOTIFIER: '1',
    XDG_CONFIG_HOME: join(directory, 'config'),
    npm_config_offline: 'true',
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    VSCODE_WEBHOOK_PORT: String(getEmulatorPorts().mail),
  };
}

function spawnCli(
  directory: string,
  {importDirectory, exportDirectory}: EmulatorOptions,
): ChildProcess {
  const cliArguments = [
    'emulators:start',
    '--only=auth,firestore,functions',
    `--project=${getProjectId()}`,
    ...(importDirectory ? [`--import=${importDirectory}`] : []),
    ...(exportDirectory ? [`--export-on-exit=${exportDirectory}`] : []),
  ];
  const logDescriptor = openSync(join(directory, LOG_FILE_NAME), 'w');
  const cli = fork(join(__dirname, 'supervisor.mjs'), cliArguments, {
    cwd: directory,
    env: {
      ...getCliEnvironment(directory),
      // The default of 10 s is too short on a busy machine.
      FUNCTIONS_DISCOVERY_TIMEOUT: String(START_TIMEOUT_MS / 1000),
      // In a short run, Java's optimising compiler costs more CPU than it saves.
      JDK_JAVA_OPTIONS:
        process.env.JDK_JAVA_OPTIONS ?? '-XX:TieredStopAtLevel=1',
    },
    execArgv: [],
    // Its own process group, so that Ctrl-C leaves the order of shutdown to us.
    detached: true,
    stdio: ['ignore', logDescriptor, logDescriptor, 'ipc'],
  });
  closeSync(logDescriptor);
  return cli;
}

async function waitUntilReady(
  cli: ChildProcess,
  logPath: string,
): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  const readLog = () => readFileSync(logPath, 'utf8');
  const isStarting = () => !readLog().includes('All emulators ready');
  while (cli.connected && isStarting() && Date.now() < deadline) {
    await sleep(POLL_INTERVAL_MS);
  }
  if (isStarting() || !readLog().includes('Loaded functions definitions')) {
    throw new Error(`The Firebase emulators did not start:\n${readLog()}`);
  }
}

/** Starts Auth, Firestore, Functions and the mail catcher at the current port offset. */
export async function startEmulators(
  options: EmulatorOptions = {},
): Promise<StartedEmulators> {
  const ports = getEmulatorPorts();
  assertPrerequisites();
  await assertPortsFree(ports);

  const directory = createProjectDirectory(options.host ?? EMULATOR_HOST);
  const logPath = join(directory, LOG_FILE_NAME);
  const mailCatcher = await startMailCatcher(ports.smtp, ports.mail);
  const cli = spawnCli(directory, options);
  const exited = once(cli, 'exit');

  async function stop(): Promise<void> {
    if (cli.connected) {
      cli.disconnect();
    }
    await exited;
    mailCatcher.stop();
  }

  try {
    await waitUntilReady(cli, logPath);
  } catch (error) {
    await stop();
    throw error;
  }
  return {stop, logPath, exited};
}

/**
 * Provides emulators for a test run. With LACINOTA_REUSE_EMULATORS=1 it uses
 * those already running at LACINOTA_PORT_OFFSET. Without an offset it picks a
 * free one and sets that variable.
 */
export async function acquireEmulators(): Promise<Emulators> {
  const isReusable =
    process.env.LACINOTA_REUSE_EMULATORS === '1' &&
    !(await isPortFree(getEmulatorPorts().functions));
  if (isReusable) {
    return {stop: async () => {}};
  }
  process.env.LACINOTA_PORT_OFFSET ??= String(await findFreePortOffset());
  return startEmulators();
}
