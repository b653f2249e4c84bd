// Usage: npm run -s scenario -- [--emulator] FILE...
import {readFileSync} from 'node:fs';
import {resolve} from 'node:path';
import {parseArgs} from 'node:util';
import * as z from 'zod';
import {acquireEmulators} from '../../test/emulator/emulators';
import {createEmulatorServer} from '../backend/emulator-server';
import {createMemoryServer} from '../backend/memory-server';
import {playScenario} from '../scenario/play-scenario';
import {scenarioSchema, type Scenario} from '../scenario/scenario.model';

function readScenario(path: string): Scenario {
  // npm runs scripts in the project's root; INIT_CWD is where the user typed the path.
  const bytes = readFileSync(resolve(process.env.INIT_CWD ?? '.', path));
  const parsed = scenarioSchema.safeParse(
    JSON.parse(new TextDecoder().decode(bytes)),
  );
  if (!parsed.success) {
    throw new Error(
      `${path} is not a scenario:\n${z.prettifyError(parsed.error)}`,
    );
  }
  return parsed.data;
}

async function runScenarios(): Promise<void> {
  const {values, positionals} = parseArgs({
    options: {emulator: {type: 'boolean'}},
    allowPositionals: true,
  });
  if (positionals.length === 0) {
    throw new Error('Usage: npm run -s scenario -- [--emulator] FILE...');
  }
  const scenarios = positionals.map(readScenario);
  const emulators = values.emulator ? await acquireEmulators() : undefined;
  try {
    for (const scenario of scenarios) {
      const server = emulators ? createEmulatorServer() : createMemoryServer();
      console.log(JSON.stringify(await playScenario(server, scenario)));
    }
  } finally {
    await emulators?.stop();
  }
}

runScenarios().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
