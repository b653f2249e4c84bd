import {mkdirSync, readdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {
  BUILD_TIMEOUT_MS,
  buildBundle,
  OUTPUT_DIRECTORY,
  runOnHermes,
} from './tools';

// Each probe exports `runProbe()` and the `expected` JSON result.
const PROBE_FILE_NAMES = readdirSync(path.join(__dirname, 'probes')).filter(
  fileName => fileName.endsWith('.probe.ts'),
);

function writeEntry(): string {
  const entryPath = path.join(OUTPUT_DIRECTORY, 'probes.js');
  const probeLoaders = PROBE_FILE_NAMES.map(
    name => `'${name}': () => require('../../test/bundle/probes/${name}')`,
  );
  mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  writeFileSync(
    entryPath,
    `import '../../test/bundle/phone-globals';
     import '../../src/polyfills';
     import {runProbes} from '../../test/bundle/probe-runner';
     runProbes({${probeLoaders.join(', ')}});`,
  );
  return entryPath;
}

let results;

beforeAll(async () => {
  const bundlePath = await buildBundle(
    writeEntry(),
    'android',
    'test/bundle/probe-metro.config.js',
  );
  const output = await runOnHermes(bundlePath);
  results = JSON.parse(output.trim().split('\n').at(-1));
}, BUILD_TIMEOUT_MS);

test.each(PROBE_FILE_NAMES)('%s gives its expected result on Hermes', name => {
  expect(results[name]).toEqual(require(`./probes/${name}`).expected);
});
