import {readFileSync} from 'node:fs';
import path from 'node:path';
import {
  BUILD_TIMEOUT_MS,
  buildBundle,
  compileBytecode,
  PROJECT_DIRECTORY,
  runReactNativeCli,
} from './tools';

const HERMES_BYTECODE_MAGIC = 'c61fbc03c103191f';

let nativeDependencies;

beforeAll(async () => {
  const config = JSON.parse(await runReactNativeCli(['config']));
  nativeDependencies = Object.values(config.dependencies);
}, BUILD_TIMEOUT_MS);

describe.each([
  ['android', ['react-native-ble-manager']],
  [
    'ios',
    [
      'react-native-bluetooth-classic',
      'react-native-vision-camera-barcode-scanner',
    ],
  ],
])('the %s release', (platform, expectedUnlinkedNames) => {
  let bundlePath;
  let sourcePaths;

  beforeAll(async () => {
    bundlePath = await buildBundle('index.js', platform);
    const {sources} = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
    sourcePaths = sources.map(source =>
      path.relative(PROJECT_DIRECTORY, source),
    );
  }, BUILD_TIMEOUT_MS);

  test(
    'compiles to Hermes bytecode',
    async () => {
      const bytecode = readFileSync(await compileBytecode(bundlePath));
      expect(bytecode.toString('hex', 0, 8)).toBe(HERMES_BYTECODE_MAGIC);
    },
    BUILD_TIMEOUT_MS,
  );

  test('holds no development, test or server code', () => {
    expect(
      sourcePaths.filter(sourcePath =>
        /^(dev|test|bench|functions)\/|^src\/.*\.test\./.test(sourcePath),
      ),
    ).toEqual([]);
  });

  test("holds the app and its platform's adapters", () => {
    expect(sourcePaths).toEqual(
      expect.arrayContaining([
        'src/App.tsx',
        'src/polyfills.ts',
        `src/devices/native/printer/transport.${platform}.ts`,
        `src/devices/native/camera/use-code-output.${platform}.ts`,
        `src/devices/native/date-picker/dialog.${platform}.tsx`,
      ]),
    );
  });

  test("autolinks every native library but the other platform's", () => {
    const unlinkedNames = nativeDependencies
      .filter(dependency => !dependency.platforms[platform])
      .map(dependency => dependency.name);
    expect(unlinkedNames).toEqual(expectedUnlinkedNames);
  });

  test.each(expectedUnlinkedNames)('holds no JavaScript of %s', name => {
    expect(
      sourcePaths.filter(sourcePath =>
        sourcePath.startsWith(`node_modules/${name}/`),
      ),
    ).toEqual([]);
  });
});
