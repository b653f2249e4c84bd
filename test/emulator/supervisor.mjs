// Runs the Firebase CLI and interrupts it when the parent's IPC channel closes.
// That also happens when the parent is killed, so no emulator keeps its port.
import {spawn} from 'node:child_process';

const cli = spawn('firebase', process.argv.slice(2), {stdio: 'inherit'});
cli.on('exit', exitCode => process.exit(exitCode ?? 1));

if (process.connected) {
  process.on('disconnect', () => cli.kill('SIGINT'));
} else {
  cli.kill('SIGINT');
}
