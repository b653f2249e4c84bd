import {randomInt} from 'node:crypto';
import {createServer} from 'node:net';
import which from 'which';
import {EMULATOR_HOST, getEmulatorPorts, MAX_PORT_OFFSET} from './config';

const PREREQUISITES = {
  firebase: 'the Firebase CLI (npm install --global firebase-tools@14)',
  java: 'Java 17 or later, which runs the Firestore emulator',
};

export function assertPrerequisites(): void {
  const messages = Object.entries(PREREQUISITES)
    .filter(([command]) => !which.sync(command, {nothrow: true}))
    .map(([command, name]) => `"${command}" is not on PATH. Install ${name}.`);
  if (messages.length > 0) {
    throw new Error(messages.join('\n'));
  }
}

export function isPortFree(port: number): Promise<boolean> {
  return new Promise(resolve => {
    const server = createServer()
      .once('error', () => resolve(false))
      .listen(port, EMULATOR_HOST, () => server.close(() => resolve(true)));
  });
}

async function listBusyPorts(ports: Record<string, number>): Promise<string[]> {
  const busyPorts = [];
  for (const [name, port] of Object.entries(ports)) {
    if (!(await isPortFree(port))) {
      busyPorts.push(`${port} (${name})`);
    }
  }
  return busyPorts;
}

export async function assertPortsFree(
  ports: Record<string, number>,
): Promise<void> {
  const busyPorts = await listBusyPorts(ports);
  if (busyPorts.length > 0) {
    throw new Error(
      `Ports in use: ${busyPorts.join(', ')}.\n` +
        `Stop what is using them, or set LACINOTA_PORT_OFFSET (0 to ${MAX_PORT_OFFSET}) to use others.`,
    );
  }
}

/** Random, so that runs that start together differ. 0 is left to `npm run dev`. */
export async function findFreePortOffset(): Promise<number> {
  const offset = randomInt(100, MAX_PORT_OFFSET + 1);
  const busyPorts = await listBusyPorts(getEmulatorPorts(offset));
  return busyPorts.length === 0 ? offset : findFreePortOffset();
}
