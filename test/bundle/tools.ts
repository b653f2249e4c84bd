import {execFile} from 'node:child_process';
import {mkdirSync} from 'node:fs';
import {availableParallelism} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'out/bundle');
export const BUILD_TIMEOUT_MS = 900_000;

const HERMES_BINARY_DIRECTORY =
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';

async function runExecutable(
  pathInNodeModules: string,
  args: string[],
): Promise<string> {
  const {stdout} = await promisify(execFile)(
    path.join(PROJECT_DIRECTORY, 'node_modules', pathInNodeModules),
    args,
    {
      cwd: PROJECT_DIRECTORY,
      env: {...process.env, NODE_ENV: 'production'},
      maxBuffer: 64 * 1024 * 1024,
    },
  );
  return stdout;
}

export function runReactNativeCli(args: string[]): Promise<string> {
  return runExecutable('.bin/react-native', args);
}

/**
 * Writes a release bundle and its `.map`, unminified as the native builds do
 * for Hermes. Calls must not overlap: each rewrites NativeWind's styles.
 */
export async function buildBundle(
  entryPath: string,
  platform: string,
  configPath = 'metro.config.js',
): Promise<string> {
  const {name} = path.parse(entryPath);
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${name}.${platform}.bundle`);
  mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  await runReactNativeCli([
    'bundle',
    `--config=${path.resolve(PROJECT_DIRECTORY, configPath)}`,
    `--entry-file=${entryPath}`,
    `--platform=${platform}`,
    `--max-workers=${availableParallelism()}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  return bundlePath;
}

/** Uses the native builds' hermesc, without its slow optimiser. */
export async function compileBytecode(bundlePath: string): Promise<string> {
  const bytecodePath = `${bundlePath}.hbc`;
  await runExecutable(
    `hermes-compiler/hermesc/${HERMES_BINARY_DIRECTORY}/hermesc`,
    ['-emit-binary', '-O0', '-w', '-out', bytecodePath, bundlePath],
  );
  return bytecodePath;
}

/** Runs the bundle on Hermes 0.12 and resolves to what it prints. */
export function runOnHermes(bundlePath: string): Promise<string> {
  return runExecutable(`hermes-engine-cli/${HERMES_BINARY_DIRECTORY}/hermes`, [
    '-w',
    bundlePath,
  ]);
}
