// Bundles the Functions with the app's models and domain rules, so that the
// deployed directory needs nothing else from the checkout.
// Usage: node functions/build.mjs [output file]
import {build} from 'esbuild';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';

const directory = import.meta.dirname;
const {dependencies} = JSON.parse(
  readFileSync(join(directory, 'package.json'), 'utf8'),
);

await build({
  entryPoints: [join(directory, 'src/index.ts')],
  outfile: process.argv[2] ?? join(directory, 'lib/index.js'),
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'cjs',
  external: Object.keys(dependencies),
  logLevel: 'warning',
});
