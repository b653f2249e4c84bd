import {readFileSync} from 'node:fs';
import path from 'node:path';
import {
  BUILD_TIMEOUT_MS,
  buildBundle,
  compileBytecode,
  PROJECT_DIRECTORY,
  runReactNativeCli,
} from './tools';
import {traceEvaluation} from './trace-evaluation';

const HERMES_BYTECODE_MAGIC = 'c61fbc03c103191f';

/** A library's files, and the app's modules that an `import()` loads in order to use it. */
const LAZY_LIBRARIES = [
  {
    name: 'SheetJS',
    library: /^node_modules\/xlsx\//,
    lazyModules: /\/(read|write)-workbook\./,
  },
  {
    name: 'Skia',
    library: /^node_modules\/@shopify\/react-native-skia\//,
    lazyModules: /\/revenue-canvas\./,
  },
  {
    name: 'VisionCamera',
    library: /^node_modules\/react-native-vision-camera/,
    lazyModules:
      /\/camera\/(scanner-view|photo-view|camera-preview|use-code-output)\./,
  },
  {
    name: 'the full Firestore SDK',
    library: /^node_modules\/@?firebase\/firestore\/dist\/(?!lite)/,
    lazyModules: /\/firestore-listeners\./,
  },
];

function isEagerAppModule(sourcePath: string): boolean {
  return (
    sourcePath.startsWith('src/') &&
    !LAZY_LIBRARIES.some(({lazyModules}) => lazyModules.test(sourcePath))
  );
}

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
  let trace;

  beforeAll(async () => {
    bundlePath = await buildBundle('index.js', platform);
    const {sources} = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
    sourcePaths = sources.map(source =>
      path.relative(PROJECT_DIRECTORY, source),
    );
    trace = traceEvaluation(bundlePath, sourcePaths);
    trace.evaluateModules([
      'index.js',
      ...sourcePaths.filter(isEagerAppModule),
    ]);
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

  test('holds one build of react-hook-form', () => {
    expect(
      sourcePaths.filter(sourcePath =>
        sourcePath.startsWith('node_modules/react-hook-form/'),
      ),
    ).toHaveLength(1);
  });

  describe.each(LAZY_LIBRARIES)('$name', ({library, lazyModules}) => {
    test('is imported only by its lazy modules', () => {
      const importers = trace.listImporters(library);
      expect(importers).not.toEqual([]);
      expect(importers.filter(importer => !lazyModules.test(importer))).toEqual(
        [],
      );
    });

    test('is not evaluated by the entry or any other module of the app', () => {
      expect(trace.isRequired(library)).toBe(false);
    });
  });

  test('evaluates the storage library at start', () => {
    expect(trace.isRequired(/\/async-storage\//)).toBe(true);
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
