// Usage: tsx test/emulator/run-with-emulators.ts [command...]
// Without a command, the emulators run until this process is interrupted.
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {getPortOffset} from './config';
import {acquireEmulators} from './emulators';

async function runWithEmulators([
  command,
  ...commandArguments
]: string[]): Promise<void> {
  const emulators = await acquireEmulators();
  if (!command) {
    console.log(
      `Emulators are ready. Use them with LACINOTA_PORT_OFFSET=${getPortOffset()} LACINOTA_REUSE_EMULATORS=1`,
    );
    return;
  }
  try {
    const child = spawn(command, commandArguments, {stdio: 'inherit'});
    const [exitCode] = await once(child, 'exit');
    process.exitCode = exitCode ?? 1;
  } finally {
    await emulators.stop();
  }
}

runWithEmulators(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
