import {readFileSync} from 'node:fs';
import {runInNewContext} from 'node:vm';

/** The compiler's and Metro's own helpers, which the app's code needs in order to run. */
const RUNTIME_PACKAGES = ['@babel/runtime', 'metro-runtime'];

/** Any property, call or construction of it gives itself. */
const INERT_VALUE = new Proxy(function () {}, {
  get(_target, key) {
    if (key === Symbol.toPrimitive) {
      return () => '';
    }
    if (key === Symbol.iterator) {
      return () => [].values();
    }
    return key === 'then' ? undefined : INERT_VALUE;
  },
  apply: () => INERT_VALUE,
  construct: () => INERT_VALUE,
});

function getPackageName(sourcePath: string): string | undefined {
  return /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(sourcePath)?.[1];
}

/** Returns the bundle's modules by id, without evaluating any. */
function readModules(bundlePath: string, sourcePaths: string[]) {
  const bundle = readFileSync(bundlePath, 'utf8');
  const modulePaths = sourcePaths.slice(sourcePaths.indexOf('index.js'));
  const modules = new Map();
  runInNewContext(bundle.slice(bundle.indexOf('\n__d(')), {
    __d: (factory, id, dependencyIds) =>
      modules.set(id, {
        factory,
        dependencyIds,
        path: modulePaths[modules.size],
      }),
    __r: () => {},
  });
  return modules;
}

/**
 * Runs the app's own modules as Metro compiled them, and records each library
 * file that they require. Libraries need a phone, so an inert value replaces them.
 */
export function traceEvaluation(bundlePath: string, sourcePaths: string[]) {
  const modules = readModules(bundlePath, sourcePaths);
  const requiredLibraryPaths = new Set<string>();

  function requireModule(id: number) {
    const module = modules.get(id);
    const packageName = getPackageName(module.path);
    if (packageName && !RUNTIME_PACKAGES.includes(packageName)) {
      requiredLibraryPaths.add(module.path);
      return INERT_VALUE;
    }
    if (!module.exports) {
      module.exports = {};
      const {factory, exports, dependencyIds} = module;
      factory({}, requireModule, null, null, module, exports, dependencyIds);
    }
    return module.exports;
  }

  return {
    evaluateModules(paths: string[]): void {
      modules.forEach(
        ({path}, id) => paths.includes(path) && requireModule(id),
      );
    },
    isRequired: (pattern: RegExp) =>
      [...requiredLibraryPaths].some(path => pattern.test(path)),
    /** The modules that import a file matching `pattern` without matching it themselves. */
    listImporters: (pattern: RegExp): string[] =>
      [...modules.values()]
        .filter(
          ({path, dependencyIds}) =>
            !pattern.test(path) &&
            dependencyIds.some(id => pattern.test(modules.get(id)?.path)),
        )
        .map(({path}) => path),
  };
}
